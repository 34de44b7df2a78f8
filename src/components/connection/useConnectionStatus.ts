import type { Tone } from '@/components/ui/tone';
import { useConnectionState } from '@/hooks/useConnectionState';
import { useRetrySeconds } from '@/hooks/useRetrySeconds';
import type { ConnectionState } from '@/stores/connectionStore';

interface ConnectionStatus {
  tone: Tone;
  label: string;
}

export const CONNECTION_STATUSES: Record<ConnectionState['state'], ConnectionStatus> = {
  disconnected: { tone: 'neutral', label: 'Disconnected' },
  connecting: { tone: 'info', label: 'Connecting' },
  connected: { tone: 'success', label: 'Connected' },
  reconnecting: { tone: 'warning', label: 'Reconnecting' },
  error: { tone: 'danger', label: 'Error' },
  rejected: { tone: 'danger', label: 'Rejected' },
};

/** Re-renders its caller each second during a retry delay, so call it in a small component. */
export function useConnectionStatus(serverId: string): ConnectionStatus {
  const { state, retryAtMs } = useConnectionState(serverId);
  const retrySeconds = useRetrySeconds(retryAtMs);
  const status = CONNECTION_STATUSES[state];
  return retrySeconds === null ? status : { ...status, label: `Retrying in ${retrySeconds} s` };
}
