import { areVersionsDifferent } from '@/models/pubsub/fieldAddress';
import type { RawDataLayout } from '@/models/records/pubSub';
import { BuiltInType } from '@/opcua/builtInTypes';
import { MAX_FIELD_COUNT } from '@/pubsub/limits';
import {
  type DataSetLayout,
  type DataSetMetadata,
  type DataSetWriterId,
  type LayoutProvider,
  SCALAR_VALUE_RANK,
  type WriterGroupAddress,
} from '@/pubsub/messages';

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

/** Writer ids are unique within a publisher, and metadata names no writer group. */
function getMetadataKey(publisherId: string, dataSetWriterId: DataSetWriterId | null): string {
  // A topic that replaces the PublisherId differs between data and metadata in this level only.
  return JSON.stringify([publisherId.replace('/metadata/', '/data/'), dataSetWriterId]);
}

/** The layouts of one source: received metadata first, then what the user entered. */
export class LayoutCatalog implements LayoutProvider {
  private readonly userLayouts: { record: RawDataLayout; layout: DataSetLayout }[];
  private readonly metadataEntries = new Map<
    string,
    { origin: string; metadata: DataSetMetadata }
  >();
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
    const entry = this.metadataEntries.get(getMetadataKey(group.publisherId, dataSetWriterId));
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

    this.deleteMetadata(key);
    if (this.metadataFieldCount + this.metadataEntries.size > MAX_METADATA_FIELD_COUNT)
      return false;
    this.metadataEntries.set(key, { origin, metadata });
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
    this.metadataFieldCount -= this.metadataEntries.get(key)?.metadata.fields.length ?? 0;
    this.metadataEntries.delete(key);
  }
}

function isInGroup(record: RawDataLayout, group: WriterGroupAddress): boolean {
  return record.publisherId === group.publisherId && record.writerGroupId === group.writerGroupId;
}
