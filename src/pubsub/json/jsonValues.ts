import {
  BuiltInType,
  type BuiltInTypeId,
  type DataValue,
  type ScalarValue,
  type Variant,
} from '@/opcua/builtInTypes';
import { DecodingError } from '@/opcua/encoding/DecodingError';
import { isBadStatus } from '@/opcua/statusCodes';

import { convertVariantField, createStatusValue, findBuiltInType } from '../fieldValues';
import {
  decodeDateTime,
  decodeInteger,
  decodeOptional,
  decodeStatusCode,
  JSON_SCALAR_DECODERS,
  NON_FINITE_NUMBERS,
  NULL_VALUES,
} from './jsonScalars';
import { isJsonObject, type JsonObject } from './parseJsonPayload';

/** The members of a Variant or DataValue in 1.04 and 1.05, with the spellings of real publishers. */
const ENVELOPE_KEYS = new Set([
  'UaType',
  'Value',
  'Type',
  'Body',
  'Array',
  'Dimensions',
  'Dimension',
  'Status',
  'StatusCode',
  'SourceTimestamp',
  'SourcePicoseconds',
  'ServerTimestamp',
  'ServerPicoseconds',
]);
const LOCALIZED_TEXT_KEYS = new Set(['Locale', 'Text']);
const STATUS_CODE_KEYS = new Set(['Code', 'Symbol']);

function hasOnlyKeys(object: JsonObject, allowedKeys: Set<string>): boolean {
  for (const key in object) if (!allowedKeys.has(key)) return false;
  return true;
}

/** Whether `object` is a Variant or a DataValue. */
function isEnvelope(object: JsonObject): boolean {
  const hasForeignType = object.Type !== undefined && findBuiltInType(object.Type) === null;
  return !hasForeignType && hasOnlyKeys(object, ENVELOPE_KEYS);
}

/** Without an envelope, a Bad StatusCode replaces a value of any type. */
function isBadStatusObject(object: JsonObject): boolean {
  const { Code } = object;
  const isBadCode = typeof Code === 'number' && Code > 0 && isBadStatus(Code);
  return isBadCode && hasOnlyKeys(object, STATUS_CODE_KEYS);
}

/** Whether `json` is an object that encodes none of the built-in types. */
export function isPlainStructure(json: unknown): json is JsonObject {
  if (!isJsonObject(json) || 'UaType' in json || 'Body' in json || 'UaBody' in json) return false;
  return inferType(json) === BuiltInType.ExtensionObject;
}

/**
 * Decodes a bare value, a Variant or a DataValue (OPC 10000-6 §5.4.2.17 and §5.4.2.18).
 * `declaredType` applies when `json` names no type. Without either, the type is inferred.
 */
export function decodeJsonValue(json: unknown, declaredType: BuiltInTypeId | null): DataValue {
  if (isJsonObject(json)) {
    // `{}` is both a Good StatusCode and an empty Variant.
    const isStatusCode =
      declaredType === BuiltInType.StatusCode && hasOnlyKeys(json, STATUS_CODE_KEYS);
    if (!isStatusCode && isEnvelope(json)) return decodeEnvelope(json, declaredType);
    if (isBadStatusObject(json)) return createStatusValue(decodeStatusCode(json));
  }
  return convertVariantField(decodeVariant(json, declaredType));
}

