import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';

import { Thumbprint } from '@/components/certificates/Thumbprint';
import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/lib/formatTime';
import { CERTIFICATE_CHANGE_DESCRIPTION } from '@/models/connection/describeFailure';
import type { TrustedServer } from '@/models/records/certificates';

interface CertificateChangeNoticeProps {
  trustedServer: TrustedServer;
  presentedThumbprint: string | null;
}

/** Shows both thumbprints of a rejected server or broker. It has no trust button on purpose. */
export function CertificateChangeNotice({
  trustedServer,
  presentedThumbprint,
}: CertificateChangeNoticeProps): ReactElement {
  const { title, remedy } = CERTIFICATE_CHANGE_DESCRIPTION;
  return (
    <Notice tone="danger" icon={ShieldX} title={title} message={remedy}>
      <Thumbprint
        label={`Trusted since ${formatDate(trustedServer.firstSeen)}`}
        thumbprint={trustedServer.thumbprintSha1}
      />
      <Thumbprint label="Presented now" thumbprint={presentedThumbprint} color="danger" />
    </Notice>
  );
}
