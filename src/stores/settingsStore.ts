import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '@/models/records/settings';

export function createSettingsStore(): StoreApi<Settings> {
  return createStore<Settings>(() => DEFAULT_SETTINGS);
}
