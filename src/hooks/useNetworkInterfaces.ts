import { useStore } from 'zustand';

import type { NetworkInterface } from '@/platform/network';

import { useServices } from './useServices';

export function useNetworkInterfaces(): NetworkInterface[] {
  return useStore(useServices().networkMonitor.store, ({ interfaces }) => interfaces);
}
