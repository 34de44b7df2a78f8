import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlatform } from '@/hooks/useDependencies';
import type { GridDrag } from '@/models/dashboards/frameLayout';
import type { Bounds, GridMetrics } from '@/models/dashboards/gridMetrics';

import { useDashboardScroll } from '../DashboardScrollView';

type Position = Pick<Bounds, 'left' | 'top'>;

interface PointerDrag {
  kind: GridDrag['kind'];
  startScrollOffset: number;
  translationX: number;
  translationY: number;
}

export interface WidgetDragListener {
  /** Called when a drag starts, and when it reaches another grid cell. */
  onDrag(drag: GridDrag): void;
  /** `drag` is `null` when the system cancelled the gesture. */
  onDragEnd(drag: GridDrag | null): void;
}

interface WidgetDrag {
  /** The position of the widget under the pointer, or `null` unless it is being moved. */
  dragPosition: DerivedValue<Position | null>;
  createGesture(kind: GridDrag['kind']): PanGesture;
}

function getContentTranslationY(drag: PointerDrag, scrollOffset: number): number {
  'worklet';
  return drag.translationY + scrollOffset - drag.startScrollOffset;
}

function getGridDrag(
  drag: PointerDrag | null,
  scrollOffset: number,
  metrics: GridMetrics,
): GridDrag | null {
  'worklet';
  if (!drag) return null;
  return {
    kind: drag.kind,
    columnOffset: Math.round(drag.translationX / metrics.columnPitch),
    rowOffset: Math.round(getContentTranslationY(drag, scrollOffset) / metrics.rowPitch),
  };
}

/** Tracks a drag on the UI thread, and reports it to the JavaScript thread in whole grid cells. */
export function useWidgetDrag(
  { left, top }: Position,
  metrics: GridMetrics,
  { onDrag, onDragEnd }: WidgetDragListener,
): WidgetDrag {
  const { device } = usePlatform();
  const { scrollOffset, pointerY, setIsDragging } = useDashboardScroll();
  const pointerDrag = useSharedValue<PointerDrag | null>(null);

  const dragPosition = useDerivedValue(() => {
    const drag = pointerDrag.get();
    if (drag?.kind !== 'move') return null;
    return {
      left: left + drag.translationX,
      top: top + getContentTranslationY(drag, scrollOffset.get()),
    };
  });

  useAnimatedReaction(
    () => getGridDrag(pointerDrag.get(), scrollOffset.get(), metrics),
    (drag, previous) => {
      const isSameCell =
        drag?.columnOffset === previous?.columnOffset && drag?.rowOffset === previous?.rowOffset;
      if (drag && !isSameCell) scheduleOnRN(onDrag, drag);
    },
  );

  function startDrag(): void {
    device.playHaptic('impact');
    setIsDragging(true);
  }

  function endDrag(drag: GridDrag | null): void {
    setIsDragging(false);
    onDragEnd(drag);
  }

  function createGesture(kind: GridDrag['kind']): PanGesture {
    return Gesture.Pan()
      .onStart(({ absoluteY }) => {
        pointerY.set(absoluteY);
        pointerDrag.set({
          kind,
          startScrollOffset: scrollOffset.get(),
          translationX: 0,
          translationY: 0,
        });
        scheduleOnRN(startDrag);
      })
      .onUpdate(({ absoluteY, translationX, translationY }) => {
        const drag = pointerDrag.get();
        pointerY.set(absoluteY);
        pointerDrag.set(drag && { ...drag, translationX, translationY });
      })
      .onEnd((_event, isCompleted) => {
        scheduleOnRN(
          endDrag,
          isCompleted ? getGridDrag(pointerDrag.get(), scrollOffset.get(), metrics) : null,
        );
        pointerDrag.set(null);
      });
  }

  return { dragPosition, createGesture };
}
