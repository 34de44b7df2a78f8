import type { AppStateProvider } from '@/platform/device';

export class FakeAppState implements AppStateProvider {
  private readonly listeners = new Set<(isForeground: boolean) => void>();
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  subscribeToChanges(listener: (isForeground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.listeners.forEach((listener) => listener(isForeground));
  }
}
