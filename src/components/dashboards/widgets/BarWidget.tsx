import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useFillFractions } from '@/hooks/useWidgetData';
import { getMarkFractions, getScale } from '@/models/dashboards/widgetScale';
import { type ThemeColor, useThemeColors } from '@/styles/themeColors';

import { ChartCard, getChartSize } from './ChartCard';
import { SCALE_LABEL_HEIGHT, ScaleLabels } from './ScaleLabels';
import { MARK_OVERHANG, ThresholdMarks } from './ThresholdMarks';
import type { LiveWidgetProps } from './widgetProps';
import { getWidgetState, TRACK_PAINT, WIDGET_STATES } from './widgetState';

const MIN_TRACK_HEIGHT = 10;
/** The height of the track relative to the height that is available for it. */
const TRACK_HEIGHT_RATIO = 0.3;

interface SegmentProps {
  x: number;
  width: number;
  height: number;
  color: ThemeColor;
  fillOpacity?: number;
}

function Segment({ color, ...props }: SegmentProps): ReactElement {
  return <Rect {...props} y={MARK_OVERHANG} rx={3} fill={useThemeColors()[color]} />;
}

function ValueSegment({
  widget,
  width,
  ...props
}: Omit<SegmentProps, 'x'> & Pick<LiveWidgetProps, 'widget'>): ReactElement {
  const [start, end] = useFillFractions(widget);
  return <Segment {...props} x={start * width} width={(end - start) * width} />;
}

export function BarWidget(props: LiveWidgetProps): ReactElement {
  const { widget, status, thresholds, fontScale } = props;
  const { width, height } = getChartSize(props);
  const availableHeight = height - SCALE_LABEL_HEIGHT * fontScale;
  const trackHeight = Math.max(MIN_TRACK_HEIGHT, Math.round(availableHeight * TRACK_HEIGHT_RATIO));
  const markHeight = trackHeight + 2 * MARK_OVERHANG;

  const scale = getScale(widget);
  const markPaths = getMarkFractions(thresholds, scale).map(
    (mark) => `M${mark * width},0v${markHeight}`,
  );
  const { fillColor } = WIDGET_STATES[getWidgetState(status)];

  return (
    <ChartCard {...props}>
      <Svg width={width} height={markHeight}>
        <Segment x={0} width={width} height={trackHeight} {...TRACK_PAINT} />
        <ValueSegment widget={widget} width={width} height={trackHeight} color={fillColor} />
        <ThresholdMarks path={markPaths.join('')} />
      </Svg>
      <ScaleLabels {...scale} width={width} />
    </ChartCard>
  );
}
