import {
  areVersionsDifferent,
  getFieldKey,
  type PayloadKey,
  type WriterAddress,
} from '@/models/pubsub/fieldAddress';
import { BuiltInType, type DataValue, type StatusCode } from '@/opcua/builtInTypes';
import { isGoodStatus } from '@/opcua/statusCodes';
import type { DataSetField, DataSetLayout, DataSetMessage } from '@/pubsub/messages';
import { type SequenceOutcome, SequenceTracker } from '@/pubsub/SequenceTracker';
import { type LiveField, WAITING_FIELD } from '@/stores/pubSubStore';

import { type FieldMonitor, isNumericValue } from './FieldMonitor';
import { ReceivedField } from './ReceivedField';

const MISSING_FIELD: LiveField = { ...WAITING_FIELD, isMissing: true };

/** What the readers of one source share. */
export interface DataSetReaderHost {
  readonly sequenceNumberBitCount: 16 | 32;
  /** Returns false when the source has reached its field limit. */
  canAddField(): boolean;
  /** The list of fields, or a name or type in it, has changed. */
  onStructureChanged(addedFieldCount: number): void;
  onMessagesLost(lostCount: number): void;
  onLayoutChanged(address: WriterAddress, layout: DataSetLayout): void;
}

/** The subscriber's state for one DataSetWriter (OPC 10000-14 §5.4.2). */
export class DataSetReader {
  readonly fields = new Map<PayloadKey, ReceivedField>();
  /** One for each field record of this writer. */
  monitors: readonly FieldMonitor[] = [];
  layout: DataSetLayout | null = null;
  majorVersion: number | null = null;
  networkMessageNumber = 1;
  isLayoutMissing = false;

  private readonly sequenceTracker: SequenceTracker;
  private readonly monitorsByPayloadKey = new Map<PayloadKey | null, FieldMonitor>();
  private hasReceivedValues = false;
  /** Whether every message since the last key frame has arrived. */
  private isComplete = false;
  private keyFrameAtMs = Infinity;
  /** When a delta frame last confirmed the fields that it did not carry. */
  private confirmedAtMs = -Infinity;

  constructor(
    readonly address: WriterAddress,
    private readonly host: DataSetReaderHost,
  ) {
    this.sequenceTracker = new SequenceTracker(host.sequenceNumberBitCount);
  }

  handleMessage(message: DataSetMessage, nowMs: number): void {
    if (!this.trackSequence(message, nowMs)) return;
    this.hasReceivedValues = true;
    this.applyConfiguration(message);

    const statusCode = getSharedStatus(message);
    for (const dataSetField of message.fields) {
      const field = this.storeValue(dataSetField, statusCode);
      if (field === null) continue;
      field.receivedAtMs = nowMs;
      field.isLive = true;
      field.monitor?.evaluateValue(field.dataValue);
    }
  }

  /** Retained data has an unknown age, so it raises no alarm and replaces no received value. */
  handleRetainedMessage(message: DataSetMessage): void {
    if (this.hasReceivedValues) return;
    this.applyConfiguration(message);
    const statusCode = getSharedStatus(message);
    message.fields.forEach((dataSetField) => this.storeValue(dataSetField, statusCode));
  }

  markStale(): void {
    this.isComplete = false;
    this.sequenceTracker.reset();
    this.fields.forEach((field) => (field.isLive = false));
  }

  setMonitors(monitors: readonly FieldMonitor[]): void {
    this.monitors = monitors;
    this.monitorsByPayloadKey.clear();
    for (const monitor of monitors) {
      if (!this.hasOutdatedIndex(monitor))
        this.monitorsByPayloadKey.set(monitor.record.payloadKey, monitor);
    }
    this.fields.forEach((field) => {
      field.monitor = this.monitorsByPayloadKey.get(field.payloadKey) ?? null;
      if (field.receivedAtMs !== null) field.monitor?.evaluateValue(field.dataValue);
    });
  }

  /** A name survives a version change, but an index may then denote another field. */
  hasOutdatedIndex({ record }: FieldMonitor): boolean {
    return (
      typeof record.payloadKey === 'number' &&
      areVersionsDifferent(record.majorVersion, this.majorVersion)
    );
  }

  /** Adds the state of each field to `liveFields`, by field key and by record id. */
  collectLiveFields(nowMs: number, liveFields: Map<string, LiveField>): void {
    for (const { record } of this.monitors) {
      const isMissing =
        record.payloadKey === null || areVersionsDifferent(record.majorVersion, this.majorVersion);
      liveFields.set(record.id, isMissing ? MISSING_FIELD : WAITING_FIELD);
    }
    this.fields.forEach((field) => {
      const snapshot = field.updateSnapshot(nowMs, this.getRefreshTimeMs(field));
      liveFields.set(field.key, snapshot);
      if (field.monitor) liveFields.set(field.monitor.record.id, snapshot);
    });
  }

