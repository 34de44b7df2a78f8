import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

import { useDashboardScroll } from './DashboardScrollView';

/** The range moves in steps of this many points, so that most scroll events render nothing. */
const SCROLL_STEP = 64;
/** The distance that the content can scroll before the range has followed. */
const MARGIN = 128;
/** The minimum difference between the heights of the window and the viewport. */
const HEADER_HEIGHT = 56;

interface RenderRange {
  top: number;
  bottom: number;
}

const UNLIMITED_RANGE: RenderRange = { top: -Infinity, bottom: Infinity };

/**
 * Returns the part of the scrolled content that is in or near the viewport. It is unlimited until
 * the scroll offset is known, and for a screen reader, which reads a widget before it scrolls there.
 */
export function useRenderRange(): RenderRange {
  const { scrollOffset } = useDashboardScroll();
  const viewportHeight = useWindowDimensions().height - HEADER_HEIGHT;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [offset, setOffset] = useState<number | null>(null);

  useAnimatedReaction(
    () => Math.round(scrollOffset.get() / SCROLL_STEP) * SCROLL_STEP,
    (nextOffset, previousOffset) => {
      if (nextOffset !== previousOffset) scheduleOnRN(setOffset, nextOffset);
    },
  );

  if (offset === null || isScreenReaderEnabled) return UNLIMITED_RANGE;
  return { top: offset - MARGIN, bottom: offset + viewportHeight + MARGIN };
}
