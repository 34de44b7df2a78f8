import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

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
  const scaleX = scaleLinear([0, samples.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  // Halving keeps `high - low` finite. Android throws on a path that contains NaN.
  const scaleHalf = scaleLinear([low / 2, high / 2], [height - STROKE_WIDTH, STROKE_WIDTH]).clamp(
    true,
  );
  const scaleY = (value: number): number => scaleHalf(value / 2);
  const createPath = line<number>((_, index) => scaleX(index), scaleY)
    .defined(Number.isFinite)
    .digits(1);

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
        d={createPath(samples) ?? ''}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
