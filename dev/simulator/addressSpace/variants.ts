import { DataType, Variant, VariantArrayType } from 'node-opcua';

import type { TagValue } from '../model/tags';

function toElement(dataType: DataType, value: unknown): unknown {
  if (typeof value === 'bigint') {
    // node-opcua represents a 64-bit integer as its unsigned high and low words.
    return [Number(BigInt.asUintN(32, value >> 32n)), Number(BigInt.asUintN(32, value))];
  }
  if (value instanceof Uint8Array) return Buffer.from(value);
  return dataType === DataType.DateTime ? new Date(value as number) : value;
}

/** Converts `value` from the app's representation. node-opcua's own objects pass unchanged. */
export function toVariant(dataType: DataType, value: unknown): Variant {
  if (value === null) return new Variant({ dataType: DataType.Null });
  if (Array.isArray(value)) {
    const elements = value.map((element) => toElement(dataType, element));
    return new Variant({ dataType, arrayType: VariantArrayType.Array, value: elements });
  }
  const element = toElement(dataType, value);
  return new Variant({ dataType, arrayType: VariantArrayType.Scalar, value: element });
}

function fromElement(dataType: DataType, value: unknown): unknown {
  if (value === null) return null;
  if (dataType === DataType.Int64 || dataType === DataType.UInt64) {
    const [highWord, lowWord] = value as [number, number];
    const bits = (BigInt(highWord) << 32n) + BigInt(lowWord);
    return dataType === DataType.Int64 ? BigInt.asIntN(64, bits) : bits;
  }
  if (value instanceof Date) return value.getTime();
  if (value instanceof Uint8Array) return new Uint8Array(value);
  return typeof value === 'object' ? String(value) : value;
}

export function fromVariant({ dataType, arrayType, value }: Variant): TagValue {
  if (arrayType === VariantArrayType.Scalar || value === null) {
    return fromElement(dataType, value) as TagValue;
  }
  return Array.from(value, (element) => fromElement(dataType, element)) as TagValue;
}
