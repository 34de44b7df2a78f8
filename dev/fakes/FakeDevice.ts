import type { DeviceProvider, HapticKind } from '@/platform/device';

export class FakeDevice implements DeviceProvider {
  readonly playedHaptics: HapticKind[] = [];
  readonly copiedTexts: string[] = [];
  digitGroupingSeparator = ',';
  private readonly wakeLocks = new Set<symbol>();

  /** The number of wake locks that are acquired and not yet released. */
  get wakeLockCount(): number {
    return this.wakeLocks.size;
  }

  playHaptic(kind: HapticKind): void {
    this.playedHaptics.push(kind);
  }

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
  }

  acquireWakeLock(): () => void {
    const wakeLock = Symbol('wakeLock');
    this.wakeLocks.add(wakeLock);
    return () => {
      this.wakeLocks.delete(wakeLock);
    };
  }

  getDigitGroupingSeparator(): string {
    return this.digitGroupingSeparator;
  }
}
