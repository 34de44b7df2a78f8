import { useStore } from 'zustand';

import type { TagReading } from '@/models/tags/tagReading';
import type { TagPoller } from '@/services/tags/TagPoller';

/** What the rows and sheets of one Monitor Table share. */
export interface TableSource {
  poller: TagPoller;
  isCyclic: boolean;
}

interface TagDisplayState {
  reading: TagReading | undefined;
  /** Says why the value is not live. `null` for a live value. */
  staleLabel: string | null;
}

/** Re-renders only when the reading of `tagId` changes, or when the table stops or starts being live. */
export function useTagReading({ poller, isCyclic }: TableSource, tagId: string): TagDisplayState {
  const reading = useStore(poller.store, (state) => state.readings.get(tagId));
  const isLive = useStore(poller.store, (state) => state.isLive);
  if (isLive) return { reading, staleLabel: null };
  return { reading, staleLabel: isCyclic ? 'Stale' : 'Not live' };
}
