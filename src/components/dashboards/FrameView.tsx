import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { useFrameLayout } from '@/hooks/useFrameLayout';
import { IsWidgetOffscreenContext } from '@/hooks/useWidgetData';
import { getRowCount } from '@/models/dashboards/gridLayout';
import { getBounds, getGridHeight, type GridMetrics } from '@/models/dashboards/gridMetrics';
import type { Frame, Widget } from '@/models/records/dashboard';

import { EmptyFrameButton } from './EmptyFrameButton';
import { FrameHeader } from './FrameHeader';
import { useRenderRange } from './useRenderRange';
import { WidgetView } from './widgets/WidgetView';

export interface FrameViewProps {
  frame: Frame;
  metrics: GridMetrics;
  onPressWidget(widget: Widget): void;
  onAddWidget(): void;
}

interface WidgetButtonProps extends Pick<FrameViewProps, 'metrics' | 'onPressWidget'> {
  widget: Widget;
  isOffscreen: boolean;
}

const WidgetButton = memo(function WidgetButton({
  widget,
  metrics,
  isOffscreen,
  onPressWidget,
}: WidgetButtonProps): ReactElement {
  const { left, top, ...size } = getBounds(widget, metrics);
  return (
    <HapticPressable
      className="absolute active:opacity-70"
      style={{ left, top }}
      onPress={() => onPressWidget(widget)}
    >
      <IsWidgetOffscreenContext value={isOffscreen}>
        <WidgetView {...size} widget={widget} fontScale={metrics.fontScale} />
      </IsWidgetOffscreenContext>
    </HapticPressable>
  );
});

export function FrameView({
  frame,
  metrics,
  onPressWidget,
  onAddWidget,
}: FrameViewProps): ReactElement {
  const layout = useFrameLayout(frame.id);
  const renderRange = useRenderRange();
  const [frameBottom, setFrameBottom] = useState<number | null>(null);
  const gridHeight = getGridHeight(getRowCount(layout), metrics);

  function isOffscreen(widget: Widget): boolean {
    if (frameBottom === null) return false;
    const { top, height } = getBounds(widget, metrics);
    const widgetTop = frameBottom - gridHeight + top;
    return widgetTop > renderRange.bottom || widgetTop + height < renderRange.top;
  }

  function renderWidget(widget: Widget): ReactElement {
    return (
      <WidgetButton
        key={widget.id}
        widget={widget}
        metrics={metrics}
        isOffscreen={isOffscreen(widget)}
        onPressWidget={onPressWidget}
      />
    );
  }

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setFrameBottom(nativeEvent.layout.y + nativeEvent.layout.height)
      }
    >
      <FrameHeader title={frame.title} />
      {layout.length === 0 ? (
        <EmptyFrameButton onPress={onAddWidget} />
      ) : (
        <View style={{ height: gridHeight }}>{layout.map(renderWidget)}</View>
      )}
    </View>
  );
}
