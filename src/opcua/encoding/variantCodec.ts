import {
  BuiltInType,
  type BuiltInTypeId,
  type DataValue,
  type ScalarValue,
  type Variant,
} from '../builtInTypes';
import type { BinaryReader, Decoder } from './BinaryReader';
import type { BinaryWriter, Encoder } from './BinaryWriter';
import { DecodingError } from './DecodingError';
import { decodeDiagnosticInfo, encodeDiagnosticInfo } from './diagnosticInfoCodec';
import { decodeExtensionObject, encodeExtensionObject } from './extensionObject';
import {
  decodeExpandedNodeId,
  decodeNodeId,
  encodeExpandedNodeId,
  encodeNodeId,
} from './nodeIdCodec';
import {
  decodeLocalizedText,
  decodeQualifiedName,
  encodeLocalizedText,
  encodeQualifiedName,
} from './textCodecs';

// The encoding mask of a Variant (OPC 10000-6 §5.2.2.16).
const TYPE_ID_MASK = 0x3f;
const HAS_ARRAY_DIMENSIONS = 0x40;
const IS_ARRAY = 0x80;
const MAX_ASSIGNED_TYPE_ID = BuiltInType.DiagnosticInfo;
const MAX_RESERVED_TYPE_ID = 31;

// The encoding mask of a DataValue (OPC 10000-6 §5.2.2.17).
const HAS_VALUE = 0x01;
const HAS_STATUS_CODE = 0x02;
const HAS_SOURCE_TIMESTAMP = 0x04;
const HAS_SERVER_TIMESTAMP = 0x08;
const HAS_SOURCE_PICOSECONDS = 0x10;
const HAS_SERVER_PICOSECONDS = 0x20;

const SCALAR_DECODERS: Record<BuiltInTypeId, Decoder<ScalarValue>> = {
  [BuiltInType.Null]: () => null,
  [BuiltInType.Boolean]: (reader) => reader.readBoolean(),
  [BuiltInType.SByte]: (reader) => reader.readSByte(),
  [BuiltInType.Byte]: (reader) => reader.readByte(),
  [BuiltInType.Int16]: (reader) => reader.readInt16(),
  [BuiltInType.UInt16]: (reader) => reader.readUInt16(),
  [BuiltInType.Int32]: (reader) => reader.readInt32(),
  [BuiltInType.UInt32]: (reader) => reader.readUInt32(),
  [BuiltInType.Int64]: (reader) => reader.readInt64(),
  [BuiltInType.UInt64]: (reader) => reader.readUInt64(),
  [BuiltInType.Float]: (reader) => reader.readFloat(),
  [BuiltInType.Double]: (reader) => reader.readDouble(),
  [BuiltInType.String]: (reader) => reader.readString(),
  [BuiltInType.DateTime]: (reader) => reader.readDateTime(),
  [BuiltInType.Guid]: (reader) => reader.readGuid(),
  [BuiltInType.ByteString]: (reader) => reader.readByteString(),
  [BuiltInType.XmlElement]: (reader) => reader.readString(),
  [BuiltInType.NodeId]: decodeNodeId,
  [BuiltInType.ExpandedNodeId]: decodeExpandedNodeId,
  [BuiltInType.StatusCode]: (reader) => reader.readUInt32(),
  [BuiltInType.QualifiedName]: decodeQualifiedName,
  [BuiltInType.LocalizedText]: decodeLocalizedText,
  [BuiltInType.ExtensionObject]: decodeExtensionObject,
  [BuiltInType.DataValue]: (reader) => reader.readNested(decodeDataValue),
  [BuiltInType.Variant]: (reader) => reader.readNested(decodeVariant),
  [BuiltInType.DiagnosticInfo]: decodeDiagnosticInfo,
};

