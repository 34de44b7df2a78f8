import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAutoScroll } from './editor/AutoScrollView';

/** The range moves in steps of this many points, so that most scroll events render nothing. */
const SCROLL_STEP = 64;
/** The margin below is the height of the header, by which the window exceeds the viewport. */
const TOP_MARGIN = 128;

/** Returns the part of the scrolled content that is in or near the viewport. */
export function useRenderRange(): { top: number; bottom: number } {
  const { scrollOffset } = useAutoScroll();
  const { height } = useWindowDimensions();
  const [offset, setOffset] = useState(0);

  useAnimatedReaction(
    () => Math.round(scrollOffset.get() / SCROLL_STEP) * SCROLL_STEP,
    (nextOffset, previousOffset) => {
      if (nextOffset !== previousOffset) scheduleOnRN(setOffset, nextOffset);
    },
  );

  return { top: offset - TOP_MARGIN, bottom: offset + height };
}
