import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/lib/formatTime';

/** Renders nothing until `validTo`, an ISO 8601 time, has passed. */
export function ExpiryNotice({ validTo }: { validTo: string }): ReactElement | null {
  return isPast(validTo) ? (
    <Notice
      tone="warning"
      title={`Expired on ${formatDate(validTo)}`}
      message="Most servers refuse an expired certificate."
    />
  ) : null;
}
