import { formatRange } from '@/models/nodes/variableDetails';
import {
  formatValue,
  MAX_DETAIL_LENGTH,
  NO_VALUE_TEXT,
  summarizeDataValue,
} from '@/models/values/formatValue';
import { getNumericValue } from '@/models/values/numericTypes';
import { parseInteger } from '@/models/values/parseNumber';
import { acceptInput, type ParseResult, rejectInput } from '@/models/values/parseResult';
import { formatInputValue, parseValue } from '@/models/values/parseValue';
import {
  BuiltInType,
  type BuiltInTypeId,
  type DataValue,
  type Variant,
} from '@/opcua/builtInTypes';

import type { ResolvedTagLink } from './tagReading';
import type { WriteRequest } from './writeOutcome';
import type { WriteTarget } from './writeTarget';

const PREFILLED_TYPES: readonly BuiltInTypeId[] = [
  BuiltInType.String,
  BuiltInType.LocalizedText,
  BuiltInType.DateTime,
  BuiltInType.ByteString,
];

export interface WriteInput {
  valueText: string;
  /** Used only for an array. */
  indexText: string;
  /** Unedited input cannot be confirmed, so the tap that opens the sheet can never also write. */
  isEdited: boolean;
}

interface WriteEvaluation {
  /** What the confirm button would write, or `null` while the input is incomplete or invalid. */
  change: Pick<WriteRequest, 'value' | 'elementIndex'> | null;
  confirmLabel: string;
  /** The value or array element that the write would replace. */
  currentValue: DataValue | null;
  valueError?: string;
  indexError?: string;
  rangeWarning: string | null;
}

/** Text-like values are usually edited, so their input starts with the current value. */
function getInitialText({ isArray }: WriteTarget, dataValue: DataValue | null): string {
  if (isArray || dataValue === null || !PREFILLED_TYPES.includes(dataValue.builtInType)) return '';
  const summary = summarizeDataValue(dataValue, null, MAX_DETAIL_LENGTH);
  const isComplete = summary !== NO_VALUE_TEXT && summary.length <= MAX_DETAIL_LENGTH;
  return isComplete ? formatValue(dataValue) : '';
}

export function getInitialInput(target: WriteTarget, dataValue: DataValue | null): WriteInput {
  return { valueText: getInitialText(target, dataValue), indexText: '', isEdited: false };
}

/** Parses a zero-based index into the array `dataValue`. */
function parseElementIndex(text: string, dataValue: DataValue | null): ParseResult<number> {
  if (!Array.isArray(dataValue?.value) || dataValue.value.length === 0) {
    return rejectInput('No elements of this array have been read');
  }
  const result = parseInteger(text, { min: 0n, max: BigInt(dataValue.value.length - 1) });
  return result.isValid ? acceptInput(Number(result.value)) : result;
}

/** Narrows an array to its element at `elementIndex`, and returns any other value as it is. */
function selectElement(
  dataValue: DataValue | null,
  elementIndex: number | undefined,
): DataValue | null {
  if (elementIndex === undefined || !Array.isArray(dataValue?.value)) return dataValue;
  return { ...dataValue, value: dataValue.value[elementIndex] ?? null };
}

/** Formats a value of the tag with its unit, such as `1300 rpm`. */
export function formatWriteValue({ details }: ResolvedTagLink, value: Variant): string {
  const text = formatInputValue(value, details.dataType.enumValues);
  return details.unit === null ? text : `${text} ${details.unit}`;
}

/** EURange only describes normal operation, so a value outside it gets a warning and is allowed. */
function getRangeWarning({ link }: WriteTarget, value: Variant): string | null {
  const { range } = link.details;
  const numericValue = getNumericValue(value);
  if (range === null || numericValue === null || range.low >= range.high) return null;
  // The Float 4.8 is 4.80000019, which must not count as above a limit of 4.8.
  const roundLimit = value.builtInType === BuiltInType.Float ? Math.fround : Number;
  const isInRange = numericValue >= roundLimit(range.low) && numericValue <= roundLimit(range.high);
  return isInRange ? null : `Outside the normal range of ${formatRange(range)}`;
}

/** A field that is still empty is incomplete, not wrong. */
function getFieldError(text: string, result: ParseResult<unknown>): string | undefined {
  return result.isValid || text === '' ? undefined : result.message;
}

/** Derives everything that the write form shows from its input and the tag's latest value. */
export function evaluateWriteInput(
  { valueText, indexText, isEdited }: WriteInput,
  target: WriteTarget,
  dataValue: DataValue | null,
  groupingSeparator: string,
): WriteEvaluation {
  const parsedValue = parseValue(valueText, target.valueType, groupingSeparator);
  const parsedIndex = target.isArray
    ? parseElementIndex(indexText, dataValue)
    : acceptInput(undefined);
  const elementIndex = parsedIndex.isValid ? parsedIndex.value : undefined;
  const change =
    isEdited && parsedValue.isValid && parsedIndex.isValid
      ? { value: parsedValue.value, elementIndex }
      : null;
  const elementSuffix = elementIndex === undefined ? '' : ` to [${elementIndex}]`;
  return {
    change,
    confirmLabel: change
      ? `Write ${formatWriteValue(target.link, change.value)}${elementSuffix}`
      : 'Confirm write',
    currentValue: selectElement(dataValue, elementIndex),
    valueError: getFieldError(valueText, parsedValue),
    indexError: getFieldError(indexText, parsedIndex),
    rangeWarning: change && getRangeWarning(target, change.value),
  };
}
