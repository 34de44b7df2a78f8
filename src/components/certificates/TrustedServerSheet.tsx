import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/useServices';
import { formatDateTime } from '@/lib/formatTime';
import type { NamedTrustedServer } from '@/models/connection/nameTrustedServers';
import { deleteTrust } from '@/services/connection/saveTrust';

import { ThumbprintRow } from './Thumbprint';

interface TrustedServerSheetProps {
  trustedServer: NamedTrustedServer;
  onClose(): void;
}

export function TrustedServerSheet({
  trustedServer,
  onClose,
}: TrustedServerSheetProps): ReactElement {
  const { settingsRepository } = useServices();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { name, endpointUrl, applicationUri, thumbprintSha1, firstSeen } = trustedServer;

  if (isConfirmingDelete) {
    return (
      <ConfirmSheet
        title={`Stop trusting ${name}?`}
        message="The saved thumbprint is deleted and an open connection ends. The next connection asks you to trust the certificate that it finds."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteTrust(settingsRepository, endpointUrl)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        <ThumbprintRow thumbprint={thumbprintSha1} />
        <DetailRow label="Address" value={endpointUrl} isMono />
        {applicationUri !== '' && (
          <DetailRow label="Application URI" value={applicationUri} isMono />
        )}
        <DetailRow label="Trusted since" value={formatDateTime(firstSeen)} />
      </RowGroup>
      <Button
        label="Delete trust entry"
        icon={Trash}
        variant="dangerOutline"
        onPress={() => setIsConfirmingDelete(true)}
      />
    </Sheet>
  );
}
