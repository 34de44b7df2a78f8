import type { PubSubField } from '@/models/records/pubSub';
import type { DeviceProvider } from '@/platform/device';
import type { AlarmLogEntry } from '@/stores/pubSubStore';

const MAX_ENTRY_COUNT = 1_000;
const MIN_HAPTIC_INTERVAL_MS = 1_000;

type Transition = Pick<AlarmLogEntry, 'alarmState' | 'builtInType' | 'value'>;

/** Records the alarm transitions of all fields, and plays a haptic when an alarm starts. */
export class AlarmLog {
  private entries: readonly AlarmLogEntry[] = [];
  /** Oldest first. Collected apart, so that a burst copies `entries` once. */
  private pendingEntries: AlarmLogEntry[] = [];
  private nextId = 0;
  private lastHapticAtMs = -Infinity;

  constructor(private readonly device: DeviceProvider) {}

  addTransition(field: PubSubField, { alarmState, builtInType, value }: Transition): void {
    const thresholds = { high: field.highAlarm, low: field.lowAlarm, normal: null };
    this.pendingEntries.push({
      id: this.nextId++,
      timeMs: Date.now(),
      sourceId: field.sourceId,
      fieldId: field.id,
      fieldName: field.name,
      alarmState,
      builtInType,
      value,
      threshold: thresholds[alarmState] ?? null,
    });
    if (alarmState !== 'normal') this.playHaptic();
  }

  /** Newest first. Returns the same array until a transition is added. */
  getEntries(): readonly AlarmLogEntry[] {
    if (this.pendingEntries.length > 0) {
      this.entries = this.pendingEntries.reverse().concat(this.entries).slice(0, MAX_ENTRY_COUNT);
      this.pendingEntries = [];
    }
    return this.entries;
  }

  clearEntries(): void {
    this.entries = [];
    this.pendingEntries = [];
  }

  private playHaptic(): void {
    const nowMs = performance.now();
    if (nowMs - this.lastHapticAtMs < MIN_HAPTIC_INTERVAL_MS) return;
    this.lastHapticAtMs = nowMs;
    this.device.playHaptic('warning');
  }
}
