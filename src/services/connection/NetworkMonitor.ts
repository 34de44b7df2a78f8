import type { Platform } from '@/platform/Platform';
import { createNetworkStore } from '@/stores/networkStore';

/** The system reports changes of its default network only, which an adapter rarely is. */
const POLL_INTERVAL_MS = 2_000;

/** Keeps the list of network interfaces current while the app is in the foreground. */
export class NetworkMonitor {
  readonly store = createNetworkStore();
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private unsubscribeFunctions: (() => void)[] = [];
  private startedReadCount = 0;
  private appliedReadNumber = 0;

  constructor(private readonly context: { platform: Pick<Platform, 'network' | 'appState'> }) {}

  /** Resolves once `store` holds the first list. */
  async start(): Promise<void> {
    const { network, appState } = this.context.platform;
    this.unsubscribeFunctions = [
      network.subscribeToChanges(() => void this.readInterfaces()),
      appState.subscribeToChanges((isForeground) => {
        this.setPolling(isForeground);
        if (isForeground) void this.readInterfaces();
      }),
    ];
    this.setPolling(appState.isForeground());
    await this.readInterfaces();
  }

  stop(): void {
    this.setPolling(false);
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  private setPolling(isEnabled: boolean): void {
    clearInterval(this.pollTimer);
    if (isEnabled) this.pollTimer = setInterval(() => void this.readInterfaces(), POLL_INTERVAL_MS);
  }

  private async readInterfaces(): Promise<void> {
    const readNumber = ++this.startedReadCount;
    // A failed read says nothing about the links, so the list stays until the next poll.
    const interfaces = await this.context.platform.network.listInterfaces().catch(() => null);
    if (!interfaces || readNumber < this.appliedReadNumber) return;
    this.appliedReadNumber = readNumber;
    if (JSON.stringify(interfaces) !== JSON.stringify(this.store.getState().interfaces)) {
      this.store.setState({ interfaces });
    }
  }
}
