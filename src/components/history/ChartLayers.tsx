import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { ChartLayout } from '@/models/history/createChartLayout';
import type { ChartPoint } from '@/models/history/historySeries';
import { useThemeColors } from '@/styles/themeColors';

const LABEL_HEIGHT = 16;
const TIME_LABEL_WIDTH = 80;
const CURSOR_RADIUS = 6;

/** The layout reserves a fixed space for labels. The read-out and the table follow the text size. */
const LABEL_PROPS = {
  variant: 'caption',
  font: 'mono',
  color: 'foreground-muted',
  allowFontScaling: false,
} as const;

/** The axes and the line, which do not render again when the cursor moves. */
export const ChartLine = memo(function ChartLine({
  layout: { width, height, plot, path, timeTicks, valueTicks },
}: {
  layout: ChartLayout;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={width} height={height}>
        {valueTicks.map(({ position }, index) => (
          <Line
            key={index}
            x1={plot.left}
            x2={plot.right}
            y1={position}
            y2={position}
            stroke={colors.border}
          />
        ))}
        <Path
          d={path}
          fill="none"
          stroke={colors['chart-series']}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {valueTicks.map(({ position, label }, index) => (
        <Text
          key={index}
          {...LABEL_PROPS}
          className="absolute left-0"
          style={{ top: position - LABEL_HEIGHT / 2 }}
        >
          {label}
        </Text>
      ))}
      {timeTicks.map(({ position, label }) => (
        <Text
          key={position}
          {...LABEL_PROPS}
          className="absolute bottom-0.5 text-center"
          style={{ left: position - TIME_LABEL_WIDTH / 2, width: TIME_LABEL_WIDTH }}
        >
          {label}
        </Text>
      ))}
    </View>
  );
});

interface ChartCursorProps {
  layout: ChartLayout;
  point: ChartPoint;
}

/** A narrow image of its own, so that moving it does not rasterise the line again. */
export function ChartCursor({ layout, point }: ChartCursorProps): ReactElement {
  const colors = useThemeColors();
  const { height, plot, scaleX, scaleY } = layout;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute top-0"
      style={{ left: scaleX(point.timeMs) - CURSOR_RADIUS }}
    >
      <Svg width={2 * CURSOR_RADIUS} height={height}>
        <Line
          x1={CURSOR_RADIUS}
          x2={CURSOR_RADIUS}
          y1={plot.top}
          y2={plot.bottom}
          stroke={colors.stale}
          strokeDasharray="3 3"
        />
        {!Number.isNaN(point.value) && (
          <Circle
            cx={CURSOR_RADIUS}
            cy={scaleY(point.value)}
            r={CURSOR_RADIUS - 1}
            fill={colors['chart-series']}
            stroke={colors.card}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}