const SCALAR_ENCODERS: Record<BuiltInTypeId, Encoder<never>> = {
  [BuiltInType.Null]: () => {},
  [BuiltInType.Boolean]: (writer, value) => writer.writeBoolean(value),
  [BuiltInType.SByte]: (writer, value) => writer.writeSByte(value),
  [BuiltInType.Byte]: (writer, value) => writer.writeByte(value),
  [BuiltInType.Int16]: (writer, value) => writer.writeInt16(value),
  [BuiltInType.UInt16]: (writer, value) => writer.writeUInt16(value),
  [BuiltInType.Int32]: (writer, value) => writer.writeInt32(value),
  [BuiltInType.UInt32]: (writer, value) => writer.writeUInt32(value),
  [BuiltInType.Int64]: (writer, value) => writer.writeInt64(value),
  [BuiltInType.UInt64]: (writer, value) => writer.writeUInt64(value),
  [BuiltInType.Float]: (writer, value) => writer.writeFloat(value),
  [BuiltInType.Double]: (writer, value) => writer.writeDouble(value),
  [BuiltInType.String]: (writer, value) => writer.writeString(value),
  [BuiltInType.DateTime]: (writer, value) => writer.writeDateTime(value),
  [BuiltInType.Guid]: (writer, value) => writer.writeGuid(value),
  [BuiltInType.ByteString]: (writer, value) => writer.writeByteString(value),
  [BuiltInType.XmlElement]: (writer, value) => writer.writeString(value),
  [BuiltInType.NodeId]: encodeNodeId,
  [BuiltInType.ExpandedNodeId]: encodeExpandedNodeId,
  [BuiltInType.StatusCode]: (writer, value) => writer.writeUInt32(value),
  [BuiltInType.QualifiedName]: encodeQualifiedName,
  [BuiltInType.LocalizedText]: encodeLocalizedText,
  [BuiltInType.ExtensionObject]: encodeExtensionObject,
  [BuiltInType.DataValue]: encodeDataValue,
  [BuiltInType.Variant]: encodeVariant,
  [BuiltInType.DiagnosticInfo]: encodeDiagnosticInfo,
};

/** Returns the decoder of one value without a Variant header. `typeId` may come from the wire. */
export function getScalarDecoder(typeId: number): Decoder<ScalarValue> {
  if (typeId === BuiltInType.Null || !(typeId in SCALAR_DECODERS)) {
    throw new DecodingError(`built-in type ${typeId} has no encoding`);
  }
  return SCALAR_DECODERS[typeId as BuiltInTypeId];
}

/** Decodes a matrix outside a Variant, whose dimensions precede it (OPC 10000-6 §5.2.5). */
export function decodeMatrix<Element>(
  reader: BinaryReader,
  decodeElement: Decoder<Element>,
): { elements: Element[]; arrayDimensions: number[] } {
  const arrayDimensions = decodeArrayDimensions(reader);
  const elements = reader.readElements(countElements(arrayDimensions), decodeElement);
  return { elements, arrayDimensions };
}

export function decodeVariant(reader: BinaryReader): Variant {
  const variant: Variant = { builtInType: BuiltInType.Null, value: null };
  decodeVariantBody(reader, reader.readByte(), variant);
  return variant;
}

/** Without `needsBothTimestamps`, the server timestamp is decoded only if the source has none. */
export function decodeDataValue(reader: BinaryReader, needsBothTimestamps = true): DataValue {
  const mask = reader.readByte();
  const variantMask = mask & HAS_VALUE ? reader.readByte() : BuiltInType.Null;
  const dataValue: DataValue = {
    builtInType: variantMask as BuiltInTypeId,
    value: null,
    statusCode: 0,
    sourceTimestampMs: null,
    serverTimestampMs: null,
  };
  // Nearly every value is a scalar, whose mask is its type id.
  if (variantMask <= MAX_ASSIGNED_TYPE_ID) {
    dataValue.value = SCALAR_DECODERS[variantMask as BuiltInTypeId](reader);
  } else {
    decodeVariantBody(reader, variantMask, dataValue);
  }
  if (mask & HAS_STATUS_CODE) dataValue.statusCode = reader.readUInt32();
  if (mask & HAS_SOURCE_TIMESTAMP) dataValue.sourceTimestampMs = reader.readOptionalDateTime();
  if (mask & HAS_SOURCE_PICOSECONDS) reader.skipBytes(2);
  if (mask & HAS_SERVER_TIMESTAMP) {
    if (needsBothTimestamps || dataValue.sourceTimestampMs === null) {
      dataValue.serverTimestampMs = reader.readOptionalDateTime();
    } else {
      reader.skipBytes(8);
    }
  }
  if (mask & HAS_SERVER_PICOSECONDS) reader.skipBytes(2);
  return dataValue;
}

