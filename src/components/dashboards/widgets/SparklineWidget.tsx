import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Sparkline } from '@/components/ui/Sparkline';
import { useWidgetTrend } from '@/hooks/useWidgetData';
import { getTrendScale, listThresholds } from '@/models/dashboards/widgetScale';
import type { ThemeColor } from '@/styles/themeColors';

import { ChartCard, getChartSize } from './ChartCard';
import { LimitLabel } from './ScaleLabels';
import type { LiveWidgetProps, WidgetProps } from './widgetProps';
import { getWidgetState, WIDGET_STATES } from './widgetState';

const VERTICAL_MARGIN = 5;
const MIN_LABELLED_WIDTH = 220;
const LABEL_WIDTH = 44;

/** Separate from the value, which changes more often than the trend. */
const TrendChart = memo(function TrendChart({
  widget,
  thresholds,
  width,
  height,
  fontScale,
  color,
}: WidgetProps & { color: ThemeColor }): ReactElement {
  const values = useWidgetTrend(widget);
  const marks = listThresholds(thresholds);
  const { min, max } = getTrendScale([...values, ...marks], widget);
  const hasLabels = min < max && width >= MIN_LABELLED_WIDTH * fontScale;
  return (
    <View className="flex-row justify-between pt-1">
      <Sparkline
        values={values}
        min={min}
        max={max}
        marks={marks}
        width={hasLabels ? width - LABEL_WIDTH * fontScale : width}
        height={height}
        color={color}
      />
      {hasLabels && (
        <View className="items-end justify-between">
          <LimitLabel limit={Number(max.toFixed(widget.decimals))} />
          <LimitLabel limit={Number(min.toFixed(widget.decimals))} />
        </View>
      )}
    </View>
  );
});

export function SparklineWidget(props: LiveWidgetProps): ReactElement {
  const { width, height } = getChartSize(props);
  return (
    <ChartCard {...props}>
      <TrendChart
        fontScale={props.fontScale}
        widget={props.widget}
        thresholds={props.thresholds}
        width={width}
        height={height - 2 * VERTICAL_MARGIN}
        color={WIDGET_STATES[getWidgetState(props.status)].fillColor}
      />
    </ChartCard>
  );
}
