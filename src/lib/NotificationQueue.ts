import {
  unstable_LowPriority as LowPriority,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

type Listener = () => void;

interface NotificationQueueOptions {
  batchSize: number;
  /** A listener that has been pending this long is notified by a timer, whatever `batchSize` is. */
  maxDelayMs: number;
}

/**
 * Notifies at most `batchSize` listeners in each task, oldest first. Scroll and touch events can
 * then run between the renders of one store change.
 *
 * The tasks are in React's queue, behind the renders that those events have requested. A timer
 * could precede such a render, and React would then perform both renders in one task.
 */
export class NotificationQueue {
  /** The deadline of each pending listener on the `performance.now()` clock, earliest first. */
  private readonly deadlinesMs = new Map<Listener, number>();
  private isScheduled = false;
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: NotificationQueueOptions) {}

  /** A listener that is already pending keeps its position and deadline. */
  addListener(listener: Listener): void {
    if (this.deadlinesMs.has(listener)) return;
    const { maxDelayMs } = this.options;
    this.deadlinesMs.set(listener, performance.now() + maxDelayMs);
    this.deadlineTimer ??= setTimeout(() => this.notifyOverdueListeners(), maxDelayMs);
    this.scheduleBatch();
  }

  removeListener(listener: Listener): void {
    this.deadlinesMs.delete(listener);
  }

  private notifyListener(listener: Listener): void {
    this.removeListener(listener);
    listener();
  }

  private notifyOverdueListeners(): void {
    this.deadlineTimer = undefined;
    for (const [listener, deadlineMs] of this.deadlinesMs) {
      const remainingMs = deadlineMs - performance.now();
      if (remainingMs > 0) {
        this.deadlineTimer = setTimeout(() => this.notifyOverdueListeners(), remainingMs);
        return;
      }
      this.notifyListener(listener);
    }
  }

  private scheduleBatch(): void {
    if (this.isScheduled || this.deadlinesMs.size === 0) return;
    this.isScheduled = true;
    scheduleCallback(LowPriority, () => {
      this.isScheduled = false;
      const listeners = [...this.deadlinesMs.keys()].slice(0, this.options.batchSize);
      for (const listener of listeners) this.notifyListener(listener);
      // Scheduled directly, the next batch could run in this task, before React renders this one.
      queueMicrotask(() => this.scheduleBatch());
    });
  }
}
