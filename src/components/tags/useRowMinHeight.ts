import { useRecyclingState } from '@shopify/flash-list';
import { useRef } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, type ViewProps } from 'react-native';

import type { Tag } from '@/models/records/monitoring';

const MIN_ROW_HEIGHT = 64;
/** FlashList has already measured the height that becomes `minHeight`, and detects a change itself. */
const SKIPS_LIST_LAYOUT = true;

/**
 * Returns props that let the row of `tag` grow but not shrink. A value that wraps in only some
 * polls would otherwise move all following rows back and forth, also under a finger. A recycled row
 * that keeps its height gets no layout event, so it can shrink once.
 */
export function useRowMinHeight(tag: Tag): Pick<ViewProps, 'style' | 'onLayout'> {
  const { fontScale } = useWindowDimensions();
  const [minHeight, setMinHeight] = useRecyclingState(MIN_ROW_HEIGHT, [tag, fontScale]);
  const previousWidthRef = useRef<number | null>(null);

  function updateMinHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // After a change of width, `layout.height` still includes the `minHeight` of the old width.
    const hasNewWidth = layout.width !== (previousWidthRef.current ?? layout.width);
    previousWidthRef.current = layout.width;
    setMinHeight(hasNewWidth ? MIN_ROW_HEIGHT : layout.height, SKIPS_LIST_LAYOUT);
  }

  return { style: { minHeight }, onLayout: updateMinHeight };
}
