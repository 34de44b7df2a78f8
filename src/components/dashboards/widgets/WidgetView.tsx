import { type ComponentType, memo, type ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useBindingThresholds, useWidgetStatus } from '@/hooks/useWidgetData';
import type { WidgetType } from '@/models/records/dashboard';
import { getWidgetStatus, MISSING_READING } from '@/stores/nodeWidgetStore';

import { BarWidget } from './BarWidget';
import { EventLogWidget } from './EventLogWidget';
import { GaugeWidget } from './GaugeWidget';
import { MachineryWidget } from './MachineryWidget';
import { NumberWidget } from './NumberWidget';
import { PackMlWidget } from './PackMlWidget';
import { SparklineWidget } from './SparklineWidget';
import { WidgetCard } from './WidgetCard';
import type { LiveWidgetProps, WidgetProps } from './widgetProps';

const WIDGET_COMPONENTS: Record<WidgetType, ComponentType<LiveWidgetProps>> = {
  number: NumberWidget,
  gauge: GaugeWidget,
  bar: BarWidget,
  sparkline: SparklineWidget,
  eventLog: EventLogWidget,
  packmlBadge: PackMlWidget,
  machineryCard: MachineryWidget,
};

function MissingWidget(props: Omit<WidgetProps, 'thresholds'>): ReactElement {
  const targetName = props.widget.binding?.kind === 'node' ? 'Node' : 'Field';
  return (
    <WidgetCard {...props} status={getWidgetStatus(MISSING_READING)}>
      <Text variant="caption" color="foreground-muted" numberOfLines={2}>
        {targetName} not found. Tap to choose another.
      </Text>
    </WidgetCard>
  );
}

export function WidgetContent(props: LiveWidgetProps): ReactElement {
  const Component = props.status.isMissing ? MissingWidget : WIDGET_COMPONENTS[props.widget.type];
  return <Component {...props} />;
}

/** A stored widget. It renders again only when its record, its size or its status changes. */
export const WidgetView = memo(function WidgetView(
  props: Omit<WidgetProps, 'thresholds'>,
): ReactElement {
  const { binding, type } = props.widget;
  const thresholds = useBindingThresholds(binding);
  const status = useWidgetStatus(props.widget);
  if (thresholds === null || (binding === null && type !== 'eventLog')) {
    return <MissingWidget {...props} />;
  }
  return <WidgetContent {...props} thresholds={thresholds} status={status} />;
});
