import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useConnectionState } from '@/hooks/useConnectionState';
import { useServices } from '@/hooks/useServices';

const LABELS = {
  disconnected: 'Connect',
  connecting: 'Connecting…',
  connected: 'Connect',
  reconnecting: 'Retry now',
  error: 'Connect again',
  rejected: 'Connect again',
};

interface ConnectButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  serverId: string;
}

export function ConnectButton({ serverId, ...buttonProps }: ConnectButtonProps): ReactElement {
  const { connectionManager } = useServices();
  const { state, retryAtMs } = useConnectionState(serverId);
  return (
    <Button
      {...buttonProps}
      label={LABELS[state]}
      isLoading={state === 'connecting' || (state === 'reconnecting' && retryAtMs === null)}
      onPress={() => connectionManager.connect(serverId)}
    />
  );
}
