import ShieldX from 'lucide-react-native/icons/shield-x';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TONE_COLORS } from '@/components/ui/tone';
import { useConnectionState } from '@/hooks/useConnectionState';
import { useFailureDescription } from '@/hooks/useFailureDescription';
import { useRecord } from '@/hooks/useWorkspace';

import { ConnectButton } from './ConnectButton';
import { openConnectionScreen } from './openConnectionScreen';
import { useConnectionStatus } from './useConnectionStatus';

interface ConnectionPlaceholderProps {
  serverId: string;
  /** Called before the Connection screen opens. An enclosing sheet closes itself here. */
  onNavigate?(): void;
}

/** Fills a screen that has nothing to show without a session. */
export function ConnectionPlaceholder({
  serverId,
  onNavigate,
}: ConnectionPlaceholderProps): ReactElement {
  const server = useRecord('servers', serverId);
  const { state } = useConnectionState(serverId);
  const { tone } = useConnectionStatus(serverId);
  const description = useFailureDescription(serverId);

  function openDetails(): void {
    onNavigate?.();
    openConnectionScreen(serverId);
  }

  if (state !== 'disconnected' && !description) return <SkeletonRows />;
  const disconnectedMessage = server?.requiresManualConnect
    ? `This server was imported or its last login failed. Connect if ${server.endpointUrl} and the login are right.`
    : 'Connect to the server to see its data.';
  return (
    <EmptyState
      icon={state === 'rejected' ? ShieldX : Unplug}
      iconColor={TONE_COLORS[tone]}
      title={description?.title ?? 'Not connected'}
      message={description?.remedy ?? disconnectedMessage}
    >
      {description && <Button label="Connection details" onPress={openDetails} />}
      <ConnectButton serverId={serverId} variant={description ? 'outline' : 'primary'} />
    </EmptyState>
  );
}
