import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';

import { EventHeadline, EventMessage, type EventPartProps } from './EventParts';

/** An event with its complete message and comment, for a sheet. */
export function EventCard(props: EventPartProps): ReactElement {
  return (
    <Card className="gap-2 bg-background p-4">
      <EventHeadline {...props} />
      <EventMessage {...props} />
    </Card>
  );
}
