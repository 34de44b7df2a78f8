import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { ExpiryNotice } from '@/components/certificates/ExpiryNotice';
import { ImportCertificateSheet } from '@/components/certificates/ImportCertificateSheet';
import { ThumbprintRow } from '@/components/certificates/Thumbprint';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useShareCertificate } from '@/hooks/useShareCertificate';
import { formatDate } from '@/lib/formatTime';

import type { ServerForm } from './ServerForm';

export function UserCertificateField({ form: { control } }: { form: ServerForm }): ReactElement {
  const { value: certificate, onChange } = useController({
    control,
    name: 'userCertificate',
  }).field;
  const shareCertificate = useShareCertificate();
  const [isImporting, setIsImporting] = useState(false);

  return (
    <>
      {certificate ? (
        <RowGroup>
          <ThumbprintRow label="User certificate" thumbprint={certificate.thumbprint} />
          <DetailRow label="Valid until" value={formatDate(certificate.validTo)} />
          <ListRow
            title="Share user certificate"
            icon={Share}
            accessory={null}
            onPress={() => shareCertificate(certificate)}
          />
          <ListRow
            title="Remove user certificate"
            icon={Trash}
            accessory={null}
            isDestructive
            onPress={() => onChange(null)}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            title="Import user certificate"
            subtitle="Without one, the app logs in with its client certificate, which some servers refuse."
            icon={FileUp}
            onPress={() => setIsImporting(true)}
          />
        </RowGroup>
      )}
      {certificate && <ExpiryNotice validTo={certificate.validTo} />}
      {isImporting && (
        <ImportCertificateSheet
          purpose="user"
          consequence="The app will log in to this server with this certificate."
          onImport={onChange}
          onClose={() => setIsImporting(false)}
        />
      )}
    </>
  );
}
