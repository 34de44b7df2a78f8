import { formatWriterTitle, getDefaultFieldName, getWriterKey } from '@/models/pubsub/fieldAddress';
import type { PubSubField } from '@/models/records/pubSub';
import { BuiltInType } from '@/opcua/builtInTypes';
import { isMetadata } from '@/pubsub/messages';
import type { DiscoveredField, DiscoveredWriter } from '@/stores/pubSubStore';

import type { DataSetReader } from './DataSetReader';
import type { FieldMonitor } from './FieldMonitor';
import type { ReceivedField } from './ReceivedField';

function createRecordContent(
  reader: DataSetReader,
  { payloadKey, displayName }: ReceivedField,
): Omit<PubSubField, 'id'> {
  const layoutName =
    typeof payloadKey === 'number' ? reader.layout?.fields[payloadKey]?.name : undefined;
  return {
    ...reader.address,
    payloadKey,
    majorVersion: reader.majorVersion ?? undefined,
    metadataName: isMetadata(reader.layout) ? layoutName : undefined,
    name: layoutName || displayName || getDefaultFieldName(payloadKey),
  };
}

function describeReceivedField(reader: DataSetReader, field: ReceivedField): DiscoveredField {
  const { key, builtInType, isNumeric } = field;
  const [monitor] = field.monitors;
  const record = monitor?.record ?? createRecordContent(reader, field);
  return {
    key,
    fieldId: monitor?.record.id ?? null,
    name: record.name,
    builtInType,
    isNumeric,
    record,
  };
}

function describeUnreceivedField({ record }: FieldMonitor): DiscoveredField {
  const { id, name } = record;
  return { key: id, fieldId: id, name, builtInType: BuiltInType.Null, isNumeric: true, record };
}

/** A delta frame may reveal UADP fields out of order. JSON fields keep the order of arrival. */
function compareIndexes(
  { payloadKey: left }: ReceivedField,
  { payloadKey: right }: ReceivedField,
): number {
  return typeof left === 'number' && typeof right === 'number' ? left - right : 0;
}

/** Lists the received fields of `reader`, followed by the remaining records. */
export function describeWriter(reader: DataSetReader): DiscoveredWriter {
  const { address, majorVersion, networkMessageNumber, isLayoutMissing, monitors } = reader;
  const receivedFields = [...reader.fields.values()].sort(compareIndexes);
  const boundMonitors = new Set(receivedFields.map((field) => field.monitors[0]));
  return {
    key: getWriterKey(address),
    title: formatWriterTitle(address),
    address,
    majorVersion,
    networkMessageNumber,
    isLayoutMissing,
    hasOutdatedFields: monitors.some(({ record }) => reader.hasOutdatedIndex(record)),
    fields: [
      ...receivedFields.map((field) => describeReceivedField(reader, field)),
      ...monitors.filter((monitor) => !boundMonitors.has(monitor)).map(describeUnreceivedField),
    ],
  };
}

function compareIds(left: number | string | null, right: number | string | null): number {
  if (left === right) return 0;
  return (left ?? -1) < (right ?? -1) ? -1 : 1;
}

export function compareWriters(
  { address: left }: DiscoveredWriter,
  { address: right }: DiscoveredWriter,
): number {
  return (
    compareIds(left.publisherId, right.publisherId) ||
    compareIds(left.writerGroupId, right.writerGroupId) ||
    compareIds(left.dataSetWriterId, right.dataSetWriterId)
  );
}
