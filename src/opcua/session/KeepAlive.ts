const TICKS_PER_TIMEOUT = 10;
const SILENT_TICKS_BEFORE_PROBE = 2;
// The first tick after the last received byte still sees that byte, so it is not silent.
const SILENT_TICKS_BEFORE_TIMEOUT = TICKS_PER_TIMEOUT - 1;

interface KeepAliveOptions {
  timeoutMs: number;
  getReceivedByteCount(): number;
  /** Sends a cheap request, which also keeps the session from expiring on the server. */
  sendProbe(): void;
  onTimeout(): void;
}

/**
 * Reports a link on which nothing has arrived for `timeoutMs`. It counts timer ticks instead of
 * reading a clock, so that a blocked JavaScript thread is not mistaken for a silent server.
 */
export class KeepAlive {
  private readonly timer: ReturnType<typeof setInterval>;
  private receivedByteCount: number | null = null;
  private silentTickCount = 0;
  private slowRequestCount = 0;

  constructor(private readonly options: KeepAliveOptions) {
    this.timer = setInterval(() => this.handleTick(), options.timeoutMs / TICKS_PER_TIMEOUT);
  }

  /**
   * Postpones the timeout until `response` settles, because a single-threaded server answers the
   * probe only afterwards. A request that follows an unanswered probe cannot have delayed it.
   */
  allowSlowResponse(response: Promise<unknown>): void {
    if (this.silentTickCount >= SILENT_TICKS_BEFORE_PROBE && !this.hasReceivedBytes()) return;
    this.slowRequestCount += 1;
    const releaseRequest = (): void => {
      this.slowRequestCount -= 1;
    };
    response.then(releaseRequest, releaseRequest);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private hasReceivedBytes(): boolean {
    return this.options.getReceivedByteCount() !== this.receivedByteCount;
  }

  private handleTick(): void {
    this.silentTickCount = this.hasReceivedBytes() ? 0 : this.silentTickCount + 1;
    this.receivedByteCount = this.options.getReceivedByteCount();
    if (this.silentTickCount === SILENT_TICKS_BEFORE_PROBE) {
      this.options.sendProbe();
    } else if (this.silentTickCount >= SILENT_TICKS_BEFORE_TIMEOUT && this.slowRequestCount === 0) {
      this.options.onTimeout();
    }
  }
}
