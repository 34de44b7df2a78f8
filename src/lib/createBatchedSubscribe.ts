/** Registers `listener` and returns the unsubscribe function. */
export type Subscribe = (listener: () => void) => () => void;

/**
 * Wraps `subscribe` so that a change notifies at most `batchSize` listeners in each of the following
 * tasks, oldest first. Scroll and touch events can then run between the renders of one change.
 */
export function createBatchedSubscribe(subscribe: Subscribe, batchSize: number): Subscribe {
  const pendingListeners = new Set<() => void>();
  let isScheduled = false;

  function scheduleBatch(): void {
    if (isScheduled || pendingListeners.size === 0) return;
    isScheduled = true;
    setTimeout(notifyBatch, 0);
  }

  function notifyBatch(): void {
    isScheduled = false;
    for (const listener of [...pendingListeners].slice(0, batchSize)) {
      pendingListeners.delete(listener);
      listener();
    }
    scheduleBatch();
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
