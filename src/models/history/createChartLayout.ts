import { type ScaleLinear, scaleLinear, scaleTime } from 'd3-scale';
import { curveLinear, curveStepAfter, line } from 'd3-shape';
import { format } from 'date-fns/format';

import { downsamplePoints } from './downsamplePoints';
import type { ChartPoint, HistorySeries } from './historySeries';

/** Of the 12 pt monospace font of the axes. */
const CHARACTER_WIDTH = 7.2;
const LABEL_MARGIN = 8;
/** Leaves room for the cursor's dot and for half of the top label. */
const PLOT_MARGIN = 8;
const TIME_AXIS_HEIGHT = 26;
const TIME_TICK_SPACING = 70;
const VALUE_TICK_SPACING = 45;
const MAX_DECIMAL_LABEL_LENGTH = 7;
const MIN_AXIS_MAGNITUDE = 1e-100;
const MIN_RELATIVE_SPAN = 1e-13;
const BOOLEAN_LABELS = ['false', 'true'];

type Scale = ScaleLinear<number, number>;

interface AxisTick {
  /** The coordinate along the axis. */
  position: number;
  label: string;
}

export interface ChartLayout {
  width: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  scaleX: Scale;
  scaleY: Scale;
  timeTicks: AxisTick[];
  valueTicks: AxisTick[];
  /** SVG path data. */
  path: string;
}

function formatValueTick(value: number): string {
  const decimal = String(value);
  const exponential = value.toExponential().replace('+', '');
  return decimal.length > Math.max(MAX_DECIMAL_LABEL_LENGTH, exponential.length)
    ? exponential
    : decimal;
}

function formatTimeTick(date: Date): string {
  if (date.getMilliseconds() !== 0) return format(date, ':ss.SSS');
  if (date.getSeconds() !== 0) return format(date, 'HH:mm:ss');
  return format(date, date.getHours() === 0 && date.getMinutes() === 0 ? 'd MMM' : 'HH:mm');
}

function getMaxLabelWidth(ticks: readonly AxisTick[]): number {
  return Math.max(0, ...ticks.map(({ label }) => label.length)) * CHARACTER_WIDTH;
}

/** Centres a constant, and values that differ too little for a Double to hold ticks between them. */
function getValueDomain(min: number, max: number): [number, number] {
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  if (magnitude < MIN_AXIS_MAGNITUDE) return [-1, 1];
  if (max - min > magnitude * MIN_RELATIVE_SPAN) return [min, max];
  return [min - magnitude / 10, max + magnitude / 10];
}

function createValueAxis(
  { kind, minPoint, maxPoint }: HistorySeries,
  bottom: number,
): Pick<ChartLayout, 'scaleY' | 'valueTicks'> {
  const scaleY = scaleLinear([0, 1], [bottom, PLOT_MARGIN]);
  if (kind === 'boolean') {
    const valueTicks = BOOLEAN_LABELS.map((label, value) => ({ position: scaleY(value), label }));
    return { scaleY, valueTicks };
  }
  const tickCount = Math.round(bottom / VALUE_TICK_SPACING);
  scaleY.domain(getValueDomain(minPoint.value, maxPoint.value)).nice(tickCount);
  const valueTicks = scaleY
    .ticks(tickCount)
    .filter((value) => kind === 'analog' || Number.isInteger(value))
    .map((value) => ({ position: scaleY(value), label: formatValueTick(value) }));
  return { scaleY, valueTicks };
}

/** Omits the labels that would overlap or leave the chart. */
function createTimeTicks(scaleX: Scale, plotWidth: number, chartWidth: number): AxisTick[] {
  const ticks = scaleTime()
    .domain(scaleX.domain())
    .ticks(Math.max(2, plotWidth / TIME_TICK_SPACING))
    .map((date) => ({ position: scaleX(date), label: formatTimeTick(date) }));
  const labelWidth = getMaxLabelWidth(ticks);
  const visibleTicks: AxisTick[] = [];
  for (const tick of ticks) {
    const distance = tick.position - (visibleTicks.at(-1)?.position ?? -Infinity);
    const isInside = tick.position + labelWidth / 2 <= chartWidth;
    if (isInside && distance >= labelWidth + LABEL_MARGIN) visibleTicks.push(tick);
  }
  return visibleTicks;
}

export function createChartLayout(
  series: HistorySeries,
  width: number,
  height: number,
): ChartLayout {
  const { startTimeMs, endTimeMs } = series.range;
  const bottom = height - TIME_AXIS_HEIGHT;
  const { scaleY, valueTicks } = createValueAxis(series, bottom);
  const left = getMaxLabelWidth(valueTicks) + LABEL_MARGIN;
  const right = width - PLOT_MARGIN;
  const scaleX = scaleLinear([startTimeMs, endTimeMs], [left, right]);
  const createPath = line<ChartPoint>()
    .x(({ timeMs }) => scaleX(timeMs))
    .y(({ value }) => scaleY(value))
    .defined(({ value }) => !Number.isNaN(value))
    .curve(series.kind === 'analog' ? curveLinear : curveStepAfter)
    .digits(1);
  const columnDurationMs = (endTimeMs - startTimeMs) / (right - left);
  const path = createPath(downsamplePoints(series.points, columnDurationMs)) ?? '';
  return {
    width,
    height,
    plot: { left, right, top: PLOT_MARGIN, bottom },
    scaleX,
    scaleY,
    timeTicks: createTimeTicks(scaleX, right - left, width),
    valueTicks,
    // d3 draws an isolated point with `Z`, which react-native-svg ignores directly after `M`.
    path: path.replaceAll('Z', 'h0'),
  };
}