/** Sets the fields of `variant`, so that a DataValue takes one allocation. */
function decodeVariantBody(reader: BinaryReader, mask: number, variant: Variant): void {
  const typeId = mask & TYPE_ID_MASK;
  const builtInType =
    typeId > MAX_ASSIGNED_TYPE_ID ? getUnassignedType(typeId) : (typeId as BuiltInTypeId);
  variant.builtInType = builtInType;
  if (!(mask & IS_ARRAY)) {
    variant.value = SCALAR_DECODERS[builtInType](reader);
    return;
  }
  const elementCount = reader.readInt32();
  variant.value =
    elementCount > 0 ? reader.readElements(elementCount, getScalarDecoder(builtInType)) : [];
  if (!(mask & HAS_ARRAY_DIMENSIONS)) return;
  const arrayDimensions = decodeArrayDimensions(reader);
  if (arrayDimensions.length < 2 || elementCount <= 0) return;
  if (countElements(arrayDimensions) !== elementCount) {
    throw new DecodingError(`product of arrayDimensions differs from elementCount ${elementCount}`);
  }
  variant.arrayDimensions = arrayDimensions;
}

/** Decoders must treat the type ids that are reserved for later versions as ByteString. */
function getUnassignedType(typeId: number): BuiltInTypeId {
  if (typeId > MAX_RESERVED_TYPE_ID) throw new DecodingError(`built-in type ${typeId} is unknown`);
  return BuiltInType.ByteString;
}

function decodeArrayDimensions(reader: BinaryReader): number[] {
  return reader.readArray(() => Math.max(reader.readInt32(), 0));
}

function countElements(arrayDimensions: readonly number[]): number {
  if (arrayDimensions.length === 0 || arrayDimensions.includes(0)) return 0;
  return arrayDimensions.reduce((product, length) => product * length);
}

export function encodeVariant(writer: BinaryWriter, variant: Variant): void {
  const { builtInType, value, arrayDimensions } = variant;
  // `Variant` does not tie `value` to `builtInType`, so the writer checks it at run time.
  const encodeScalar = SCALAR_ENCODERS[builtInType] as Encoder<ScalarValue>;
  if (!Array.isArray(value)) {
    writer.writeByte(builtInType);
    encodeScalar(writer, value);
    return;
  }
  writer.writeByte(builtInType | IS_ARRAY | (arrayDimensions ? HAS_ARRAY_DIMENSIONS : 0));
  writer.writeArray(value, encodeScalar);
  if (!arrayDimensions) return;
  if (countElements(arrayDimensions) !== value.length) {
    throw new RangeError(`arrayDimensions ${arrayDimensions} do not match length ${value.length}`);
  }
  writer.writeArray(arrayDimensions, (_, length) => writer.writeInt32(length));
}

/** Omits a Good status and `null` timestamps. */
export function encodeDataValue(writer: BinaryWriter, dataValue: DataValue): void {
  const { builtInType, statusCode, sourceTimestampMs, serverTimestampMs } = dataValue;
  writer.writeByte(
    (builtInType === BuiltInType.Null ? 0 : HAS_VALUE) |
      (statusCode === 0 ? 0 : HAS_STATUS_CODE) |
      (sourceTimestampMs === null ? 0 : HAS_SOURCE_TIMESTAMP) |
      (serverTimestampMs === null ? 0 : HAS_SERVER_TIMESTAMP),
  );
  if (builtInType !== BuiltInType.Null) encodeVariant(writer, dataValue);
  if (statusCode !== 0) writer.writeUInt32(statusCode);
  if (sourceTimestampMs !== null) writer.writeDateTime(sourceTimestampMs);
  if (serverTimestampMs !== null) writer.writeDateTime(serverTimestampMs);
}
