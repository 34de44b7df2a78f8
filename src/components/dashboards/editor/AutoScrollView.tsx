import { createContext, type PropsWithChildren, type ReactElement, use, useMemo } from 'react';
import Animated, {
  measure,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

const EDGE_HEIGHT = 48;
/** Points per millisecond, with the pointer at the very edge. */
const EDGE_SPEED = 0.6;

interface AutoScroll {
  scrollOffset: SharedValue<number>;
  /** In window coordinates. */
  pointerY: SharedValue<number>;
  setIsDragging(isDragging: boolean): void;
}

const AutoScrollContext = createContext<AutoScroll | null>(null);

export function useAutoScroll(): AutoScroll {
  const autoScroll = use(AutoScrollContext);
  if (!autoScroll) {
    throw new Error('useAutoScroll requires an AutoScrollView ancestor');
  }
  return autoScroll;
}

/** A scroll view that scrolls by itself while a drag is near its top or bottom edge. */
export function AutoScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const pointerY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const viewport = measure(scrollViewRef);
    if (!viewport || timeSincePreviousFrame === null) return;
    const y = pointerY.get() - viewport.pageY;
    const edgeDepth = Math.min(y - EDGE_HEIGHT, 0) + Math.max(y + EDGE_HEIGHT - viewport.height, 0);
    const distance = (edgeDepth / EDGE_HEIGHT) * EDGE_SPEED * timeSincePreviousFrame;
    if (distance !== 0) scrollTo(scrollViewRef, 0, scrollOffset.get() + distance, false);
  }, false);

  const autoScroll = useMemo(
    () => ({ scrollOffset, pointerY, setIsDragging: setActive }),
    [scrollOffset, pointerY, setActive],
  );
  return (
    <Animated.ScrollView ref={scrollViewRef} onScroll={handleScroll}>
      <AutoScrollContext value={autoScroll}>{children}</AutoScrollContext>
    </Animated.ScrollView>
  );
}
