import { ResponseMissingError } from '@/opcua/errors';

/** One socket between a fake client and a fake server. */
export class FakeLink {
  private readonly controller = new AbortController();

  /** `onDropped` is called when the server's side ends the link. */
  constructor(private readonly onDropped?: () => void) {}

  get isOpen(): boolean {
    return !this.controller.signal.aborted;
  }

  addCloseListener(listener: () => void): void {
    this.controller.signal.addEventListener('abort', listener);
  }

  close(): void {
    this.controller.abort();
  }

  drop(): void {
    this.close();
    this.onDropped?.();
  }

  assertOpen(): void {
    if (!this.isOpen) throw new ResponseMissingError('connectionLost', 'the link is closed');
  }

  /** Resolves when `released` does or the link closes, and rejects after `timeoutMs`. */
  waitUntilReleased(released: Promise<void>, timeoutMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new ResponseMissingError('timeout', `no response within timeoutMs ${timeoutMs}`));
      }, timeoutMs);
      function stopWaiting(): void {
        clearTimeout(timer);
        resolve();
      }
      void released.then(stopWaiting);
      this.addCloseListener(stopWaiting);
    });
  }
}
