import {
  areVersionsDifferent,
  getFieldKey,
  type PayloadKey,
  type WriterAddress,
} from '@/models/pubsub/fieldAddress';
import type { PubSubField } from '@/models/records/pubSub';
import { BuiltInType, type DataValue, type StatusCode } from '@/opcua/builtInTypes';
import { isGoodStatus } from '@/opcua/statusCodes';
import type { DataSetField, DataSetLayout, DataSetMessage } from '@/pubsub/messages';

import { type FieldMonitor, isNumericValue } from './FieldMonitor';
import { FrameTracker } from './FrameTracker';
import { ReceivedField, STALE_TIMEOUT_MS } from './ReceivedField';

/** What the readers of one source share. */
export interface DataSetReaderHost {
  readonly sequenceNumberBitCount: 16 | 32;
  readonly liveFields: { markChanged(field: ReceivedField): void; requestRebuild(): void };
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

  private readonly frameTracker: FrameTracker;
  private readonly monitorsByPayloadKey = new Map<PayloadKey | null, FieldMonitor[]>();
  private hasReceivedValues = false;

  constructor(
    readonly address: WriterAddress,
    private readonly host: DataSetReaderHost,
  ) {
    this.frameTracker = new FrameTracker(host.sequenceNumberBitCount, {
      onMessagesLost: (lostCount) => host.onMessagesLost(lostCount),
      onFieldsConfirmed: (elapsedMs) => {
        if (elapsedMs < STALE_TIMEOUT_MS) return;
        this.fields.forEach((field) => host.liveFields.markChanged(field));
      },
    });
  }

  handleMessage(message: DataSetMessage, nowMs: number): void {
    if (!this.frameTracker.trackMessage(message, nowMs)) return;
    this.hasReceivedValues = true;
    this.applyConfiguration(message);

    const statusCode = getSharedStatus(message);
    for (const dataSetField of message.fields) {
      const field = this.storeValue(dataSetField, statusCode);
      if (field === null) continue;
      field.receivedAtMs = nowMs;
      field.isLive = true;
      field.checkThresholds();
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
    this.frameTracker.reset();
    this.fields.forEach((field) => (field.isLive = false));
    this.host.liveFields.requestRebuild();
  }

  /** New thresholds apply at once to live values, and to stale fields with their next value. */
  setMonitors(monitors: readonly FieldMonitor[]): void {
    this.monitors = monitors;
    this.monitorsByPayloadKey.clear();
    for (const monitor of monitors) {
      if (this.hasOutdatedIndex(monitor.record)) continue;
      const { payloadKey } = monitor.record;
      this.monitorsByPayloadKey.set(payloadKey, [...this.getMonitors(payloadKey), monitor]);
    }
    const nowMs = performance.now();
    this.fields.forEach((field) => {
      field.monitors = this.getMonitors(field.payloadKey);
      if (nowMs < field.getExpiryTimeMs()) field.checkThresholds();
    });
    this.host.liveFields.requestRebuild();
  }

  /** A name survives a version change, but an index may then denote another field. */
  hasOutdatedIndex(record: PubSubField): boolean {
    return (
      typeof record.payloadKey === 'number' &&
      areVersionsDifferent(record.majorVersion, this.majorVersion)
    );
  }

  /** Whether a record without a value is missing from the DataSet rather than not yet received. */
  isRecordOutdated({ payloadKey, majorVersion }: PubSubField): boolean {
    return payloadKey === null || areVersionsDifferent(majorVersion, this.majorVersion);
  }

  private getMonitors(payloadKey: PayloadKey | null): FieldMonitor[] {
    return this.monitorsByPayloadKey.get(payloadKey) ?? [];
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
    this.host.liveFields.markChanged(field);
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
    const monitors = this.getMonitors(payloadKey);
    if (monitors.length === 0 && !this.host.canAddField()) return null;
    const field = new ReceivedField(
      getFieldKey(this.address, payloadKey),
      payloadKey,
      displayName,
      dataValue,
      this.frameTracker,
    );
    field.monitors = monitors;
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
