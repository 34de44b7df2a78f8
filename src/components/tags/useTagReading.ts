import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { NotificationQueue } from '@/lib/NotificationQueue';
import type { TagReading } from '@/models/tags/tagReading';
import type { TagPoller } from '@/services/tags/TagPoller';

/** Rendering every row of a poll in one task would delay scrolling by several frames. */
const ROWS_PER_TASK = 3;
/** Less than a frame. The phone's timers fire between frames, so each frame gets one batch. */
const BATCH_INTERVAL_MS = 8;
/** Bounds the delay that scrolling adds, however many rows are mounted. */
const MAX_SCROLL_DELAY_MS = 750;
/** On a saturated thread, this adds about 500 ms for 20 rows. */
const BATCH_TIMEOUT_MS = 70;

/** What the rows and sheets of one Monitor Table share. */
export interface TableSource {
  poller: TagPoller;
  isCyclic: boolean;
  /** The rows whose readings have changed since their last render. */
  rowQueue: NotificationQueue;
}

export function createTableSource(poller: TagPoller, isCyclic: boolean): TableSource {
  const rowQueue = new NotificationQueue({
    batchSize: ROWS_PER_TASK,
    intervalMs: BATCH_INTERVAL_MS,
    maxDelayMs: MAX_SCROLL_DELAY_MS,
    timeoutMs: BATCH_TIMEOUT_MS,
  });
  return { poller, isCyclic, rowQueue };
}

function subscribeInBatches(
  { poller, rowQueue }: TableSource,
  tagId: string,
  listener: () => void,
): () => void {
  const unsubscribe = poller.store.subscribe((state, previous) => {
    const reading = state.readings.get(tagId);
    const previousReading = previous.readings.get(tagId);
    if (reading === previousReading) return;
    if (reading?.dataValue?.statusCode === previousReading?.dataValue?.statusCode) {
      rowQueue.enqueueListener(listener);
    } else {
      listener();
    }
  });
  return () => {
    unsubscribe();
    rowQueue.removeListener(listener);
  };
}

interface TagDisplayState {
  reading: TagReading | undefined;
  /** Says why the value is not live. `null` for a live value. */
  staleLabel: string | null;
}

/**
 * Re-renders only when the reading of `tagId` changes, or when the table stops or starts being live.
 * With `isBatched`, a new reading of a live table waits in `source.rowQueue`, unless its status is new.
 */
export function useTagReading(
  source: TableSource,
  tagId: string,
  { isBatched = false }: { isBatched?: boolean } = {},
): TagDisplayState {
  const { store } = source.poller;
  const isLive = useStore(store, (state) => state.isLive);
  const subscribe = useCallback(
    (listener: () => void) =>
      isBatched && isLive ? subscribeInBatches(source, tagId, listener) : store.subscribe(listener),
    [isBatched, isLive, source, store, tagId],
  );
  const reading = useSyncExternalStore(subscribe, () => store.getState().readings.get(tagId));
  if (isLive) return { reading, staleLabel: null };
  return { reading, staleLabel: source.isCyclic ? 'Stale' : 'Not live' };
}
