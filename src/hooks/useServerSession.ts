import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import type { ServerSession } from '@/models/connection/ServerSession';

import { useServices } from './useServices';

/** Requests the connection, and returns its session, or `null` unless the server is connected. */
export function useServerSession(serverId: string | undefined): ServerSession | null {
  const { connectionManager } = useServices();
  // Before the first paint, so that a screen never flashes "Disconnected".
  useLayoutEffect(() => {
    if (serverId !== undefined) connectionManager.requestConnection(serverId);
  }, [connectionManager, serverId]);
  return useStore(
    connectionManager.store,
    ({ connections }) => connections[serverId ?? '']?.session ?? null,
  );
}
