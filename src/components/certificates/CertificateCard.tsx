import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatDate } from '@/lib/formatTime';
import type { CertificateDetails } from '@/models/certificates/CertificateDetails';

import { ThumbprintRow } from './Thumbprint';

interface CertificateCardProps {
  thumbprint: string;
  details: CertificateDetails | null | undefined;
  /** Defaults to the one in `details`. */
  applicationUri?: string | null;
}

export function CertificateCard({
  thumbprint,
  details,
  applicationUri = details?.applicationUri,
}: CertificateCardProps): ReactElement {
  return (
    <RowGroup>
      <ThumbprintRow thumbprint={thumbprint} />
      {details && <DetailRow label="Subject" value={details.subject} />}
      {details?.issuer && <DetailRow label="Issuer" value={details.issuer} />}
      {applicationUri && <DetailRow label="Application URI" value={applicationUri} isMono />}
      {details && (
        <DetailRow
          label="Valid"
          value={`${formatDate(details.validFromMs)} to ${formatDate(details.validToMs)}`}
        />
      )}
    </RowGroup>
  );
}
