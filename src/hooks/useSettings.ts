import { useStore } from 'zustand';

import type { Settings } from '@/models/records/settings';

import { useServices } from './useServices';

export function useSettings<T>(selector: (settings: Settings) => T): T {
  return useStore(useServices().settingsRepository.store, selector);
}
