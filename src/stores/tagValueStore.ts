import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TagReading } from '@/models/tags/tagReading';

export interface TagValueState {
  /** By tag id. A tag has no entry until it has been resolved. */
  readings: ReadonlyMap<string, TagReading>;
  /** True only while cyclic polls succeed on time. */
  isLive: boolean;
  /** Why the latest read failed or is overdue. */
  errorMessage: string | null;
  /** When all tags were last read, on the device's clock. */
  lastReadTimeMs: number | null;
}

export function createTagValueStore(): StoreApi<TagValueState> {
  return createStore<TagValueState>(() => ({
    readings: new Map(),
    isLive: false,
    errorMessage: null,
    lastReadTimeMs: null,
  }));
}