  private getRefreshTimeMs({ receivedAtMs }: ReceivedField): number | null {
    const isConfirmable = receivedAtMs !== null && receivedAtMs >= this.keyFrameAtMs;
    return isConfirmable ? Math.max(receivedAtMs, this.confirmedAtMs) : receivedAtMs;
  }

  /** Returns whether `message` carries values that are newer than the current ones. */
  private trackSequence(message: DataSetMessage, nowMs: number): boolean {
    const { messageType, sequenceNumber } = message;
    if (messageType === 'keepAlive') {
      this.applySequenceOutcome(this.sequenceTracker.trackKeepAlive(sequenceNumber, nowMs));
      return false;
    }
    // A JSON keep-alive without MessageType looks like this, and its number is not consumed.
    if (messageType === 'keyFrame' && message.fields.length === 0 && !message.isLayoutMissing) {
      return false;
    }
    const outcome = this.sequenceTracker.trackMessage(sequenceNumber, nowMs);
    this.applySequenceOutcome(outcome);
    if (!outcome.isAccepted) return false;

    if (messageType === 'keyFrame') {
      this.isComplete = true;
      this.keyFrameAtMs = nowMs;
    } else if (messageType === 'deltaFrame' && this.isComplete) {
      this.confirmedAtMs = nowMs;
    }
    return true;
  }

  private applySequenceOutcome({ isAccepted, isContiguous, lostCount }: SequenceOutcome): void {
    if (isAccepted && !isContiguous) this.isComplete = false;
    if (lostCount > 0) this.host.onMessagesLost(lostCount);
  }

  private applyConfiguration(message: DataSetMessage): void {
    const { layout, isLayoutMissing } = message;
    const majorVersion = message.majorVersion ?? layout?.majorVersion ?? null;
    if (
      layout === this.layout &&
      majorVersion === this.majorVersion &&
      isLayoutMissing === this.isLayoutMissing
    ) {
      return;
    }
    const isLayoutReplaced = layout !== null && this.layout !== null && layout !== this.layout;
    const hasOtherFields =
      isLayoutReplaced || areVersionsDifferent(majorVersion, this.majorVersion);
    this.host.onStructureChanged(hasOtherFields ? -this.fields.size : 0);
    if (hasOtherFields) this.fields.clear();

    this.layout = layout;
    this.majorVersion = majorVersion;
    this.isLayoutMissing = isLayoutMissing;
    if (layout) this.host.onLayoutChanged(this.address, layout);
    this.setMonitors(this.monitors);
  }

  private storeValue(
    dataSetField: DataSetField,
    sharedStatusCode: StatusCode,
  ): ReceivedField | null {
    const payloadKey = dataSetField.name ?? dataSetField.index;
    const dataValue: DataValue =
      sharedStatusCode === 0
        ? dataSetField.dataValue
        : { ...dataSetField.dataValue, statusCode: sharedStatusCode };
    const field = this.fields.get(payloadKey) ?? this.addField(payloadKey, dataSetField);
    if (field === null) return null;

    field.dataValue = dataValue;
    if (dataValue.builtInType !== field.builtInType && dataValue.builtInType !== BuiltInType.Null) {
      field.builtInType = dataValue.builtInType;
      field.isNumeric = isNumericValue(dataValue);
      this.host.onStructureChanged(0);
    }
    return field;
  }

  /** The field limit never excludes a field that has a record. */
  private addField(
    payloadKey: PayloadKey,
    { displayName, dataValue }: DataSetField,
  ): ReceivedField | null {
    const monitor = this.monitorsByPayloadKey.get(payloadKey) ?? null;
    if (monitor === null && !this.host.canAddField()) return null;
    const field = new ReceivedField(
      getFieldKey(this.address, payloadKey),
      payloadKey,
      displayName,
      dataValue,
    );
    field.monitor = monitor;
    this.fields.set(payloadKey, field);
    this.host.onStructureChanged(1);
    return field;
  }
}

/**
 * Returns the header's status if it applies to every field, else 0. When a field has a status of its
 * own, the header only summarises the fields (OPC 10000-14 §6.2.4.2).
 */
function getSharedStatus({ statusCode, fields }: DataSetMessage): StatusCode {
  if (isGoodStatus(statusCode)) return 0;
  return fields.every(({ dataValue }) => isGoodStatus(dataValue.statusCode)) ? statusCode : 0;
}
