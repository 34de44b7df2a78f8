import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { type Bounds, getBounds, type GridMetrics } from '@/models/dashboards/gridMetrics';
import type { Widget } from '@/models/records/dashboard';
import { useThemeColors } from '@/styles/themeColors';

import { useWidgetDrag, type WidgetDragListener } from './useWidgetDrag';
import { WidgetView } from '../widgets/WidgetView';

/** A drag that starts earlier scrolls the dashboard. */
const LONG_PRESS_MS = 250;
/** Below the distance at which a scroll view claims a touch, so that a handle wins. */
const HANDLE_ACTIVATION_DISTANCE = 2;
const REFLOW_ANIMATION = { duration: 180 };

const styles = StyleSheet.create({ container: { position: 'absolute' } });

interface DraggableWidgetProps extends WidgetDragListener {
  widget: Widget;
  /** Differs from the bounds of `widget` while a drag previews another layout. */
  bounds: Bounds;
  metrics: GridMetrics;
  isSelected: boolean;
  onPress(): void;
}

/** A widget in the edit mode. `WidgetToolbar` offers its gestures as buttons. */
export function DraggableWidget({
  widget,
  bounds: { left, top, width, height },
  metrics,
  isSelected,
  onPress,
  ...listener
}: DraggableWidgetProps): ReactElement {
  const colors = useThemeColors();
  const { dragPosition, createGesture } = useWidgetDrag(
    getBounds(widget, metrics),
    metrics,
    listener,
  );
  const positionStyle = useAnimatedStyle(() => {
    const position = dragPosition.get();
    return position
      ? { ...position, zIndex: 1 }
      : {
          left: withTiming(left, REFLOW_ANIMATION),
          top: withTiming(top, REFLOW_ANIMATION),
          zIndex: 0,
        };
  });

  return (
    <Animated.View style={[styles.container, positionStyle]}>
      <GestureDetector gesture={createGesture('move').activateAfterLongPress(LONG_PRESS_MS)}>
        <View collapsable={false} className="rounded-2xl bg-background">
          <HapticPressable
            aria-label={`Select ${widget.label}`}
            aria-selected={isSelected}
            className="active:opacity-70"
            onPress={onPress}
          >
            <WidgetView
              widget={widget}
              width={width}
              height={height}
              fontScale={metrics.fontScale}
            />
            {isSelected && (
              <View className="absolute inset-0 rounded-2xl border-2 border-primary" />
            )}
          </HapticPressable>
        </View>
      </GestureDetector>
      <GestureDetector gesture={createGesture('move').minDistance(HANDLE_ACTIVATION_DISTANCE)}>
        <View
          testID={`move-${widget.label}`}
          collapsable={false}
          className="absolute size-11 items-center self-center"
        >
          <View className="-mt-1.5 rounded-full bg-primary px-2">
            <Icon icon={GripHorizontal} color="on-primary" size={16} />
          </View>
        </View>
      </GestureDetector>
      <GestureDetector gesture={createGesture('resize').minDistance(HANDLE_ACTIVATION_DISTANCE)}>
        <View
          testID={`resize-${widget.label}`}
          collapsable={false}
          className="absolute -right-0.5 -bottom-0.5 size-11 items-end justify-end"
        >
          <Svg width={26} height={26}>
            <Path
              d="M23.5 3v5A15.5 15.5 0 0 1 8 23.5H3"
              fill="none"
              stroke={colors.primary}
              strokeWidth={5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
