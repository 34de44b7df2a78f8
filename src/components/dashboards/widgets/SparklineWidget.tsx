import { memo, type ReactElement } from 'react';

import { Sparkline } from '@/components/ui/Sparkline';
import { useWidgetTrend } from '@/hooks/useWidgetData';
import { listThresholds } from '@/models/dashboards/widgetScale';
import type { ThemeColor } from '@/styles/themeColors';

import { ChartCard, getChartSize } from './ChartCard';
import type { LiveWidgetProps, WidgetProps } from './widgetProps';
import { getWidgetState, WIDGET_STATES } from './widgetState';

const VERTICAL_MARGIN = 5;

/** Separate from the value, which changes more often than the trend. */
const TrendLine = memo(function TrendLine({
  widget,
  thresholds,
  ...props
}: Omit<WidgetProps, 'fontScale'> & { color: ThemeColor }): ReactElement {
  const values = useWidgetTrend(widget);
  const marks = listThresholds(thresholds);
  return <Sparkline {...props} values={values} min={widget.min} max={widget.max} marks={marks} />;
});

export function SparklineWidget(props: LiveWidgetProps): ReactElement {
  const { width, height } = getChartSize(props);
  return (
    <ChartCard {...props}>
      <TrendLine
        widget={props.widget}
        thresholds={props.thresholds}
        width={width}
        height={height - 2 * VERTICAL_MARGIN}
        color={WIDGET_STATES[getWidgetState(props.reading)].fillColor}
      />
    </ChartCard>
  );
}
