import {
  unstable_cancelCallback as cancelCallback,
  unstable_LowPriority as LOW_PRIORITY,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

type Listener = () => void;

interface NotificationQueueOptions {
  batchSize: number;
  /** The minimum time from a batch that leaves listeners pending to the next batch. */
  intervalMs: number;
  /** `delayNextBatch` has no effect once a listener has been pending for this long. */
  maxDelayMs: number;
  /** How long a due batch waits for tasks of higher priority. A timer then runs it. */
  timeoutMs: number;
}

/**
 * Notifies at most `batchSize` listeners in each task, oldest first. A batch runs after React's
 * pending renders, because React would otherwise render them in the same task as the listeners.
 */
export class NotificationQueue {
  /** The pending listeners, oldest first. */
  private readonly enqueueTimesMs = new Map<Listener, number>();
  private isScheduled = false;
  private earliestBatchTimeMs = 0;

  constructor(private readonly options: NotificationQueueOptions) {}

  /** A listener that is already pending keeps its position. */
  enqueueListener(listener: Listener): void {
    if (!this.enqueueTimesMs.has(listener)) this.enqueueTimesMs.set(listener, performance.now());
    this.scheduleBatch(0);
  }

  removeListener(listener: Listener): void {
    this.enqueueTimesMs.delete(listener);
  }

  /** Does not affect a batch that is already scheduled, so repeated calls cannot block the queue. */
  delayNextBatch(delayMs: number): void {
    this.earliestBatchTimeMs = performance.now() + delayMs;
  }

  private scheduleBatch(minDelayMs: number): void {
    const [oldestEnqueueTimeMs] = this.enqueueTimesMs.values();
    if (this.isScheduled || oldestEnqueueTimeMs === undefined) return;
    this.isScheduled = true;
    const dueTimeMs = Math.min(
      this.earliestBatchTimeMs,
      oldestEnqueueTimeMs + this.options.maxDelayMs,
    );
    setTimeout(() => this.requestBatch(), Math.max(minDelayMs, dueTimeMs - performance.now()));
  }

  private requestBatch(): void {
    const runBatch = (): void => {
      cancelCallback(lowPriorityTask);
      clearTimeout(timeoutTimer);
      this.isScheduled = false;
      this.notifyBatch();
      this.scheduleBatch(this.options.intervalMs);
    };
    const lowPriorityTask = scheduleCallback(LOW_PRIORITY, runBatch);
    // In React Native, socket events can delay a low-priority task by 10 s, but not a timer.
    const timeoutTimer = setTimeout(runBatch, this.options.timeoutMs);
  }

  private notifyBatch(): void {
    for (const listener of [...this.enqueueTimesMs.keys()].slice(0, this.options.batchSize)) {
      this.removeListener(listener);
      listener();
    }
  }
}
