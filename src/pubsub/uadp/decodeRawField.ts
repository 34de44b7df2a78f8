import { BuiltInType, type DataValue, type ScalarValue, type Variant } from '@/opcua/builtInTypes';
import type { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { DecodingError } from '@/opcua/encoding/DecodingError';
import { decodeMatrix, decodeVariant, getScalarDecoder } from '@/opcua/encoding/variantCodec';

import { convertVariantField } from '../fieldValues';
import { type FieldLayout, SCALAR_VALUE_RANK } from '../messages';
import { UnreadableMessageError } from '../UnreadableMessageError';

const LENGTH_PREFIX_BYTE_LENGTH = 4;

/** Decodes a RawData field, which has no type byte and may be padded (OPC 10000-14 §7.2.4.5.11). */
export function decodeRawField(reader: BinaryReader, field: FieldLayout): DataValue {
  const { builtInType, valueRank } = field;
  const isScalar = valueRank === SCALAR_VALUE_RANK;
  if (field.isConcreteStructure || (!isScalar && valueRank < 1)) {
    throw new UnreadableMessageError(
      'rawDataUnsupported',
      `field ${field.name} is a structure or has the variable valueRank ${valueRank}`,
    );
  }
  if (!isScalar) return convertVariantField(decodePaddedArray(reader, field));
  if (builtInType === BuiltInType.Variant) return convertVariantField(decodeVariant(reader));
  const value = decodePaddedScalar(reader, field);
  return { builtInType, value, statusCode: 0, sourceTimestampMs: null, serverTimestampMs: null };
}

function decodePaddedScalar(reader: BinaryReader, field: FieldLayout): ScalarValue {
  const { builtInType, maxStringLength } = field;
  const startOffset = reader.offset;
  const value = getScalarDecoder(builtInType)(reader);
  const isString = builtInType === BuiltInType.String || builtInType === BuiltInType.ByteString;
  if (isString && maxStringLength > 0) {
    reader.skipBytes(startOffset + LENGTH_PREFIX_BYTE_LENGTH + maxStringLength - reader.offset);
  }
  return value;
}

function decodePaddedArray(reader: BinaryReader, field: FieldLayout): Variant {
  const decodeElement = (): ScalarValue => decodePaddedScalar(reader, field);
  const { elements, arrayDimensions } =
    field.valueRank === 1
      ? { elements: reader.readArray(decodeElement), arrayDimensions: undefined }
      : decodeRawMatrix(reader, field.arrayDimensions, decodeElement);

  const isPadded = field.arrayDimensions.length > 0 && !field.arrayDimensions.includes(0);
  if (isPadded) {
    // Zero bytes are a valid encoding of every type, so the padding is skipped by decoding it.
    const maxElementCount = multiplyLengths(field.arrayDimensions);
    reader.readElements(maxElementCount - elements.length, decodeElement);
  }
  return { builtInType: field.builtInType, value: elements, arrayDimensions };
}

/** open62541 writes the declared dimensions without the count that the standard puts before them. */
function decodeRawMatrix(
  reader: BinaryReader,
  maxDimensions: number[],
  decodeElement: () => ScalarValue,
): { elements: ScalarValue[]; arrayDimensions: number[] } {
  const startOffset = reader.offset;
  const isStandard =
    maxDimensions.length === 0 ||
    (reader.readInt32() === maxDimensions.length &&
      maxDimensions.every((maxLength) => isWithinLength(reader.readInt32(), maxLength)));
  reader.offset = startOffset;
  if (isStandard) return decodeMatrix(reader, decodeElement);

  if (!maxDimensions.every((length) => reader.readInt32() === length)) {
    throw new DecodingError(`matrix at offset ${startOffset} does not fit ${maxDimensions}`);
  }
  const elements = reader.readElements(multiplyLengths(maxDimensions), decodeElement);
  return { elements, arrayDimensions: maxDimensions };
}

function isWithinLength(length: number, maxLength: number): boolean {
  return maxLength === 0 || (length > 0 && length <= maxLength);
}

function multiplyLengths(lengths: number[]): number {
  return lengths.reduce((product, length) => product * length);
}
