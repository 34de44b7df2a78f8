import {
  BuiltInType,
  type BuiltInTypeName,
  type DataValue,
  type StatusCode,
  type Variant,
} from '@/opcua/builtInTypes';
import { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { BinaryWriter } from '@/opcua/encoding/BinaryWriter';
import { decodeVariant, encodeVariant } from '@/opcua/encoding/variantCodec';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import {
  AttributeId,
  type HistoryOutcome,
  type HistoryQuery,
  type ReadItem,
  type WriteItem,
} from '@/opcua/serviceTypes';

import type { FakeAddressSpace, FakeNode } from './FakeAddressSpace';
import type { FakeNamespaces } from './FakeNamespaces';
import { createText } from './structures';
import { getDataTypeId } from '../../simulator/model/methods';
import { getCurrentValue, type TagDefinition, type TagValue } from '../../simulator/model/tags';

/** OPC 10000-3 §8.57. */
const AccessLevel = { currentRead: 1, currentWrite: 2, historyRead: 4 } as const;
const HISTORY_PAGE_SIZE = 1_000;
const NULL_VARIANT: Variant = { builtInType: BuiltInType.Null, value: null };

type Attributes = Record<number, [BuiltInTypeName, TagValue] | undefined>;

/** Encodes and decodes `value`, which copies it, rounds a Float and rejects an invalid value. */
export function createVariant(typeName: BuiltInTypeName, value: TagValue): Variant {
  if (value === null) return NULL_VARIANT;
  const writer = new BinaryWriter();
  encodeVariant(writer, { builtInType: BuiltInType[typeName], value });
  return decodeVariant(new BinaryReader(writer.toBytes()));
}

export function createDataValue(
  statusCode: StatusCode,
  { builtInType, value }: Variant = NULL_VARIANT,
  timeMs: number | null = null,
): DataValue {
  return { builtInType, value, statusCode, sourceTimestampMs: timeMs, serverTimestampMs: null };
}

function getAccessLevel(tag: TagDefinition, isWritable = false): number {
  return (
    AccessLevel.currentRead |
    (isWritable ? AccessLevel.currentWrite : 0) |
    (tag.history ? AccessLevel.historyRead : 0)
  );
}

function getTagAttributes(tag: TagDefinition, namespaces: FakeNamespaces): Attributes {
  const { isWritable, isUserWritable = isWritable } = tag;
  return {
    [AttributeId.DataType]: ['NodeId', namespaces.toServerNodeId(getDataTypeId(tag))],
    [AttributeId.ValueRank]: ['Int32', Array.isArray(getCurrentValue(tag.value)) ? 1 : -1],
    [AttributeId.ArrayDimensions]: ['UInt32', []],
    [AttributeId.AccessLevel]: ['Byte', getAccessLevel(tag, isWritable)],
    [AttributeId.UserAccessLevel]: ['Byte', getAccessLevel(tag, isUserWritable)],
    [AttributeId.Historizing]: ['Boolean', tag.history !== undefined],
  };
}

function getAttributes(node: FakeNode, namespaces: FakeNamespaces): Attributes {
  const { tag, method, getDataTypeDefinition } = node;
  return {
    [AttributeId.NodeId]: ['NodeId', namespaces.toServerNodeId(node.nodeId)],
    [AttributeId.NodeClass]: ['Int32', node.nodeClass],
    [AttributeId.BrowseName]: ['QualifiedName', namespaces.toServerName(node.browseName)],
    [AttributeId.DisplayName]: ['LocalizedText', createText(node.browseName.name)],
    [AttributeId.Description]: ['LocalizedText', createText(null)],
    [AttributeId.EventNotifier]: tag || method ? undefined : ['Byte', node.isNotifier ? 1 : 0],
    [AttributeId.Executable]: method && ['Boolean', true],
    [AttributeId.UserExecutable]: method && ['Boolean', true],
    [AttributeId.DataTypeDefinition]: getDataTypeDefinition && [
      'ExtensionObject',
      getDataTypeDefinition(),
    ],
    ...(tag && getTagAttributes(tag, namespaces)),
  };
}

/** Like a PLC that samples on request, it stamps each value with the time of the read. */
export function readAttribute(addressSpace: FakeAddressSpace, item: ReadItem): DataValue {
  const node = addressSpace.findServerNode(item.nodeId);
  if (!node) return createDataValue(StatusCodes.BadNodeIdUnknown);
  if (item.attributeId === AttributeId.Value && node.tag) {
    const { typeName, value, statusCode = StatusCodes.Good } = node.tag;
    return createDataValue(statusCode, createVariant(typeName, getCurrentValue(value)), Date.now());
  }
  const attribute = getAttributes(node, addressSpace.namespaces)[item.attributeId];
  if (!attribute) return createDataValue(StatusCodes.BadAttributeIdInvalid);
  return createDataValue(StatusCodes.Good, createVariant(...attribute));
}

function writeElements(tag: TagDefinition, indexRange: string, elements: TagValue): StatusCode {
  const array = getCurrentValue(tag.value);
  if (!Array.isArray(array) || !Array.isArray(elements)) return StatusCodes.BadTypeMismatch;
  const startIndex = Number.parseInt(indexRange, 10);
  if (startIndex + elements.length > array.length) return StatusCodes.BadIndexRangeNoData;
  tag.value = array.map((element, index) => elements[index - startIndex] ?? element);
  return StatusCodes.Good;
}

export function writeValue(addressSpace: FakeAddressSpace, item: WriteItem): StatusCode {
  const node = addressSpace.findServerNode(item.nodeId);
  if (!node) return StatusCodes.BadNodeIdUnknown;
  const { tag } = node;
  if (!tag?.isWritable) return StatusCodes.BadNotWritable;
  if (tag.isUserWritable === false) return StatusCodes.BadUserAccessDenied;
  if (tag.writeStatusCode) return tag.writeStatusCode;
  if (item.value.builtInType !== BuiltInType[tag.typeName]) return StatusCodes.BadTypeMismatch;

  const { value } = createVariant(tag.typeName, item.value.value);
  if (item.indexRange) return writeElements(tag, item.indexRange, value);
  addressSpace.setValue(node.nodeId, value);
  return StatusCodes.Good;
}

export function createEmptyHistory(statusCode: StatusCode): HistoryOutcome {
  return { statusCode, values: [], completion: 'complete' };
}

/** Reports progress and checks `signal` after each page, as the real client does. */
export function readHistory(addressSpace: FakeAddressSpace, query: HistoryQuery): HistoryOutcome {
  const node = addressSpace.findServerNode(query.nodeId);
  if (!node) return createEmptyHistory(StatusCodes.BadNodeIdUnknown);
  const { tag } = node;
  if (!tag?.history) return createEmptyHistory(StatusCodes.BadHistoryOperationUnsupported);
  const samples = tag.history(query.startTimeMs, query.endTimeMs);
  if (samples.length === 0) return createEmptyHistory(StatusCodes.GoodNoData);

  const finalCount = Math.min(samples.length, query.maxValueCount);
  let valueCount = 0;
  do {
    valueCount = Math.min(valueCount + HISTORY_PAGE_SIZE, finalCount);
    query.onProgress?.(valueCount);
  } while (valueCount < finalCount && !query.signal?.aborted);

  const values = samples
    .slice(0, valueCount)
    .map(({ timeMs, value, statusCode }) =>
      createDataValue(statusCode, createVariant(tag.typeName, value), timeMs),
    );
  const statusCode = StatusCodes.Good;
  if (valueCount < finalCount) return { statusCode, values, completion: 'cancelled' };
  return {
    statusCode,
    values,
    completion: valueCount < samples.length ? 'limitReached' : 'complete',
  };
}
