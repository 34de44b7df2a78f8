import type { PayloadKey } from '@/models/pubsub/fieldAddress';
import { BuiltInType, type BuiltInTypeId, type DataValue } from '@/opcua/builtInTypes';

import type { FieldMonitor } from './FieldMonitor';
import type { FrameTracker } from './FrameTracker';

export const STALE_TIMEOUT_MS = 10_000;

/** The latest value of one field. Each message mutates it. */
export class ReceivedField {
  /** The type of the latest value that had one. */
  builtInType: BuiltInTypeId = BuiltInType.Null;
  isNumeric = true;
  /** `null` while the only value is retained MQTT data, whose age is unknown. */
  receivedAtMs: number | null = null;
  /** False from the moment that the source stops receiving until the next value. */
  isLive = false;
  /** Whether the field is queued for the next store update. */
  isChanged = false;
  /** One for each record. Remapping can move an older record to a field that already has one. */
  monitors: readonly FieldMonitor[] = [];

  constructor(
    readonly key: string,
    readonly payloadKey: PayloadKey,
    readonly displayName: string | undefined,
    public dataValue: DataValue,
    private readonly frameTracker: FrameTracker,
  ) {}

  checkThresholds(): void {
    // An interpreter allocates an iterator for `for...of`, and this runs for every received value.
    for (let index = 0; index < this.monitors.length; index++) {
      this.monitors[index]?.evaluateValue(this.dataValue);
    }
  }

  /** Returns when the value was last received, or confirmed by a delta frame. */
  getRefreshTimeMs(): number | null {
    return this.receivedAtMs === null
      ? null
      : this.frameTracker.getRefreshTimeMs(this.receivedAtMs);
  }

  /** Returns the time from which the value is stale. */
  getExpiryTimeMs(): number {
    const refreshTimeMs = this.getRefreshTimeMs();
    return this.isLive && refreshTimeMs !== null ? refreshTimeMs + STALE_TIMEOUT_MS : -Infinity;
  }
}
