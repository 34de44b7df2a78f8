import { hex } from '@scure/base';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';

import {
  BuiltInType,
  type BuiltInTypeId,
  type DataValue,
  type DiagnosticInfo,
  type ExtensionObject,
  type LocalizedText,
  type QualifiedName,
  type ScalarValue,
  type Variant,
} from '@/opcua/builtInTypes';
import type { EnumValue } from '@/opcua/dataTypes/dataTypeInfo';
import { MIN_DATE_TIME_MS } from '@/opcua/encoding/dateTime';
import { getStatusName, isBadStatus } from '@/opcua/statusCodes';

import { findRepeatedTime } from './findRepeatedTime';
import { formatFloat } from './formatFloat';

export const NO_VALUE_TEXT = '—';

/** The longest text of one value that a detail view lays out. */
export const MAX_DETAIL_LENGTH = 1_500;
const MAX_SUMMARY_LENGTH = 80;
const MAX_SUMMARY_ELEMENT_COUNT = 8;

type EnumValues = readonly EnumValue[] | null;

/** Returns the offset of the device's time zone at `timeMs`, such as `+01:00`. */
export function formatUtcOffset(timeMs: number): string {
  return format(timeMs, 'xxx');
}

/** Uses the device's time zone and the form that `parseValue` accepts. */
export function formatDateTimeValue(timeMs: number): string {
  if (timeMs <= MIN_DATE_TIME_MS) return NO_VALUE_TEXT;
  const hasMilliseconds = timeMs % 1_000 !== 0;
  const pattern = hasMilliseconds ? 'yyyy-MM-dd HH:mm:ss.SSS' : 'yyyy-MM-dd HH:mm:ss';
  return lightFormat(timeMs, pattern) + (findRepeatedTime(timeMs) ? formatUtcOffset(timeMs) : '');
}

function formatBytes(bytes: Uint8Array): string {
  const hexDigits = hex.encode(bytes).toUpperCase();
  return hexDigits.replace(/..(?!$)/g, '$& ');
}

/** `String` formats the remaining types. */
const SCALAR_FORMATTERS: Partial<Record<BuiltInTypeId, (value: never) => string>> = {
  [BuiltInType.Float]: formatFloat,
  [BuiltInType.DateTime]: formatDateTimeValue,
  [BuiltInType.ByteString]: formatBytes,
  [BuiltInType.StatusCode]: getStatusName,
  [BuiltInType.QualifiedName]: (value: QualifiedName) => `${value.namespaceIndex}:${value.name}`,
  [BuiltInType.LocalizedText]: (value: LocalizedText) => value.text ?? '',
  [BuiltInType.ExtensionObject]: (value: ExtensionObject) =>
    value.body === null ? NO_VALUE_TEXT : '{…}',
  [BuiltInType.DataValue]: formatValue,
  [BuiltInType.Variant]: formatValue,
  [BuiltInType.DiagnosticInfo]: (value: DiagnosticInfo) => value.additionalInfo ?? NO_VALUE_TEXT,
};

function formatScalar(
  builtInType: BuiltInTypeId,
  value: ScalarValue,
  enumValues?: EnumValues,
): string {
  if (value === null) return NO_VALUE_TEXT;
  const enumName = enumValues?.find((enumValue) => enumValue.value === value)?.name;
  // `Variant` does not tie `value` to `builtInType`; the decoder guarantees that they match.
  return enumName || (SCALAR_FORMATTERS[builtInType] ?? String)(value as never);
}

/** Returns the complete text of a value. A structure is `{…}`: `ValueTree` shows its fields. */
export function formatValue({ builtInType, value }: Variant, enumValues?: EnumValues): string {
  if (!Array.isArray(value)) return formatScalar(builtInType, value, enumValues);
  return `[${value.map((element) => formatScalar(builtInType, element, enumValues)).join(', ')}]`;
}

/**
 * Returns a non-empty text that ends in an ellipsis after `maxLength` characters. Its cost does not
 * depend on the size of the value.
 */
export function summarizeValue(
  { builtInType, value, arrayDimensions }: Variant,
  enumValues?: EnumValues,
  maxLength = MAX_SUMMARY_LENGTH,
): string {
  if (Array.isArray(value)) {
    const elementTexts = value
      .slice(0, MAX_SUMMARY_ELEMENT_COUNT)
      .map((element) => summarizeValue({ builtInType, value: element }, enumValues));
    if (value.length > elementTexts.length) elementTexts.push('…');
    return truncateText(joinElementTexts(elementTexts, arrayDimensions), maxLength);
  }
  const head = value instanceof Uint8Array ? value.subarray(0, maxLength) : value;
  return truncateText(formatScalar(builtInType, head, enumValues), maxLength) || '""';
}

/** A value with a Bad status must be ignored, even if the server sends one (OPC 10000-4 §7.11.5). */
export function summarizeDataValue(
  dataValue: DataValue | null,
  enumValues?: EnumValues,
  maxLength?: number,
): string {
  if (dataValue === null || isBadStatus(dataValue.statusCode)) return NO_VALUE_TEXT;
  return summarizeValue(dataValue, enumValues, maxLength);
}

/** Separates the rows of a matrix with semicolons, as in `[1, 2; 3, 4]`. */
function joinElementTexts(elementTexts: string[], arrayDimensions: number[] = []): string {
  const rowLength = arrayDimensions[arrayDimensions.length - 1] ?? Infinity;
  const separatedTexts = elementTexts.map((text, index) =>
    index === 0 ? text : `${index % rowLength === 0 ? ';' : ','} ${text}`,
  );
  return `[${separatedTexts.join('')}]`;
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // The pattern removes the first half of a split surrogate pair.
  return `${text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '')}…`;
}
