import { base64 } from '@scure/base';

import type { ExpandedNodeId, NodeId } from '../builtInTypes';
import {
  formatExpandedNodeId,
  formatNodeId,
  getIdentifier,
  getNamespaceIndex,
  resolveExpandedNodeId,
  splitExpandedNodeId,
} from '../nodeId';
import type { BinaryReader } from './BinaryReader';
import type { BinaryWriter } from './BinaryWriter';
import { DecodingError } from './DecodingError';
import type { StringBatch } from './StringBatch';

// The encoding byte of a NodeId (OPC 10000-6 §5.2.2.9).
const TWO_BYTE_FORMAT = 0;
const FOUR_BYTE_FORMAT = 1;
const NUMERIC_FORMAT = 2;
const STRING_FORMAT = 3;
const GUID_FORMAT = 4;
const BYTE_STRING_FORMAT = 5;

// The flags that an ExpandedNodeId adds to it (OPC 10000-6 §5.2.2.10).
const FORMAT_MASK = 0x3f;
const HAS_SERVER_INDEX = 0x40;
const HAS_NAMESPACE_URI = 0x80;

/** Most reference types and type definitions, which a Browse result repeats for every node. */
const TWO_BYTE_NODE_IDS = Array.from({ length: 256 }, (_, identifier) => `i=${identifier}`);

/** By namespace index, such as `ns=3;s=`. */
const stringIdPrefixes: string[] = [];

export function decodeNodeId(reader: BinaryReader): NodeId {
  return decodeNodeIdFields(reader, reader.readByte());
}

/** The namespace URI of a local node is replaced by its index in `namespaceUris`, if it has one. */
export function decodeExpandedNodeId(
  reader: BinaryReader,
  namespaceUris: readonly string[] = [],
): ExpandedNodeId {
  return decodeExpandedNodeIdFields(reader, reader.readByte(), namespaceUris);
}

/**
 * Returns the start of an ExpandedNodeId's text, and adds the remainder to `strings`: the
 * identifier of a plain String NodeId, and an empty String for any other NodeId.
 */
export function decodeExpandedNodeIdStart(
  reader: BinaryReader,
  namespaceUris: readonly string[],
  strings: StringBatch,
): string {
  const encodingByte = reader.readByte();
  if (encodingByte !== STRING_FORMAT) {
    const nodeId = decodeExpandedNodeIdFields(reader, encodingByte, namespaceUris);
    strings.addEmptyString();
    return nodeId;
  }
  const prefix = decodeStringIdPrefix(reader);
  const byteCount = reader.readStringLength();
  strings.addString(reader.skipBytes(byteCount), byteCount);
  return prefix;
}

function decodeStringIdPrefix(reader: BinaryReader): string {
  const namespaceIndex = reader.readUInt16();
  return (stringIdPrefixes[namespaceIndex] ??= formatNodeId(namespaceIndex, 's='));
}

function decodeExpandedNodeIdFields(
  reader: BinaryReader,
  encodingByte: number,
  namespaceUris: readonly string[],
): ExpandedNodeId {
  const nodeId = decodeNodeIdFields(reader, encodingByte & FORMAT_MASK);
  if (encodingByte <= FORMAT_MASK) return nodeId;
  const namespaceUri = encodingByte & HAS_NAMESPACE_URI ? reader.readString() : null;
  const serverIndex = encodingByte & HAS_SERVER_INDEX ? reader.readUInt32() : 0;
  const expandedNodeId = formatExpandedNodeId({
    serverIndex,
    namespaceUri: namespaceUri || null,
    nodeId,
  });
  return resolveExpandedNodeId(expandedNodeId, namespaceUris) ?? expandedNodeId;
}

function decodeNodeIdFields(reader: BinaryReader, format: number): NodeId {
  switch (format) {
    case TWO_BYTE_FORMAT:
      return TWO_BYTE_NODE_IDS[reader.readByte()] as NodeId;
    case FOUR_BYTE_FORMAT:
      return formatNodeId(reader.readByte(), `i=${reader.readUInt16()}`);
    case NUMERIC_FORMAT:
      return formatNodeId(reader.readUInt16(), `i=${reader.readUInt32()}`);
    case STRING_FORMAT:
      return decodeStringIdPrefix(reader) + (reader.readString() ?? '');
    case GUID_FORMAT:
      return formatNodeId(reader.readUInt16(), `g=${reader.readGuid()}`);
    case BYTE_STRING_FORMAT: {
      const namespaceIndex = reader.readUInt16();
      const bytes = reader.readByteString();
      return formatNodeId(namespaceIndex, `b=${bytes === null ? '' : base64.encode(bytes)}`);
    }
    default:
      throw new DecodingError(`NodeId format ${format} before offset ${reader.offset} is unknown`);
  }
}

export function encodeNodeId(writer: BinaryWriter, nodeId: NodeId): void {
  encodeNodeIdWithFlags(writer, nodeId, 0);
}

export function encodeExpandedNodeId(writer: BinaryWriter, expandedNodeId: ExpandedNodeId): void {
  const { serverIndex, namespaceUri, nodeId } = splitExpandedNodeId(expandedNodeId);
  const flags =
    (namespaceUri === null ? 0 : HAS_NAMESPACE_URI) | (serverIndex === 0 ? 0 : HAS_SERVER_INDEX);
  encodeNodeIdWithFlags(writer, nodeId, flags);
  if (namespaceUri !== null) writer.writeString(namespaceUri);
  if (serverIndex !== 0) writer.writeUInt32(serverIndex);
}

function encodeNodeIdWithFlags(writer: BinaryWriter, nodeId: NodeId, flags: number): void {
  const namespaceIndex = getNamespaceIndex(nodeId);
  const identifier = getIdentifier(nodeId);
  const text = identifier.slice(2);
  if (identifier.startsWith('s=')) {
    writer.writeByte(STRING_FORMAT | flags);
    writer.writeUInt16(namespaceIndex);
    writer.writeString(text);
  } else if (identifier.startsWith('i=') && text !== '') {
    encodeNumericNodeId(writer, namespaceIndex, Number(text), flags);
  } else if (identifier.startsWith('g=')) {
    writer.writeByte(GUID_FORMAT | flags);
    writer.writeUInt16(namespaceIndex);
    writer.writeGuid(text);
  } else if (identifier.startsWith('b=')) {
    writer.writeByte(BYTE_STRING_FORMAT | flags);
    writer.writeUInt16(namespaceIndex);
    writer.writeByteString(base64.decode(text));
  } else {
    throw new RangeError(`nodeId ${nodeId} is not in canonical form`);
  }
}

function encodeNumericNodeId(
  writer: BinaryWriter,
  namespaceIndex: number,
  identifier: number,
  flags: number,
): void {
  if (namespaceIndex === 0 && identifier <= 0xff) {
    writer.writeByte(TWO_BYTE_FORMAT | flags);
    writer.writeByte(identifier);
  } else if (namespaceIndex <= 0xff && identifier <= 0xffff) {
    writer.writeByte(FOUR_BYTE_FORMAT | flags);
    writer.writeByte(namespaceIndex);
    writer.writeUInt16(identifier);
  } else {
    writer.writeByte(NUMERIC_FORMAT | flags);
    writer.writeUInt16(namespaceIndex);
    writer.writeUInt32(identifier);
  }
}
