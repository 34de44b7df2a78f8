import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionFailure } from '@/models/connection/ConnectionFailure';
import type { ServerSession } from '@/models/connection/ServerSession';
import type { NetworkInterface } from '@/platform/network';

export interface ConnectionState {
  state: 'disconnected' | 'connecting' | 'connected' | 'reconnecting' | 'error' | 'rejected';
  /** The number of consecutive failures, which selects the retry delay. */
  attempt: number;
  /** Kept after a successful reconnect, so that an intermittent fault stays visible. */
  lastError: ConnectionFailure | null;
  /** The `performance.now()` time of the next attempt. */
  retryAtMs: number | null;
  /** The interface of the session or of the latest attempt. */
  networkInterface: NetworkInterface | null;
  /** Set exactly while `state` is `connected`. */
  session: ServerSession | null;
}

interface ConnectionsState {
  /** Keyed by server id. A server without an entry is disconnected. */
  connections: Record<string, ConnectionState | undefined>;
}

export const DISCONNECTED_STATE: ConnectionState = {
  state: 'disconnected',
  attempt: 0,
  lastError: null,
  retryAtMs: null,
  networkInterface: null,
  session: null,
};

/** Returns `lastError` if it is the cause of the present state. */
export function getCurrentFailure({ state, lastError }: ConnectionState): ConnectionFailure | null {
  return state === 'connected' || state === 'connecting' ? null : lastError;
}

export function createConnectionStore(): StoreApi<ConnectionsState> {
  return createStore<ConnectionsState>(() => ({ connections: {} }));
}
