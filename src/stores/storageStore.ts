import { createStore, type StoreApi } from 'zustand/vanilla';

/** A stored entry that did not load. It is never overwritten; only the user deletes it. */
export interface UnreadableEntry {
  key: string;
  reason: 'corrupt' | 'newerVersion' | 'readFailed';
  /** The stored text, or `null` when the read failed. */
  text: string | null;
}

export interface StorageState {
  unreadableEntries: UnreadableEntry[];
  /** Whether some change exists only in memory because its write failed. */
  hasFailedWrite: boolean;
}

export function createStorageStore(): StoreApi<StorageState> {
  return createStore<StorageState>(() => ({ unreadableEntries: [], hasFailedWrite: false }));
}
