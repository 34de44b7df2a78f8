import { type AlarmState, getNextAlarmState, roundThresholdsToFloat } from '@/models/alarmState';
import type { Thresholds } from '@/models/records/common';
import { summarizeValue } from '@/models/values/formatValue';
import { getNumericValue } from '@/models/values/numericTypes';
import { BuiltInType, type DataValue, type Variant } from '@/opcua/builtInTypes';
import { isBadStatus } from '@/opcua/statusCodes';

import { DEFAULT_DECIMALS } from './widgetTypes';

const EXPONENTIAL_DECIMALS = 2;

export function isFloatingPoint({ builtInType }: Pick<Variant, 'builtInType'>): boolean {
  return builtInType === BuiltInType.Float || builtInType === BuiltInType.Double;
}

/** Returns the number to draw. A Boolean is 0 or 1; a Bad, absent or non-numeric value is NaN. */
export function getPlottedValue(dataValue: DataValue | null | undefined): number {
  if (!dataValue || isBadStatus(dataValue.statusCode)) return NaN;
  if (typeof dataValue.value === 'boolean') return Number(dataValue.value);
  return getNumericValue(dataValue) ?? NaN;
}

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
