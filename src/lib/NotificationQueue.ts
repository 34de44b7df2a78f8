type Listener = () => void;

interface NotificationQueueOptions {
  batchSize: number;
  /** How long a listener waits for the thread to become idle. A timer then runs its batch. */
  idleTimeoutMs: number;
}

/**
 * Notifies at most `batchSize` listeners in each task, oldest first, when the thread is idle.
 * Scroll and touch events, and the renders that they request, run between the batches.
 */
export class NotificationQueue {
  /** The deadline of each pending listener on the `performance.now()` clock, earliest first. */
  private readonly deadlinesMs = new Map<Listener, number>();
  private isScheduled = false;

  constructor(private readonly options: NotificationQueueOptions) {}

  /** A listener that is already pending keeps its position and deadline. */
  enqueueListener(listener: Listener): void {
    if (this.deadlinesMs.has(listener)) return;
    this.deadlinesMs.set(listener, performance.now() + this.options.idleTimeoutMs);
    this.scheduleBatch();
  }

  removeListener(listener: Listener): void {
    this.deadlinesMs.delete(listener);
  }

  private scheduleBatch(): void {
    const [deadlineMs] = this.deadlinesMs.values();
    if (this.isScheduled || deadlineMs === undefined) return;
    this.isScheduled = true;
    const runBatch = (): void => {
      cancelIdleCallback(idleCallback);
      clearTimeout(deadlineTimer);
      this.isScheduled = false;
      this.notifyBatch();
      this.scheduleBatch();
    };
    const idleCallback = requestIdleCallback(runBatch);
    // React Native adds 10 s to the `timeout` option of `requestIdleCallback`.
    const deadlineTimer = setTimeout(runBatch, Math.max(0, deadlineMs - performance.now()));
  }

  private notifyBatch(): void {
    for (const listener of [...this.deadlinesMs.keys()].slice(0, this.options.batchSize)) {
      this.removeListener(listener);
      listener();
    }
  }
}
