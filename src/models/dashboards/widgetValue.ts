import { type AlarmState, getNextAlarmState, roundThresholdsToFloat } from '@/models/alarmState';
import type { Thresholds } from '@/models/records/common';
import { summarizeValue } from '@/models/values/formatValue';
import { getNumericValue, getPlottedValue, isFloatingPoint } from '@/models/values/numericTypes';
import { BuiltInType, type DataValue, type Variant } from '@/opcua/builtInTypes';

import { DEFAULT_DECIMALS } from './widgetTypes';

const EXPONENTIAL_DECIMALS = 2;

/** Like `getPlottedValue`, but a 64-bit integer stays exact. */
export function getAlarmValue(dataValue: DataValue): number | bigint {
  const number = getPlottedValue(dataValue);
  return typeof dataValue.value === 'bigint' && !Number.isNaN(number) ? dataValue.value : number;
}

export function evaluateAlarm(
  currentState: AlarmState,
  dataValue: DataValue,
  thresholds: Thresholds,
): AlarmState {
  const isFloat = dataValue.builtInType === BuiltInType.Float;
  return getNextAlarmState(
    currentState,
    getAlarmValue(dataValue),
    isFloat ? roundThresholdsToFloat(thresholds) : thresholds,
  );
}

/** A number longer than `maxLength` gets an exponent, because a truncated one would be misread. */
export function formatWidgetValue(
  variant: Variant,
  decimals: number,
  maxLength = Infinity,
): string {
  if (typeof variant.value === 'boolean') return variant.value ? 'Yes' : 'No';
  const number = getNumericValue(variant);
  if (number === null) return summarizeValue(variant);
  const text = isFloatingPoint(variant) ? number.toFixed(decimals) : String(variant.value);
  if (text.length > maxLength) return number.toExponential(EXPONENTIAL_DECIMALS);
  return Number(text) === 0 ? text.replace('-', '') : text;
}

/** A value below 10 gets one more decimal, so that it shows three digits. */
export function suggestDecimals(value: number): number {
  return Math.abs(value) < 10 ? DEFAULT_DECIMALS + 1 : DEFAULT_DECIMALS;
}
