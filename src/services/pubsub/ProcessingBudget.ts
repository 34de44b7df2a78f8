const WINDOW_MS = 1_000;
const MAX_PROCESSING_MS = 600;

/**
 * Limits the share of the JavaScript thread that messages take. Past it they are dropped, so that
 * no backlog forms whose old values would pass for live, and the screen stays responsive.
 */
export class ProcessingBudget {
  private windowStartMs = -Infinity;
  private processingMs = 0;

  isExhausted(nowMs: number): boolean {
    if (nowMs - this.windowStartMs >= WINDOW_MS) {
      this.windowStartMs = nowMs;
      this.processingMs = 0;
    }
    return this.processingMs >= MAX_PROCESSING_MS;
  }

  addProcessingTime(durationMs: number): void {
    this.processingMs += durationMs;
  }
}
