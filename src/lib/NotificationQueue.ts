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
  /** How long a due batch waits for tasks of higher priority. A timer then runs it. */
  timeoutMs: number;
}

/**
 * Notifies at most `batchSize` listeners in each task, oldest first. A batch runs after React's
 * pending renders, because React would otherwise render them in the same task as the listeners.
 */
export class NotificationQueue {
  private readonly pendingListeners = new Set<Listener>();
  private isScheduled = false;
  private earliestBatchTimeMs = 0;

  constructor(private readonly options: NotificationQueueOptions) {}

  /** A listener that is already pending keeps its position. */
  enqueueListener(listener: Listener): void {
    this.pendingListeners.add(listener);
    this.scheduleBatch(0);
  }

  removeListener(listener: Listener): void {
    this.pendingListeners.delete(listener);
  }

  /** Does not affect a batch that is already scheduled, so repeated calls cannot block the queue. */
  delayNextBatch(delayMs: number): void {
    this.earliestBatchTimeMs = performance.now() + delayMs;
  }

  private scheduleBatch(minDelayMs: number): void {
    if (this.isScheduled || this.pendingListeners.size === 0) return;
    this.isScheduled = true;
    const delayMs = Math.max(minDelayMs, this.earliestBatchTimeMs - performance.now());
    setTimeout(() => this.requestBatch(), delayMs);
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
    for (const listener of [...this.pendingListeners].slice(0, this.options.batchSize)) {
      this.removeListener(listener);
      listener();
    }
  }
}
