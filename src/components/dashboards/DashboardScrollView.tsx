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

interface DashboardScroll {
  scrollOffset: SharedValue<number>;
  /** In window coordinates. */
  pointerY: SharedValue<number>;
  setIsDragging(isDragging: boolean): void;
}

const DashboardScrollContext = createContext<DashboardScroll | null>(null);

export function useDashboardScroll(): DashboardScroll {
  const dashboardScroll = use(DashboardScrollContext);
  if (!dashboardScroll) {
    throw new Error('useDashboardScroll requires a DashboardScrollView ancestor');
  }
  return dashboardScroll;
}

/** Provides its scroll offset to the frames, and scrolls while a drag is near its top or bottom. */
export function DashboardScrollView({ children }: PropsWithChildren): ReactElement {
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

  const dashboardScroll = useMemo(
    () => ({ scrollOffset, pointerY, setIsDragging: setActive }),
    [scrollOffset, pointerY, setActive],
  );
  return (
    <Animated.ScrollView ref={scrollViewRef} onScroll={handleScroll}>
      <DashboardScrollContext value={dashboardScroll}>{children}</DashboardScrollContext>
    </Animated.ScrollView>
  );
}
