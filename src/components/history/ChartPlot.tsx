import { type ReactElement, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/lib/clamp';
import { createChartLayout } from '@/models/history/createChartLayout';
import {
  type ChartPoint,
  findNearestIndex,
  type HistorySeries,
} from '@/models/history/historySeries';

import { ChartCursor, ChartLine } from './ChartLayers';

const MIN_HEIGHT = 170;
const MAX_HEIGHT = 380;
const HEIGHT_TO_WIDTH_RATIO = 0.6;
const MAX_WINDOW_HEIGHT_RATIO = 0.4;
/** A drag that first moves this far sideways moves the cursor; any other scrolls the list. */
const DRAG_THRESHOLD = 8;
/** The number of screen reader swipes that cross the chart. */
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartPlotProps {
  series: HistorySeries;
  cursorIndex: number;
  /** What a screen reader says for the point at the cursor. */
  cursorText: string;
  /** `index` may be outside the series. */
  onMoveCursor(index: number): void;
}

/** Fills its parent's width. A tap, a drag or a screen reader's swipe moves the cursor. */
export function ChartPlot({
  series,
  cursorIndex,
  cursorText,
  onMoveCursor,
}: ChartPlotProps): ReactElement {
  const { points } = series;
  const [width, setWidth] = useState(0);
  const availableHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const preferredHeight = Math.min(width * HEIGHT_TO_WIDTH_RATIO, availableHeight);
  const height = Math.round(clamp(preferredHeight, MIN_HEIGHT, MAX_HEIGHT));
  const layout = useMemo(
    () => (width > 0 ? createChartLayout(series, width, height) : null),
    [series, width, height],
  );

  function handleTouch({ x }: { x: number }): void {
    if (layout) onMoveCursor(findNearestIndex(points, layout.scaleX.invert(x)));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepSize = Math.ceil(points.length / ACCESSIBILITY_STEP_COUNT);
    onMoveCursor(cursorIndex + (nativeEvent.actionName === 'increment' ? stepSize : -stepSize));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // Unlike the slider role, this gives VoiceOver the adjustable trait.
        accessibilityRole="adjustable"
        aria-label="Chart cursor"
        aria-valuetext={cursorText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={{ height }}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {layout && (
          <>
            <ChartLine layout={layout} />
            <ChartCursor layout={layout} point={points[cursorIndex] as ChartPoint} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}
