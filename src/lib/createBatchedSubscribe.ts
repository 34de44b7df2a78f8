import {
  unstable_NormalPriority as NormalPriority,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

/** Registers `listener` and returns the unsubscribe function. */
export type Subscribe = (listener: () => void) => () => void;

/**
 * Wraps `subscribe` so that a change notifies at most `batchSize` listeners in each of the following
 * tasks, oldest first. Scroll and touch events can then run between the renders of one change.
 *
 * The tasks are in React's queue, behind the renders that those events have requested. A timer
 * could precede such a render, and React would then perform both renders in one task.
 */
export function createBatchedSubscribe(subscribe: Subscribe, batchSize: number): Subscribe {
  const pendingListeners = new Set<() => void>();
  let isScheduled = false;

  function scheduleBatch(): void {
    if (isScheduled || pendingListeners.size === 0) return;
    isScheduled = true;
    scheduleCallback(NormalPriority, notifyBatch);
  }

  function notifyBatch(): void {
    isScheduled = false;
    for (const listener of [...pendingListeners].slice(0, batchSize)) {
      pendingListeners.delete(listener);
      listener();
    }
    // Scheduled directly, the next batch could run in this task, before React has rendered this one.
    queueMicrotask(scheduleBatch);
  }

  return (listener) => {
    const unsubscribe = subscribe(() => {
      pendingListeners.add(listener);
      scheduleBatch();
    });
    return () => {
      unsubscribe();
      pendingListeners.delete(listener);
    };
  };
}
