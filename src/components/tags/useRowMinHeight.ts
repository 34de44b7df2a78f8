import { useRecyclingState } from '@shopify/flash-list';
import { useWindowDimensions, type ViewProps } from 'react-native';

import type { Tag } from '@/models/records/monitoring';

const MIN_ROW_HEIGHT = 64;

/**
 * Returns props that let the row of `tag` grow but not shrink. A value that wraps in only some
 * polls would otherwise move all following rows back and forth, also under a finger.
 */
export function useRowMinHeight(tag: Tag): Pick<ViewProps, 'style' | 'onLayout'> {
  const { width, fontScale } = useWindowDimensions();
  const [minHeight, setMinHeight] = useRecyclingState(MIN_ROW_HEIGHT, [tag, width, fontScale]);
  return {
    style: { minHeight },
    onLayout: (event) => setMinHeight(event.nativeEvent.layout.height),
  };
}
