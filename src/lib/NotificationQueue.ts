type Listener = () => void;

interface NotificationQueueOptions {
  batchSize: number;
  /** How long each batch waits for the thread to become idle. A timer then runs it. */
  idleTimeoutMs: number;
}

/**
 * Notifies at most `batchSize` listeners in each task, oldest first, when the thread is idle.
 * Scroll and touch events, and the renders that they request, run between the batches.
 */
export class NotificationQueue {
  private readonly pendingListeners = new Set<Listener>();
  private isScheduled = false;

  constructor(private readonly options: NotificationQueueOptions) {}

  /** A listener that is already pending keeps its position. */
  enqueueListener(listener: Listener): void {
    this.pendingListeners.add(listener);
    this.scheduleBatch();
  }

  removeListener(listener: Listener): void {
    this.pendingListeners.delete(listener);
  }

  private scheduleBatch(): void {
    if (this.isScheduled || this.pendingListeners.size === 0) return;
    this.isScheduled = true;
    const runBatch = (): void => {
      cancelIdleCallback(idleCallback);
      clearTimeout(timeoutTimer);
      this.isScheduled = false;
      this.notifyBatch();
      this.scheduleBatch();
    };
    const idleCallback = requestIdleCallback(runBatch);
    // React Native adds 10 s to the `timeout` option of `requestIdleCallback`.
    const timeoutTimer = setTimeout(runBatch, this.options.idleTimeoutMs);
  }

  private notifyBatch(): void {
    for (const listener of [...this.pendingListeners].slice(0, this.options.batchSize)) {
      this.removeListener(listener);
      listener();
    }
  }
}
