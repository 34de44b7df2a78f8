import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkInterface } from '@/platform/network';

interface NetworkState {
  /** Replaced only when its content changes. */
  interfaces: NetworkInterface[];
}

export function createNetworkStore(): StoreApi<NetworkState> {
  return createStore<NetworkState>(() => ({ interfaces: [] }));
}
