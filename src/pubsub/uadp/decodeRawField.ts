import {
  BuiltInType,
  type BuiltInTypeId,
  type DataValue,
  SCALAR_VALUE_RANK,
  type ScalarValue,
  type Variant,
} from '@/opcua/builtInTypes';
import type { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { DecodingError } from '@/opcua/encoding/DecodingError';
import { decodeVariant, getScalarDecoder } from '@/opcua/encoding/variantCodec';

import { convertVariantField } from '../fieldValues';
import { type FieldLayout } from '../messages';
import { UnreadableMessageError } from '../UnreadableMessageError';

/** open62541 omits the count that the standard puts before the dimensions of a matrix. */
export type MatrixFormat = 'standard' | 'open62541';

const LENGTH_PREFIX_BYTE_LENGTH = 4;

const FIXED_BYTE_LENGTHS: Partial<Record<BuiltInTypeId, number>> = {
  [BuiltInType.Boolean]: 1,
  [BuiltInType.SByte]: 1,
  [BuiltInType.Byte]: 1,
  [BuiltInType.Int16]: 2,
  [BuiltInType.UInt16]: 2,
  [BuiltInType.Int32]: 4,
  [BuiltInType.UInt32]: 4,
  [BuiltInType.Int64]: 8,
  [BuiltInType.UInt64]: 8,
  [BuiltInType.Float]: 4,
  [BuiltInType.Double]: 8,
  [BuiltInType.DateTime]: 8,
  [BuiltInType.Guid]: 16,
  [BuiltInType.StatusCode]: 4,
};

/** Decodes a RawData field, which has no type byte and may be padded (OPC 10000-14 §7.2.4.5.11). */
export function decodeRawField(
  reader: BinaryReader,
  field: FieldLayout,
  matrixFormat: MatrixFormat,
): DataValue {
  const { builtInType, valueRank } = field;
  if (field.isConcreteStructure || (valueRank !== SCALAR_VALUE_RANK && valueRank < 1)) {
    throw new UnreadableMessageError(
      'rawDataUnsupported',
      `field ${field.name} is a structure or has the variable valueRank ${valueRank}`,
    );
  }
  if (valueRank === 1) return convertVariantField(decodePaddedArray(reader, field));
  if (valueRank > 1) return convertVariantField(decodePaddedMatrix(reader, field, matrixFormat));
  if (builtInType === BuiltInType.Variant) return convertVariantField(decodeVariant(reader));
  const value = decodePaddedScalar(reader, field);
  return { builtInType, value, statusCode: 0, sourceTimestampMs: null, serverTimestampMs: null };
}

function decodePaddedScalar(reader: BinaryReader, field: FieldLayout): ScalarValue {
  const startOffset = reader.offset;
  const value = getScalarDecoder(field.builtInType)(reader);
  if (isPaddedString(field)) {
    reader.skipBytes(startOffset + getElementByteLength(field) - reader.offset);
  }
  return value;
}

function decodePaddedArray(reader: BinaryReader, field: FieldLayout): Variant {
  const value = reader.readArray(() => decodePaddedScalar(reader, field));
  reader.skipBytes(getPaddingByteLength(field, value.length));
  return { builtInType: field.builtInType, value };
}

/** Strict, because only a `DecodingError` tells the caller that `matrixFormat` is the wrong one. */
function decodePaddedMatrix(
  reader: BinaryReader,
  field: FieldLayout,
  matrixFormat: MatrixFormat,
): Variant {
  const { name, builtInType, valueRank } = field;
  const dimensionCount = matrixFormat === 'standard' ? reader.readInt32() : valueRank;
  const arrayDimensions = reader.readElements(dimensionCount, () => reader.readUInt32());
  const exceedsLayout = arrayDimensions.some(
    (length, index) => length > (field.arrayDimensions[index] || Infinity),
  );
  if (exceedsLayout || (dimensionCount > 0 && dimensionCount !== valueRank)) {
    throw new DecodingError(`dimensions ${arrayDimensions} do not fit the layout of field ${name}`);
  }
  const elementCount = multiplyLengths(arrayDimensions);
  const value = reader.readElements(elementCount, () => decodePaddedScalar(reader, field));
  if (reader.readBytes(getPaddingByteLength(field, elementCount)).some((byte) => byte !== 0)) {
    throw new DecodingError(`padding of field ${name} is not zero`);
  }
  return elementCount > 0 ? { builtInType, value, arrayDimensions } : { builtInType, value };
}

function isPaddedString({ builtInType, maxStringLength }: FieldLayout): boolean {
  const isString = builtInType === BuiltInType.String || builtInType === BuiltInType.ByteString;
  return isString && maxStringLength > 0;
}

/** Returns 0 when the length varies. */
function getElementByteLength(field: FieldLayout): number {
  return isPaddedString(field)
    ? LENGTH_PREFIX_BYTE_LENGTH + field.maxStringLength
    : (FIXED_BYTE_LENGTHS[field.builtInType] ?? 0);
}

function getPaddingByteLength(field: FieldLayout, elementCount: number): number {
  const missingCount = Math.max(multiplyLengths(field.arrayDimensions) - elementCount, 0);
  return missingCount * getElementByteLength(field);
}

function multiplyLengths(lengths: number[]): number {
  return lengths.length === 0 ? 0 : lengths.reduce((product, length) => product * length);
}