function decodeEnvelope(envelope: JsonObject, declaredType: BuiltInTypeId | null): DataValue {
  const typeIdOrName = envelope.UaType ?? envelope.Type;
  const body = envelope.Value ?? envelope.Body ?? envelope.Array ?? null;
  const dimensions = envelope.Dimensions ?? envelope.Dimension;
  const statusCode = decodeOptional(envelope.Status ?? envelope.StatusCode, decodeStatusCode) ?? 0;
  const hasVariant = typeIdOrName !== undefined || 'Value' in envelope;

  let dataValue: DataValue;
  if (body === null && (!hasVariant || isBadStatus(statusCode))) {
    dataValue = createStatusValue(statusCode);
  } else if (typeIdOrName === undefined && dimensions === undefined) {
    // A 1.04 DataValue nests its Variant.
    dataValue = decodeJsonValue(body, declaredType);
  } else {
    const type = findBuiltInType(typeIdOrName) ?? declaredType;
    dataValue = convertVariantField(decodeVariant(body, type, dimensions));
  }
  dataValue.statusCode ||= statusCode;
  dataValue.sourceTimestampMs ??= decodeOptional(envelope.SourceTimestamp, decodeDateTime);
  dataValue.serverTimestampMs ??= decodeOptional(envelope.ServerTimestamp, decodeDateTime);
  return dataValue;
}

function decodeVariant(json: unknown, type: BuiltInTypeId | null, dimensions?: unknown): Variant {
  if (!Array.isArray(json)) {
    // Metadata declares a field of an abstract type as Variant or Null.
    const builtInType = !type || type === BuiltInType.Variant ? inferType(json) : type;
    if (json === null && !(builtInType in NULL_VALUES)) {
      return { builtInType: BuiltInType.Null, value: null };
    }
    return { builtInType, value: decodeScalar(json, builtInType) };
  }
  const { elements, arrayDimensions } = Array.isArray(dimensions)
    ? { elements: json, arrayDimensions: dimensions.map(decodeInteger) }
    : flattenMatrix(json);
  const builtInType = type || inferElementType(elements);
  const value = elements.map((element) => decodeScalar(element, builtInType));
  if (arrayDimensions.length < 2 || value.length === 0) return { builtInType, value };
  const elementCount = arrayDimensions.reduce(
    (product, length) => product * Math.max(length, 0),
    1,
  );
  if (elementCount !== value.length) {
    throw new DecodingError(`Dimensions describe ${elementCount} of ${value.length} elements`);
  }
  return { builtInType, value, arrayDimensions };
}

function decodeScalar(json: unknown, builtInType: BuiltInTypeId): ScalarValue {
  if (json === null) return NULL_VALUES[builtInType] ?? null;
  const decode = JSON_SCALAR_DECODERS[builtInType];
  // The remaining types, Variant and DataValue, contain another value.
  return decode ? decode(json) : decodeJsonValue(json, null);
}

/** Flattens nested arrays for as long as all rows have one length. */
function flattenMatrix(rows: unknown[]): { elements: unknown[]; arrayDimensions: number[] } {
  const [firstRow] = rows;
  const isMatrix =
    Array.isArray(firstRow) &&
    rows.every((row) => Array.isArray(row) && row.length === firstRow.length);
  if (!isMatrix) return { elements: rows, arrayDimensions: [rows.length] };
  const { elements, arrayDimensions } = flattenMatrix(rows.flat());
  return { elements, arrayDimensions: [rows.length, firstRow.length, ...arrayDimensions.slice(1)] };
}

function inferElementType(elements: unknown[]): BuiltInTypeId {
  const [type, otherType] = new Set(elements.filter((element) => element !== null).map(inferType));
  return type === undefined || otherType !== undefined ? BuiltInType.Variant : type;
}

function inferType(json: unknown): BuiltInTypeId {
  switch (typeof json) {
    case 'number':
      return BuiltInType.Double;
    case 'boolean':
      return BuiltInType.Boolean;
    case 'bigint':
      return json < 0 ? BuiltInType.Int64 : BuiltInType.UInt64;
    case 'string':
      return NON_FINITE_NUMBERS.includes(json) ? BuiltInType.Double : BuiltInType.String;
  }
  if (json === null) return BuiltInType.Null;
  if (!isJsonObject(json) || isEnvelope(json) || isBadStatusObject(json)) {
    return BuiltInType.Variant;
  }
  const isLocalizedText = hasOnlyKeys(json, LOCALIZED_TEXT_KEYS);
  return isLocalizedText ? BuiltInType.LocalizedText : BuiltInType.ExtensionObject;
}
