import {
  unstable_LowPriority as LowPriority,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

/** Registers `listener` and returns the unsubscribe function. */
export type Subscribe = (listener: () => void) => () => void;

interface BatchOptions {
  batchSize: number;
  /** After this time without an empty queue, all pending listeners are notified in one task. */
  maxDelayMs: number;
}

/**
 * Wraps `subscribe` so that a change notifies at most `batchSize` listeners in each of the following
 * tasks, oldest first. Scroll and touch events can then run between the renders of one change.
 *
 * The tasks are in React's queue, behind the renders that those events have requested. A timer
 * could precede such a render, and React would then perform both renders in one task.
 */
export function createBatchedSubscribe(
  subscribe: Subscribe,
  { batchSize, maxDelayMs }: BatchOptions,
): Subscribe {
  const pendingListeners = new Set<() => void>();
  let isScheduled = false;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function notifyListeners(listenerCount: number): void {
    for (const listener of [...pendingListeners].slice(0, listenerCount)) {
      pendingListeners.delete(listener);
      listener();
    }
    if (pendingListeners.size > 0) return;
    clearTimeout(deadlineTimer);
    deadlineTimer = undefined;
  }

  function scheduleBatch(): void {
    if (isScheduled || pendingListeners.size === 0) return;
    isScheduled = true;
    scheduleCallback(LowPriority, () => {
      isScheduled = false;
      notifyListeners(batchSize);
      // Scheduled directly, the next batch could run in this task, before React renders this one.
      queueMicrotask(scheduleBatch);
    });
  }

  return (listener) => {
    const unsubscribe = subscribe(() => {
      pendingListeners.add(listener);
      deadlineTimer ??= setTimeout(() => notifyListeners(Infinity), maxDelayMs);
      scheduleBatch();
    });
    return () => {
      unsubscribe();
      pendingListeners.delete(listener);
    };
  };
}
