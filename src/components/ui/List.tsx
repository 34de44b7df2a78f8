import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BOTTOM_MARGIN = 16;
/** FlashList anchors the first visible row by default, which hides rows inserted at the top. */
const NO_SCROLL_ANCHOR = { disabled: true };

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualised list whose last row clears the home indicator. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_MARGIN }}
      {...props}
    />
  );
}
