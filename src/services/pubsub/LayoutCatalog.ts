import { areVersionsDifferent } from '@/models/pubsub/fieldAddress';
import type { RawDataLayout } from '@/models/records/pubSub';
import { BuiltInType, SCALAR_VALUE_RANK } from '@/opcua/builtInTypes';
import { MAX_FIELD_COUNT } from '@/pubsub/limits';
import {
  type DataSetLayout,
  type DataSetMetadata,
  type DataSetWriterId,
  type LayoutProvider,
  type WriterGroupAddress,
} from '@/pubsub/messages';
import { getDataTopics } from '@/pubsub/mqttTopics';

/** Above `MAX_FIELD_COUNT`, because a broker also retains the metadata of writers that are gone. */
const MAX_METADATA_FIELD_COUNT = 10 * MAX_FIELD_COUNT;

function convertLayout({ majorVersion, configuredSize, fields }: RawDataLayout): DataSetLayout {
  return {
    majorVersion: majorVersion ?? null,
    configuredSize,
    fields: fields.map(({ name, builtInType, maxArrayLength, maxStringLength = 0 }) => ({
      name,
      builtInType: BuiltInType[builtInType],
      valueRank: maxArrayLength === undefined ? SCALAR_VALUE_RANK : 1,
      arrayDimensions: maxArrayLength === undefined ? [] : [maxArrayLength],
      maxStringLength,
    })),
  };
}

interface MetadataEntry {
  keys: string[];
  origin: string;
  metadata: DataSetMetadata;
}

/** Writer ids are unique within a publisher, and metadata names no writer group. */
function getMetadataKey(publisherId: string, dataSetWriterId: DataSetWriterId | null): string {
  return JSON.stringify([publisherId, dataSetWriterId]);
}

/** The keys that find metadata for messages that leave the publisher or writer to their topic. */
function getTopicKeys(metadataTopic: string, dataSetWriterId: DataSetWriterId): string[] {
  const topics = getDataTopics(metadataTopic);
  return topics ? [getMetadataKey(topics.groupTopic, dataSetWriterId), topics.writerTopic] : [];
}

/** The layouts of one source: received metadata first, then what the user entered. */
export class LayoutCatalog implements LayoutProvider {
  private readonly userLayouts: { record: RawDataLayout; layout: DataSetLayout }[];
  /** Holds each entry under all of its `keys`. */
  private readonly metadataEntries = new Map<string, MetadataEntry>();
  private metadataFieldCount = 0;

  constructor(records: readonly RawDataLayout[]) {
    this.userLayouts = records
      .map((record) => ({ record, layout: convertLayout(record) }))
      .sort((left, right) => left.record.dataSetWriterId - right.record.dataSetWriterId);
  }

  findLayout(
    group: WriterGroupAddress,
    dataSetWriterId: DataSetWriterId | null,
    majorVersion: number | null,
  ): DataSetLayout | null {
    const entry =
      this.metadataEntries.get(getMetadataKey(group.publisherId, dataSetWriterId)) ??
      this.metadataEntries.get(group.origin);
    if (entry && !areVersionsDifferent(entry.metadata.majorVersion, majorVersion)) {
      return entry.metadata;
    }
    const userLayout = this.userLayouts.find(
      ({ record }) =>
        isInGroup(record, group) &&
        record.dataSetWriterId === dataSetWriterId &&
        !areVersionsDifferent(record.majorVersion, majorVersion),
    );
    return userLayout?.layout ?? null;
  }

  listWriterIds(group: WriterGroupAddress, networkMessageNumber: number): number[] {
    return this.userLayouts
      .filter(
        ({ record }) =>
          isInGroup(record, group) && (record.networkMessageNumber ?? 1) === networkMessageNumber,
      )
      .map(({ record }) => record.dataSetWriterId);
  }

  /** Repeated metadata keeps its identity. Returns false when the catalog is full. */
  setMetadata(publisherId: string, origin: string, metadata: DataSetMetadata): boolean {
    const key = getMetadataKey(publisherId, metadata.dataSetWriterId);
    const previousMetadata = this.metadataEntries.get(key)?.metadata;
    if (JSON.stringify(previousMetadata) === JSON.stringify(metadata)) return true;

    const entry = {
      keys: [key, ...getTopicKeys(origin, metadata.dataSetWriterId)],
      origin,
      metadata,
    };
    entry.keys.forEach((entryKey) => this.deleteMetadata(entryKey));
    if (this.metadataFieldCount + this.metadataEntries.size > MAX_METADATA_FIELD_COUNT) {
      return false;
    }
    entry.keys.forEach((entryKey) => this.metadataEntries.set(entryKey, entry));
    this.metadataFieldCount += metadata.fields.length;
    return true;
  }

  /** An empty MQTT payload withdraws the metadata that was retained on its topic. */
  clearTopic(topic: string): void {
    this.metadataEntries.forEach(({ origin }, key) => {
      if (origin === topic) this.deleteMetadata(key);
    });
  }

  private deleteMetadata(key: string): void {
    const entry = this.metadataEntries.get(key);
    if (!entry) return;
    this.metadataFieldCount -= entry.metadata.fields.length;
    entry.keys.forEach((entryKey) => this.metadataEntries.delete(entryKey));
  }
}

function isInGroup(record: RawDataLayout, group: WriterGroupAddress): boolean {
  return record.publisherId === group.publisherId && record.writerGroupId === group.writerGroupId;
}
