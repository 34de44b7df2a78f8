import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { useFrameLayout } from '@/hooks/useFrameLayout';
import { getRowCount } from '@/models/dashboards/gridLayout';
import { getBounds, getGridHeight, type GridMetrics } from '@/models/dashboards/gridMetrics';
import type { Frame, Widget } from '@/models/records/dashboard';

import { EmptyFrameButton } from './EmptyFrameButton';
import { FrameHeader } from './FrameHeader';
import { WidgetView } from './widgets/WidgetView';

export interface FrameViewProps {
  frame: Frame;
  metrics: GridMetrics;
  onPressWidget(widget: Widget): void;
  onAddWidget(): void;
}

export function FrameView({
  frame,
  metrics,
  onPressWidget,
  onAddWidget,
}: FrameViewProps): ReactElement {
  const layout = useFrameLayout(frame.id);

  function renderWidget(widget: Widget): ReactElement {
    const { left, top, ...size } = getBounds(widget, metrics);
    return (
      <HapticPressable
        key={widget.id}
        className="absolute active:opacity-70"
        style={{ left, top }}
        onPress={() => onPressWidget(widget)}
      >
        <WidgetView {...size} widget={widget} fontScale={metrics.fontScale} />
      </HapticPressable>
    );
  }

  return (
    <View>
      <FrameHeader title={frame.title} />
      {layout.length === 0 ? (
        <EmptyFrameButton onPress={onAddWidget} />
      ) : (
        <View style={{ height: getGridHeight(getRowCount(layout), metrics) }}>
          {layout.map(renderWidget)}
        </View>
      )}
    </View>
  );
}
