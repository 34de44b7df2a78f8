import type { PayloadKey } from '@/models/pubsub/fieldAddress';
import { areValuesEqual } from '@/models/values/areValuesEqual';
import { BuiltInType, type BuiltInTypeId, type DataValue } from '@/opcua/builtInTypes';
import { type LiveField, WAITING_FIELD } from '@/stores/pubSubStore';

import type { FieldMonitor } from './FieldMonitor';

export const STALE_TIMEOUT_MS = 10_000;

function isSameValue(left: DataValue | null, right: DataValue): boolean {
  return (
    left !== null &&
    areValuesEqual(left.value, right.value) &&
    left.statusCode === right.statusCode &&
    left.builtInType === right.builtInType
  );
}

/** The latest value of one field. Each message mutates it; the store receives `snapshot`. */
export class ReceivedField {
  /** The type of the latest value that had one. */
  builtInType: BuiltInTypeId = BuiltInType.Null;
  isNumeric = true;
  /** `null` while the only value is retained MQTT data, whose age is unknown. */
  receivedAtMs: number | null = null;
  /** False from the moment that the source stops receiving until the next value. */
  isLive = false;
  monitor: FieldMonitor | null = null;
  snapshot: LiveField = WAITING_FIELD;

  constructor(
    readonly key: string,
    readonly payloadKey: PayloadKey,
    readonly displayName: string | undefined,
    public dataValue: DataValue,
  ) {}

  /** `refreshedAtMs` is when the value was last received, or confirmed by a delta frame. */
  updateSnapshot(nowMs: number, refreshedAtMs: number | null): LiveField {
    const { snapshot, dataValue } = this;
    const isStale =
      !this.isLive || refreshedAtMs === null || nowMs - refreshedAtMs >= STALE_TIMEOUT_MS;
    const lastReceivedAtMs = isStale ? refreshedAtMs : null;
    const alarmState = this.monitor?.alarmState ?? 'normal';
    if (
      isStale !== snapshot.isStale ||
      lastReceivedAtMs !== snapshot.lastReceivedAtMs ||
      alarmState !== snapshot.alarmState ||
      !isSameValue(snapshot.dataValue, dataValue)
    ) {
      this.snapshot = { dataValue, alarmState, isStale, lastReceivedAtMs, isMissing: false };
    }
    return this.snapshot;
  }
}
