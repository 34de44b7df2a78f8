import { scaleLinear } from 'd3-scale';

import { clamp } from '@/lib/clamp';
import type { VariableDetails } from '@/models/nodes/variableDetails';
import type { Thresholds } from '@/models/records/common';

export interface Scale {
  min: number;
  max: number;
}

const DEFAULT_SCALE: Scale = { min: 0, max: 100 };
const SUGGESTED_MARGIN_RATIO = 1.15;
const SUGGESTED_TICK_COUNT = 4;
const MAX_LIMIT_LENGTH = 6;
const LIMIT_PRECISIONS = [6, 5, 4, 3];

/** Completes the limits of a gauge or bar. An empty or inverted range becomes the default. */
export function getScale({
  min = DEFAULT_SCALE.min,
  max = DEFAULT_SCALE.max,
}: Partial<Scale>): Scale {
  return min < max ? { min, max } : DEFAULT_SCALE;
}

/** Completes the limits of a sparkline with the extremes of `values`, without inverting them. */
export function getTrendScale(values: readonly number[], { min, max }: Partial<Scale>): Scale {
  const finiteValues = [...values, min ?? NaN, max ?? NaN].filter(Number.isFinite);
  return { min: min ?? Math.min(...finiteValues), max: max ?? Math.max(...finiteValues) };
}

/** Returns the position of `value` from 0 to 1. Halving keeps the widest ranges finite. */
function getFraction(value: number, { min, max }: Scale): number {
  return clamp((value / 2 - min / 2) / (max / 2 - min / 2), 0, 1);
}

/** Returns the filled part, from `min` to `value`, or from zero when the scale has both signs. */
export function getFillFractions(value: number, scale: Scale): [start: number, end: number] {
  const originFraction = scale.max > 0 ? getFraction(0, scale) : 0;
  const valueFraction = Number.isNaN(value) ? originFraction : getFraction(value, scale);
  return [Math.min(originFraction, valueFraction), Math.max(originFraction, valueFraction)];
}

export function listThresholds({ lowAlarm, highAlarm }: Thresholds): number[] {
  return [lowAlarm, highAlarm].filter((threshold) => threshold !== undefined);
}

/** Returns the positions of the thresholds that are on the scale. */
export function getMarkFractions(thresholds: Thresholds, scale: Scale): number[] {
  return listThresholds(thresholds)
    .filter((threshold) => threshold >= scale.min && threshold <= scale.max)
    .map((threshold) => getFraction(threshold, scale));
}

/** Returns a range with round limits that holds zero, `value` and the thresholds. */
export function suggestScale(value: number, thresholds: Thresholds): Scale {
  const extremes = [0, value, ...listThresholds(thresholds)]
    .map((extreme) => extreme * SUGGESTED_MARGIN_RATIO)
    .filter(Number.isFinite);
  const [min, max] = scaleLinear()
    .domain([Math.min(...extremes), Math.max(...extremes)])
    .nice(SUGGESTED_TICK_COUNT)
    .domain();
  return getScale({ min, max });
}

/** Formats a limit of a scale in a few characters. */
export function formatLimit(limit: number): string {
  const decimalTexts = LIMIT_PRECISIONS.map((precision) =>
    String(Number(limit.toPrecision(precision))),
  );
  const fittingText = decimalTexts.find((text) => text.length <= MAX_LIMIT_LENGTH);
  return fittingText ?? limit.toExponential(1).replace(/\.0|\+/g, '');
}

/** Formats the values that raise no alarm, such as `≤ 80`. Empty without thresholds. */
export function formatNormalRange({ lowAlarm, highAlarm }: Thresholds): string {
  if (lowAlarm === undefined) return highAlarm === undefined ? '' : `≤ ${highAlarm}`;
  if (highAlarm === undefined) return `≥ ${lowAlarm}`;
  return `${lowAlarm} to ${highAlarm}`;
}

/** Returns the unit and scale that a server states. Many report an unset EURange as 0 to 0. */
export function getVariableSettings(
  details: Pick<VariableDetails, 'unit' | 'range'> | undefined,
): Partial<Scale> & { unit?: string } {
  const { unit, range } = details ?? {};
  const hasRange = range && range.low < range.high && Number.isFinite(range.high - range.low);
  return { ...(unit && { unit }), ...(hasRange && { min: range.low, max: range.high }) };
}
