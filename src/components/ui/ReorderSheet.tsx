import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { lazy, type ReactElement, Suspense } from 'react';
import { View } from 'react-native';

import type { ReorderItem, ReorderRow } from './DraggableList';
import { IconButton } from './IconButton';
import { List } from './List';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

/** A draggable list mounts every row, so a longer list is virtualised and has only the buttons. */
const MAX_DRAGGABLE_ITEM_COUNT = 60;

/** Loaded on first use, because react-native-sortables is 300 kB of code. */
const DraggableList = lazy(async () => {
  const { DraggableList: component } = await import('./DraggableList');
  return { default: component };
});

interface ReorderSheetProps extends SheetHeaderProps {
  /** In their current order. */
  items: ReorderItem[];
  /** Called after each move. */
  onReorder(orderedIds: string[]): void;
}

/** Reorders records by dragging, or with buttons. */
export function ReorderSheet({
  items,
  onReorder,
  ...headerProps
}: ReorderSheetProps): ReactElement {
  const isDraggable = items.length <= MAX_DRAGGABLE_ITEM_COUNT;

  function moveItem(id: string, targetIndex: number): void {
    const orderedIds = items.map((item) => item.id).filter((otherId) => otherId !== id);
    orderedIds.splice(targetIndex, 0, id);
    onReorder(orderedIds);
  }

  function renderRow({ item, index, dragHandle }: ReorderRow): ReactElement {
    return (
      <View className="min-h-13 flex-row items-center border-b border-border bg-card px-2">
        {dragHandle}
        <Text numberOfLines={1} className={dragHandle ? 'flex-1' : 'flex-1 pl-3'}>
          {item.name}
        </Text>
        <IconButton
          icon={ChevronUp}
          accessibilityLabel={`Move ${item.name} up`}
          isDisabled={index === 0}
          onPress={() => moveItem(item.id, index - 1)}
        />
        <IconButton
          icon={ChevronDown}
          accessibilityLabel={`Move ${item.name} down`}
          isDisabled={index === items.length - 1}
          onPress={() => moveItem(item.id, index + 1)}
        />
      </View>
    );
  }

  return (
    <SheetModal isFullHeight hasDraggableContent onClose={headerProps.onClose}>
      <SheetHeader {...headerProps} />
      {isDraggable ? (
        <Suspense>
          <DraggableList items={items} renderRow={renderRow} onReorder={onReorder} />
        </Suspense>
      ) : (
        <List data={items} keyExtractor={(item) => item.id} renderItem={renderRow} />
      )}
    </SheetModal>
  );
}
