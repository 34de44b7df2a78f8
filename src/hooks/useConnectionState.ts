import { useStore } from 'zustand';

import { type ConnectionState, DISCONNECTED_STATE } from '@/stores/connectionStore';

import { useServices } from './useServices';

/** Returns the live state of a server, without requesting a connection. */
export function useConnectionState(serverId: string): ConnectionState {
  return useStore(
    useServices().connectionManager.store,
    ({ connections }) => connections[serverId] ?? DISCONNECTED_STATE,
  );
}
