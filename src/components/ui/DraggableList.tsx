import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from './Icon';

export interface ReorderItem {
  id: string;
  name: string;
}

export interface ReorderRow {
  item: ReorderItem;
  index: number;
  dragHandle?: ReactElement;
}

interface DraggableListProps {
  items: ReorderItem[];
  renderRow(row: ReorderRow): ReactElement;
  onReorder(orderedIds: string[]): void;
}

function DragHandle({ index }: { index: number }): ReactElement {
  return (
    <Sortable.Handle>
      <View testID={`drag-handle-${index}`} className="size-11 items-center justify-center">
        <Icon icon={GripVertical} />
      </View>
    </Sortable.Handle>
  );
}

export function DraggableList({ items, renderRow, onReorder }: DraggableListProps): ReactElement {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scrollViewRef}>
      <View className="pb-safe-offset-4">
        <Sortable.Grid
          customHandle
          dragActivationDelay={0}
          activeItemScale={1}
          overDrag="vertical"
          scrollableRef={scrollViewRef}
          data={items}
          renderItem={({ item, index }) =>
            renderRow({ item, index, dragHandle: <DragHandle index={index} /> })
          }
          onDragEnd={({ data }) => onReorder(data.map((item) => item.id))}
        />
      </View>
    </Animated.ScrollView>
  );
}
