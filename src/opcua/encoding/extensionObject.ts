import type { ExtensionObject, NodeId, Variant } from '../builtInTypes';
import { NULL_NODE_ID } from '../nodeId';
import { BinaryReader, type Decoder } from './BinaryReader';
import { BinaryWriter, type Encoder } from './BinaryWriter';
import { DecodingError } from './DecodingError';
import { decodeNodeId, encodeNodeId } from './nodeIdCodec';

// The encoding byte (OPC 10000-6 §5.2.2.15).
const NO_BODY = 0;
const BINARY_BODY = 1;
const XML_BODY = 2;

export const NULL_EXTENSION_OBJECT: ExtensionObject = { typeId: NULL_NODE_ID, body: null };

export function decodeExtensionObject(reader: BinaryReader): ExtensionObject {
  const typeId = decodeNodeId(reader);
  const encoding = reader.readByte();
  switch (encoding) {
    case NO_BODY:
      return { typeId, body: null };
    case BINARY_BODY:
      return { typeId, body: reader.readByteString() };
    case XML_BODY:
      return { typeId, body: reader.readString() };
    default:
      throw new DecodingError(`body encoding ${encoding} of ExtensionObject ${typeId} is unknown`);
  }
}

export function encodeExtensionObject(writer: BinaryWriter, value: ExtensionObject): void {
  encodeNodeId(writer, value.typeId);
  if (value.body === null) {
    writer.writeByte(NO_BODY);
  } else if (typeof value.body === 'string') {
    writer.writeByte(XML_BODY);
    writer.writeString(value.body);
  } else {
    writer.writeByte(BINARY_BODY);
    writer.writeByteString(value.body);
  }
}

/** Encodes `structure` as the body of an ExtensionObject. */
export function packExtensionObject<Structure>(
  encodingId: NodeId,
  encodeStructure: Encoder<Structure>,
  structure: Structure,
): ExtensionObject {
  const writer = new BinaryWriter();
  encodeStructure(writer, structure);
  return { typeId: encodingId, body: writer.toBytes() };
}

/**
 * Decodes the body of `value`. Returns `null` unless `value` is an ExtensionObject with the
 * `encodingId` and a well-formed binary body.
 */
export function unpackExtensionObject<Structure>(
  value: Variant['value'] | undefined,
  encodingId: NodeId,
  decodeStructure: Decoder<Structure>,
): Structure | null {
  if (typeof value !== 'object' || value === null || !('typeId' in value)) return null;
  if (value.typeId !== encodingId || value.body === null || typeof value.body === 'string') {
    return null;
  }
  try {
    return decodeStructure(new BinaryReader(value.body));
  } catch (error) {
    if (error instanceof DecodingError) return null;
    throw error;
  }
}
