import { describeFailure } from '@/models/connection/describeFailure';
import type { FailureDescription } from '@/models/connection/FailureDescription';
import { getCurrentFailure } from '@/stores/connectionStore';

import { useConnectionState } from './useConnectionState';
import { useNetworkInterfaces } from './useNetworkInterfaces';
import { useRecord } from './useWorkspace';

/** Explains why a server is not connected, or returns `null` when nothing has failed. */
export function useFailureDescription(serverId: string): FailureDescription | null {
  const server = useRecord('servers', serverId);
  const failure = getCurrentFailure(useConnectionState(serverId));
  const interfaces = useNetworkInterfaces();
  return server && failure ? describeFailure({ failure, server, interfaces }) : null;
}
