import {
  unstable_LowPriority as LowPriority,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

/** Registers `listener` and returns the unsubscribe function. */
export type Subscribe = (listener: () => void) => () => void;

interface BatchOptions {
  batchSize: number;
  /** A listener that has been pending this long is notified by a timer, whatever `batchSize` is. */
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
  /** The deadline of each pending listener on the `performance.now()` clock, earliest first. */
  const deadlinesMs = new Map<() => void, number>();
  let isScheduled = false;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function notifyListener(listener: () => void): void {
    deadlinesMs.delete(listener);
    listener();
  }

  function notifyOverdueListeners(): void {
    deadlineTimer = undefined;
    for (const [listener, deadlineMs] of deadlinesMs) {
      const remainingMs = deadlineMs - performance.now();
      if (remainingMs > 0) {
        deadlineTimer = setTimeout(notifyOverdueListeners, remainingMs);
        return;
      }
      notifyListener(listener);
    }
  }

  function scheduleBatch(): void {
    if (isScheduled || deadlinesMs.size === 0) return;
    isScheduled = true;
    scheduleCallback(LowPriority, () => {
      isScheduled = false;
      [...deadlinesMs.keys()].slice(0, batchSize).forEach(notifyListener);
      // Scheduled directly, the next batch could run in this task, before React renders this one.
      queueMicrotask(scheduleBatch);
    });
  }

  return (listener) => {
    const unsubscribe = subscribe(() => {
      if (!deadlinesMs.has(listener)) deadlinesMs.set(listener, performance.now() + maxDelayMs);
      deadlineTimer ??= setTimeout(notifyOverdueListeners, maxDelayMs);
      scheduleBatch();
    });
    return () => {
      unsubscribe();
      deadlinesMs.delete(listener);
    };
  };
}
