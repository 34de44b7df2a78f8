import type { AlarmState } from '@/models/alarmState';
import { areValuesEqual } from '@/models/values/areValuesEqual';
import type { DataValue } from '@/opcua/builtInTypes';
import { type LiveField, WAITING_FIELD } from '@/stores/pubSubStore';

import type { DataSetReader } from './DataSetReader';
import { ExpiryQueue } from './ExpiryQueue';
import type { ReceivedField } from './ReceivedField';

const MISSING_FIELD: LiveField = { ...WAITING_FIELD, isMissing: true };

function isSameValue(left: DataValue | null, right: DataValue): boolean {
  return (
    left !== null &&
    areValuesEqual(left.value, right.value) &&
    left.statusCode === right.statusCode &&
    left.builtInType === right.builtInType
  );
}

/** Maintains the store's `liveFields`, and visits only the fields that changed or expire. */
export class LiveFieldTable {
  /** By field key and by record id. */
  entries = new Map<string, LiveField>();

  private changedFields: ReceivedField[] = [];
  private expiryQueue = new ExpiryQueue<ReceivedField>();
  private isRebuildNeeded = false;

  constructor(private readonly listReaders: () => DataSetReader[]) {}

  markChanged(field: ReceivedField): void {
    if (field.isChanged) return;
    field.isChanged = true;
    this.changedFields.push(field);
  }

  /** For a change that removes entries or affects a whole source. */
  requestRebuild(): void {
    this.isRebuildNeeded = true;
  }

  /** Returns whether `entries` changed. */
  updateEntries(nowMs: number): boolean {
    const previousEntries = this.entries;
    let hasChanged = this.isRebuildNeeded;
    if (this.isRebuildNeeded) this.resetEntries();
    this.expiryQueue.removeDueItems(nowMs).forEach((field) => this.markChanged(field));

    const updateEntry = (
      key: string,
      field: ReceivedField,
      alarmState: AlarmState,
      isStale: boolean,
    ): void => {
      const previous = previousEntries.get(key) ?? WAITING_FIELD;
      const entry = createEntry(previous, field, alarmState, isStale);
      if (entry === previous && this.entries === previousEntries) return;
      this.entries.set(key, entry);
      hasChanged = true;
    };
    this.changedFields.forEach((field) => {
      field.isChanged = false;
      const expiryTimeMs = field.getExpiryTimeMs();
      const isStale = nowMs >= expiryTimeMs;
      if (!isStale) this.expiryQueue.addItem(field, expiryTimeMs);
      updateEntry(field.key, field, field.monitors[0]?.alarmState ?? 'normal', isStale);
      field.monitors.forEach(({ record, alarmState }) =>
        updateEntry(record.id, field, alarmState, isStale),
      );
    });
    this.changedFields = [];
    return hasChanged;
  }

  /** Leaves every record without a value, and every field marked as changed. */
  private resetEntries(): void {
    this.isRebuildNeeded = false;
    this.entries = new Map();
    this.expiryQueue = new ExpiryQueue();
    this.changedFields.splice(0).forEach((field) => (field.isChanged = false));
    for (const reader of this.listReaders()) {
      for (const { record } of reader.monitors) {
        this.entries.set(
          record.id,
          reader.isRecordOutdated(record) ? MISSING_FIELD : WAITING_FIELD,
        );
      }
      reader.fields.forEach((field) => this.markChanged(field));
    }
  }
}

/** Returns `previous` if nothing visible differs. */
function createEntry(
  previous: LiveField,
  field: ReceivedField,
  alarmState: AlarmState,
  isStale: boolean,
): LiveField {
  const { dataValue } = field;
  const lastReceivedAtMs = isStale ? field.getRefreshTimeMs() : null;
  const isUnchanged =
    isStale === previous.isStale &&
    lastReceivedAtMs === previous.lastReceivedAtMs &&
    alarmState === previous.alarmState &&
    isSameValue(previous.dataValue, dataValue);
  return isUnchanged
    ? previous
    : { dataValue, alarmState, isStale, lastReceivedAtMs, isMissing: false };
}
