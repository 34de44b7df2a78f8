import { memo, type ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { getFillFractions, getMarkFractions, getScale } from '@/models/dashboards/widgetScale';
import { getPlottedValue } from '@/models/dashboards/widgetValue';
import { type ThemeColor, useThemeColors } from '@/styles/themeColors';

import { ChartCard, getChartSize } from './ChartCard';
import { SCALE_LABEL_HEIGHT, ScaleLabels } from './ScaleLabels';
import { MARK_OVERHANG, ThresholdMarks } from './ThresholdMarks';
import type { LiveWidgetProps } from './widgetProps';
import { getWidgetState, WIDGET_STATES } from './widgetState';

const MIN_TRACK_HEIGHT = 10;
/** The height of the track relative to the height that is available for it. */
const TRACK_HEIGHT_RATIO = 0.3;

interface SegmentProps {
  x: number;
  width: number;
  height: number;
  color: ThemeColor;
}

const Segment = memo(function Segment({ color, ...bounds }: SegmentProps): ReactElement {
  return <Rect {...bounds} y={MARK_OVERHANG} rx={3} fill={useThemeColors()[color]} />;
});

export function BarWidget(props: LiveWidgetProps): ReactElement {
  const { widget, reading, thresholds, fontScale } = props;
  const { width, height } = getChartSize(props);
  const availableHeight = height - SCALE_LABEL_HEIGHT * fontScale;
  const trackHeight = Math.max(MIN_TRACK_HEIGHT, Math.round(availableHeight * TRACK_HEIGHT_RATIO));
  const markHeight = trackHeight + 2 * MARK_OVERHANG;

  const scale = getScale(widget);
  const [start, end] = getFillFractions(getPlottedValue(reading.dataValue), scale);
  const markPaths = getMarkFractions(thresholds, scale).map(
    (mark) => `M${mark * width},0v${markHeight}`,
  );
  const { fillColor } = WIDGET_STATES[getWidgetState(reading)];

  return (
    <ChartCard {...props}>
      <Svg width={width} height={markHeight}>
        <Segment x={0} width={width} height={trackHeight} color="border" />
        <Segment
          x={start * width}
          width={(end - start) * width}
          height={trackHeight}
          color={fillColor}
        />
        <ThresholdMarks path={markPaths.join('')} />
      </Svg>
      <ScaleLabels {...scale} width={width} />
    </ChartCard>
  );
}
