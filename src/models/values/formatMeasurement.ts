import { clamp } from '@/lib/clamp';
import type { DataValue } from '@/opcua/builtInTypes';
import type { EnumValue } from '@/opcua/dataTypes/dataTypeInfo';

import { summarizeDataValue } from './formatValue';
import { isFloatingPoint } from './numericTypes';

/** A longer number is usually a counter, and needs the width for its integer digits. */
const PADDED_NUMBER_PATTERN = /^-?\d{1,4}(\.\d+)?$/;
const MAX_PADDED_DECIMAL_COUNT = 3;
const MAX_INSPECTED_VALUE_COUNT = 100;

/** Appends zeros and never rounds. Returns any other text than a plain decimal unchanged. */
export function padDecimals(text: string, minDecimalCount: number): string {
  if (!PADDED_NUMBER_PATTERN.test(text)) return text;
  const [integerDigits, decimalDigits = ''] = text.split('.');
  return `${integerDigits}.${decimalDigits.padEnd(minDecimalCount, '0')}`;
}

/** Pads a Float or Double, so that it does not jump sideways when it passes a whole number. */
export function formatMeasurement(
  dataValue: DataValue | null,
  enumValues?: readonly EnumValue[] | null,
  minDecimalCount = 1,
): string {
  const text = summarizeDataValue(dataValue, enumValues);
  return dataValue && isFloatingPoint(dataValue) ? padDecimals(text, minDecimalCount) : text;
}

/** Returns the `minDecimalCount` that aligns the decimal points of a column of `dataValues`. */
export function getColumnDecimalCount(dataValues: readonly DataValue[]): number {
  const decimalCounts = dataValues
    .slice(-MAX_INSPECTED_VALUE_COUNT)
    .map((dataValue) => summarizeDataValue(dataValue).split('.')[1]?.length ?? 0);
  return clamp(Math.max(...decimalCounts), 1, MAX_PADDED_DECIMAL_COUNT);
}
