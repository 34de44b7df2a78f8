import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import type { SheetHeaderProps } from './SheetHeader';

export type MenuItem = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDestructive' | 'isDisabled' | 'onPress'
>;

interface MenuSheetProps extends SheetHeaderProps {
  /** `false` entries are omitted. */
  items: readonly (MenuItem | false)[];
}

/** A list of actions. `onClose` is called before the chosen item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  function selectItem(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View className="-mx-5">
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <ListRow
              key={item.title}
              {...item}
              accessory={null}
              className="min-h-12 px-5"
              onPress={() => selectItem(item)}
            />
          ))}
      </View>
    </Sheet>
  );
}
