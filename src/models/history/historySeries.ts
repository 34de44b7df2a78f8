import { clamp } from '@/lib/clamp';
import { getPlottedValue } from '@/models/values/numericTypes';
import type { DataValue } from '@/opcua/builtInTypes';

import { getUnreadRange } from './describeHistory';
import type { TimeRange } from './historyRange';
import { getSampleTimeMs, type HistoryResult } from './historyResult';

/** A larger value, such as a marker for "no data", would overflow the arithmetic of the axis. */
const MAX_PLOTTED_MAGNITUDE = 1e300;
const MAX_MEAN_DECIMAL_COUNT = 100;

export interface ChartPoint {
  timeMs: number;
  /** NaN is a gap. */
  value: number;
  dataValue: DataValue;
}

export interface HistorySeries {
  /** Oldest first. */
  points: ChartPoint[];
  kind: 'analog' | 'boolean' | 'enumeration';
  /** The part of the requested range that has been read. */
  range: TimeRange;
  minPoint: ChartPoint;
  maxPoint: ChartPoint;
  /** The arithmetic mean of the points that are not gaps. */
  mean: number;
}

function getChartValue(dataValue: DataValue): number {
  const value = getPlottedValue(dataValue);
  return Math.abs(value) <= MAX_PLOTTED_MAGNITUDE ? value : NaN;
}

function getSeriesKind({ details }: HistoryResult, sample: DataValue): HistorySeries['kind'] {
  if (typeof sample.value === 'boolean') return 'boolean';
  return details.dataType.enumValues ? 'enumeration' : 'analog';
}

/** Returns `null` when no value can be plotted, as for text. */
export function createHistorySeries(result: HistoryResult): HistorySeries | null {
  const points: ChartPoint[] = [];
  for (const dataValue of result.values) {
    const timeMs = getSampleTimeMs(dataValue);
    if (timeMs !== null) points.push({ timeMs, value: getChartValue(dataValue), dataValue });
  }
  const plottedPoints = points.filter(({ value }) => !Number.isNaN(value));
  if (!plottedPoints[0]) return null;
  const { startTimeMs, endTimeMs } = result.range;
  return {
    points,
    kind: getSeriesKind(result, plottedPoints[0].dataValue),
    range: { startTimeMs, endTimeMs: getUnreadRange(result)?.startTimeMs ?? endTimeMs },
    minPoint: plottedPoints.reduce((min, point) => (point.value < min.value ? point : min)),
    maxPoint: plottedPoints.reduce((max, point) => (point.value > max.value ? point : max)),
    mean: plottedPoints.reduce((sum, { value }) => sum + value, 0) / plottedPoints.length,
  };
}

/** Rounds the mean to three digits of the span of the values. Returns `null` for a constant. */
export function formatMean({ mean, minPoint, maxPoint }: HistorySeries): string | null {
  const span = maxPoint.value - minPoint.value;
  if (span === 0) return null;
  const decimalCount = clamp(2 - Math.floor(Math.log10(span)), 0, MAX_MEAN_DECIMAL_COUNT);
  return String(Number(mean.toFixed(decimalCount)));
}

/** Finds the point that is closest to `timeMs` by binary search. */
export function findNearestIndex(points: readonly ChartPoint[], timeMs: number): number {
  const getTimeMs = (index: number): number => (points[index] as ChartPoint).timeMs;
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const index = Math.floor((lowIndex + highIndex) / 2);
    if (timeMs > (getTimeMs(index) + getTimeMs(index + 1)) / 2) lowIndex = index + 1;
    else highIndex = index;
  }
  return lowIndex;
}
