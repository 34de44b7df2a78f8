import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useSettings } from '@/hooks/useSettings';
import { useShareCertificate } from '@/hooks/useShareCertificate';
import type { RemedyAction } from '@/models/connection/FailureDescription';

interface RemedyButtonProps {
  serverId: string;
  action: RemedyAction;
}

export function RemedyButton({ serverId, action }: RemedyButtonProps): ReactElement {
  const clientCertificate = useSettings((settings) => settings.clientCertificate);
  const shareCertificate = useShareCertificate();
  const buttons: Record<RemedyAction, ButtonProps> = {
    editServer: {
      label: 'Edit server',
      onPress: () => router.navigate(`/server/${serverId}/edit`),
    },
    openTrustedServers: {
      label: 'Open Trusted Servers',
      onPress: () => router.navigate('/settings/trusted-servers'),
    },
    openClientCertificate: {
      label: 'Open client certificate',
      onPress: () => router.navigate('/settings/certificate'),
    },
    shareClientCertificate: {
      label: 'Share client certificate',
      icon: Share,
      onPress: () => clientCertificate && shareCertificate(clientCertificate),
    },
  };
  return <Button {...buttons[action]} />;
}
