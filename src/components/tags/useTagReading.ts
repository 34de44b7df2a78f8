import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { createBatchedSubscribe, type Subscribe } from '@/lib/createBatchedSubscribe';
import type { TagReading } from '@/models/tags/tagReading';
import type { TagPoller } from '@/services/tags/TagPoller';

/** Rendering every row of a poll in one task would delay scrolling by several frames. */
const ROWS_PER_TASK = 3;
/** The maximum delay of a live row's render while the thread is busy. */
const MAX_ROW_DELAY_MS = 500;

/** What the rows and sheets of one Monitor Table share. */
export interface TableSource {
  poller: TagPoller;
  isCyclic: boolean;
  subscribeInBatches: Subscribe;
}

export function createTableSource(poller: TagPoller, isCyclic: boolean): TableSource {
  const subscribeInBatches = createBatchedSubscribe(poller.store.subscribe, {
    batchSize: ROWS_PER_TASK,
    maxDelayMs: MAX_ROW_DELAY_MS,
  });
  return { poller, isCyclic, subscribeInBatches };
}

interface TagDisplayState {
  reading: TagReading | undefined;
  /** Says why the value is not live. `null` for a live value. */
  staleLabel: string | null;
}

/**
 * Re-renders only when the reading of `tagId` changes, or when the table stops or starts being live.
 * With `isBatched`, a new reading of a live table may wait up to `MAX_ROW_DELAY_MS`.
 */
export function useTagReading(
  source: TableSource,
  tagId: string,
  { isBatched = false }: { isBatched?: boolean } = {},
): TagDisplayState {
  const { store } = source.poller;
  const isLive = useStore(store, (state) => state.isLive);
  const subscribe = isBatched && isLive ? source.subscribeInBatches : store.subscribe;
  const reading = useSyncExternalStore(subscribe, () => store.getState().readings.get(tagId));
  if (isLive) return { reading, staleLabel: null };
  return { reading, staleLabel: source.isCyclic ? 'Stale' : 'Not live' };
}
