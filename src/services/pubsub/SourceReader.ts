import { getWriterKey, type WriterAddress } from '@/models/pubsub/fieldAddress';
import type { PubSubField, PubSubSource } from '@/models/records/pubSub';
import type { CryptoProvider } from '@/platform/crypto';
import { JsonDecoder } from '@/pubsub/json/JsonDecoder';
import { MAX_FIELD_COUNT } from '@/pubsub/limits';
import {
  type DataSetLayout,
  isMetadata,
  type MessageDecoder,
  type NetworkMessage,
} from '@/pubsub/messages';
import type { ReceivedMessage } from '@/pubsub/PubSubTransport';
import type { MessageSecurity } from '@/pubsub/uadp/messageSecurity';
import { UadpDecoder } from '@/pubsub/uadp/UadpDecoder';
import type { DiscoveredWriter } from '@/stores/pubSubStore';

import type { AlarmLog } from './AlarmLog';
import { DataSetReader, type DataSetReaderHost } from './DataSetReader';
import { compareWriters, describeWriter } from './describeWriter';
import { FieldMonitor } from './FieldMonitor';
import { LayoutCatalog } from './LayoutCatalog';
import type { LiveFieldTable } from './LiveFieldTable';
import { SourceCounters } from './SourceCounters';

export interface SourceReaderContext {
  crypto: CryptoProvider;
  alarmLog: AlarmLog;
  liveFields: LiveFieldTable;
  /** Called when UADP data starts to follow `metadata`, before its values are stored. */
  onMetadataApplied(address: WriterAddress, metadata: DataSetLayout): void;
}

/** Decodes the messages of one source, and routes each DataSetMessage to its writer's reader. */
export class SourceReader implements DataSetReaderHost {
  readonly sequenceNumberBitCount: 16 | 32;
  readonly liveFields: LiveFieldTable;
  readonly security: MessageSecurity;
  readonly counters = new SourceCounters();
  /** By record id. */
  monitors: ReadonlyMap<string, FieldMonitor> = new Map();

  private readonly layouts: LayoutCatalog;
  private readonly decoder: MessageDecoder;
  private readonly readers = new Map<string, DataSetReader>();
  private fieldCount = 0;
  private cachedWriters: readonly DiscoveredWriter[] | null = null;

  constructor(
    private readonly source: PubSubSource,
    private readonly context: SourceReaderContext,
  ) {
    const isUadp = source.encoding === 'uadp';
    this.sequenceNumberBitCount = isUadp ? 16 : 32;
    this.liveFields = context.liveFields;
    this.security = { crypto: context.crypto, keys: null };
    this.layouts = new LayoutCatalog((isUadp && source.layouts) || []);
    this.decoder = isUadp
      ? new UadpDecoder(this.layouts, this.security)
      : new JsonDecoder(this.layouts);
  }

  handleMessage(message: ReceivedMessage, nowMs: number): void {
    if (message.bytes.length === 0 && this.source.transport === 'mqtt') {
      this.layouts.clearTopic(message.origin);
      return;
    }
    for (const networkMessage of this.decodeMessage(message)) {
      this.routeNetworkMessage(networkMessage, message, nowMs);
    }
  }

  /** Keeps the alarm state and trend of the records that remain. */
  setRecords(records: readonly PubSubField[]): void {
    const monitors = new Map<string, FieldMonitor>();
    const monitorsByReader = new Map<DataSetReader, FieldMonitor[]>();
    for (const record of records) {
      const monitor =
        this.monitors.get(record.id) ?? new FieldMonitor(record, this.context.alarmLog);
      monitor.setRecord(record);
      monitors.set(record.id, monitor);
      const reader = this.readers.get(getWriterKey(record)) ?? this.addReader(record);
      const readerMonitors = monitorsByReader.get(reader) ?? [];
      readerMonitors.push(monitor);
      monitorsByReader.set(reader, readerMonitors);
    }
    this.monitors = monitors;
    this.readers.forEach((reader) => reader.setMonitors(monitorsByReader.get(reader) ?? []));
    this.cachedWriters = null;
  }

  markStale(): void {
    this.counters.resetRate();
    this.readers.forEach((reader) => reader.markStale());
  }

