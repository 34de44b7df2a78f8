import {
  BUILT_IN_TYPE_NAMES,
  BuiltInType,
  type BuiltInTypeId,
  type DataValue,
  type StatusCode,
  type Variant,
} from '@/opcua/builtInTypes';
import { isBadStatus } from '@/opcua/statusCodes';

export function createStatusValue(statusCode: StatusCode): DataValue {
  return {
    builtInType: BuiltInType.Null,
    value: null,
    statusCode,
    sourceTimestampMs: null,
    serverTimestampMs: null,
  };
}

/**
 * A Variant field holds a StatusCode instead of a Bad value, and a DataValue instead of an
 * Uncertain one (OPC 10000-14 §6.2.4.2).
 */
export function convertVariantField({ builtInType, value, arrayDimensions }: Variant): DataValue {
  if (builtInType === BuiltInType.StatusCode && typeof value === 'number' && isBadStatus(value)) {
    return createStatusValue(value);
  }
  if (builtInType === BuiltInType.DataValue && value !== null && !Array.isArray(value)) {
    return value as DataValue;
  }
  const dataValue: DataValue = {
    builtInType,
    value,
    statusCode: 0,
    sourceTimestampMs: null,
    serverTimestampMs: null,
  };
  if (arrayDimensions) dataValue.arrayDimensions = arrayDimensions;
  return dataValue;
}

/** Accepts a type id or a type name. */
export function findBuiltInType(idOrName: unknown): BuiltInTypeId | null {
  const name =
    typeof idOrName === 'number'
      ? BUILT_IN_TYPE_NAMES[idOrName]
      : BUILT_IN_TYPE_NAMES.find((typeName) => typeName === idOrName);
  return name === undefined ? null : BuiltInType[name];
}
