import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { List } from './List';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

/** A draggable list mounts every row, so a longer list is virtualised and has only the buttons. */
const MAX_DRAGGABLE_ITEM_COUNT = 60;

interface ReorderItem {
  id: string;
  name: string;
}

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
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isDraggable = items.length <= MAX_DRAGGABLE_ITEM_COUNT;

  function moveItem(id: string, targetIndex: number): void {
    const orderedIds = items.map((item) => item.id).filter((otherId) => otherId !== id);
    orderedIds.splice(targetIndex, 0, id);
    onReorder(orderedIds);
  }

  function renderItem({ item, index }: { item: ReorderItem; index: number }): ReactElement {
    return (
      <View className="min-h-13 flex-row items-center border-b border-border bg-card px-2">
        {isDraggable && (
          <Sortable.Handle>
            <View testID={`drag-handle-${index}`} className="size-11 items-center justify-center">
              <Icon icon={GripVertical} />
            </View>
          </Sortable.Handle>
        )}
        <Text numberOfLines={1} className={isDraggable ? 'flex-1' : 'flex-1 pl-3'}>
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
        <Animated.ScrollView ref={scrollViewRef}>
          <View className="pb-safe-offset-4">
            <Sortable.Grid
              customHandle
              dragActivationDelay={0}
              activeItemScale={1}
              overDrag="vertical"
              scrollableRef={scrollViewRef}
              data={items}
              renderItem={renderItem}
              onDragEnd={({ data }) => onReorder(data.map((item) => item.id))}
            />
          </View>
        </Animated.ScrollView>
      ) : (
        <List data={items} keyExtractor={(item) => item.id} renderItem={renderItem} />
      )}
    </SheetModal>
  );
}