  /** Samples the message rate, and the trend of each live record. */
  takeSamples(nowMs: number): void {
    this.counters.sampleRate(nowMs);
    this.monitors.forEach((monitor, fieldId) => {
      const liveField = this.liveFields.entries.get(fieldId);
      if (liveField?.dataValue && !liveField.isStale) monitor.sampleTrend();
    });
  }

  listReaders(): DataSetReader[] {
    return [...this.readers.values()];
  }

  /** Returns the same array until a field, name or type changes. */
  getWriters(): readonly DiscoveredWriter[] {
    this.cachedWriters ??= Array.from(this.readers.values(), describeWriter)
      .filter((writer) => writer.fields.length > 0 || writer.isLayoutMissing)
      .sort(compareWriters);
    return this.cachedWriters;
  }

  canAddField(): boolean {
    return this.checkLimit(this.fieldCount < MAX_FIELD_COUNT);
  }

  onStructureChanged(addedFieldCount: number): void {
    this.fieldCount += addedFieldCount;
    this.cachedWriters = null;
  }

  onMessagesLost(lostCount: number): void {
    this.counters.values.lostCount += lostCount;
  }

  onLayoutChanged(address: WriterAddress, layout: DataSetLayout): void {
    if (this.source.encoding === 'uadp' && isMetadata(layout)) {
      this.context.onMetadataApplied(address, layout);
    }
  }

  private decodeMessage({ bytes, origin }: ReceivedMessage): NetworkMessage[] {
    try {
      return this.decoder.decodeMessage(bytes, origin);
    } catch (error) {
      this.counters.countUnreadableMessage(error);
      return [];
    }
  }

  private routeNetworkMessage(
    networkMessage: NetworkMessage,
    { origin, isRetained }: ReceivedMessage,
    nowMs: number,
  ): void {
    const { writerGroupId, networkMessageNumber, metadata } = networkMessage;
    const publisherId = networkMessage.publisherId ?? origin;
    if (metadata) this.checkLimit(this.layouts.setMetadata(publisherId, origin, metadata));

    networkMessage.dataSetMessages.forEach((message, messageIndex) => {
      if (!message.isValid) return;
      const dataSetWriterId =
        message.dataSetWriterId ??
        message.dataSetWriterName ??
        this.createWriterId(networkMessage, messageIndex, origin);
      const reader = this.findReader({
        sourceId: this.source.id,
        publisherId,
        writerGroupId,
        dataSetWriterId,
      });
      if (reader === null) return;
      reader.networkMessageNumber = networkMessageNumber;
      if (isRetained) reader.handleRetainedMessage(message);
      else reader.handleMessage(message, nowMs);
    });
  }

  /** Only its MQTT topic and its index identify a writer that sends no id or name. */
  private createWriterId(
    { publisherId, networkMessageNumber }: NetworkMessage,
    messageIndex: number,
    origin: string,
  ): string | null {
    // Without a PublisherId, the topic already identifies the publisher.
    const parts = this.source.transport === 'mqtt' && publisherId !== null ? [origin] : [];
    const isFirst = networkMessageNumber === 1 && messageIndex === 0;
    if (!isFirst) parts.push(`${networkMessageNumber}.${messageIndex + 1}`);
    return parts.length > 0 ? parts.join(' ') : null;
  }

  private findReader(address: WriterAddress): DataSetReader | null {
    const reader = this.readers.get(getWriterKey(address));
    if (reader) return reader;
    return this.checkLimit(this.readers.size < MAX_FIELD_COUNT) ? this.addReader(address) : null;
  }

  private addReader({
    sourceId,
    publisherId,
    writerGroupId,
    dataSetWriterId,
  }: WriterAddress): DataSetReader {
    const reader = new DataSetReader(
      { sourceId, publisherId, writerGroupId, dataSetWriterId },
      this,
    );
    this.readers.set(getWriterKey(reader.address), reader);
    return reader;
  }

  private checkLimit(isBelowLimit: boolean): boolean {
    if (!isBelowLimit) this.counters.values.isFieldLimitReached = true;
    return isBelowLimit;
  }
}
