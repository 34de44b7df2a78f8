import { memo, type ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { clamp } from '@/lib/clamp';
import { type ThemeColor, useThemeColors } from '@/styles/themeColors';

const STROKE_WIDTH = 1.5;

interface SparklineProps {
  /** Equally spaced samples, oldest first. NaN is a gap, and a single sample is a constant. */
  values: readonly number[];
  width: number;
  height: number;
  color?: ThemeColor;
  /** The ends of the vertical axis. Each defaults to the extreme of `values`. */
  min?: number;
  max?: number;
  /** Levels drawn as dashed lines when they lie on the axis, such as thresholds. */
  marks?: readonly number[];
}

/** Returns the position of `value` between `low` and `high`, from 0 to 1. */
function getAxisFraction(value: number, low: number, high: number): number {
  // Halving keeps `high - low` finite. Android throws on a path that contains NaN.
  const halfRange = high / 2 - low / 2;
  return halfRange === 0 ? 0.5 : clamp((value / 2 - low / 2) / halfRange, 0, 1);
}

/** Returns the coordinate at `fraction` of `length`, inset by the stroke and rounded to 0.1. */
function getCoordinate(fraction: number, length: number): number {
  return Math.round(10 * (STROKE_WIDTH + fraction * (length - 2 * STROKE_WIDTH))) / 10;
}

/** Runs for each row in each poll. With d3's scales and `line`, it takes twice the CPU time. */
function createPath(
  samples: readonly number[],
  scaleX: (index: number) => number,
  scaleY: (value: number) => number,
): string {
  const commands = samples.map((sample, index) => {
    if (!Number.isFinite(sample)) return '';
    const point = `${scaleX(index)},${scaleY(sample)}`;
    if (Number.isFinite(samples[index - 1])) return `L${point}`;
    // The round cap draws a line of length 0 as a dot.
    return Number.isFinite(samples[index + 1]) ? `M${point}` : `M${point}h0`;
  });
  return commands.join('');
}

/** A decorative line without axes. The value beside it carries the accessibility label. */
export const Sparkline = memo(function Sparkline({
  values,
  width,
  height,
  color = 'chart-series',
  min,
  max,
  marks = [],
}: SparklineProps): ReactElement {
  const colors = useThemeColors();
  const samples = values.length === 1 ? [...values, ...values] : values;
  const finiteSamples = samples.filter(Number.isFinite);
  const low = min ?? Math.min(...finiteSamples);
  const high = max ?? Math.max(...finiteSamples);
  const scaleX = (index: number): number => getCoordinate(index / (samples.length - 1), width);
  const scaleY = (value: number): number =>
    getCoordinate(1 - getAxisFraction(value, low, high), height);

  return (
    <Svg aria-hidden width={width} height={height}>
      {marks
        .filter((mark) => mark >= low && mark <= high)
        .map((mark, index) => (
          <Line
            key={index}
            x2={width}
            y1={scaleY(mark)}
            y2={scaleY(mark)}
            stroke={colors.stale}
            strokeDasharray="3 3"
          />
        ))}
      <Path
        d={createPath(samples, scaleX, scaleY)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
