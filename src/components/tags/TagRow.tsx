import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { tv } from 'tailwind-variants';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tag } from '@/models/records/monitoring';

import { TagRowContent } from './TagRowContent';
import type { TableSource } from './useTagReading';

/** Larger than any drag, which leaves a swipe to the right to the system's back gesture. */
const DISABLED_DRAG_OFFSET = 10_000;

const ACCESSIBILITY_ACTIONS = [
  { name: 'details', label: 'Details' },
  { name: 'delete', label: 'Delete' },
];

const swipeActionStyles = tv({
  base: 'flex-1 items-center justify-center gap-0.5 active:opacity-80',
  variants: { isDestructive: { true: 'bg-danger', false: 'bg-surface-muted' } },
});

/** `open` is a tap, which writes a writable tag and shows the details of any other. */
export type TagAction = 'open' | 'details' | 'delete';

interface SwipeActionProps {
  label: string;
  icon: LucideIcon;
  isDestructive: boolean;
  onPress(): void;
}

function SwipeAction({ label, icon, isDestructive, onPress }: SwipeActionProps): ReactElement {
  const color = isDestructive ? 'on-primary' : 'foreground';
  return (
    <HapticPressable className={swipeActionStyles({ isDestructive })} onPress={onPress}>
      <Icon icon={icon} color={color} size={18} />
      <Text variant="caption" font="medium" color={color}>
        {label}
      </Text>
    </HapticPressable>
  );
}

interface TagRowProps {
  tag: Tag;
  source: TableSource;
  onAction(tag: Tag, action: TagAction): void;
}

export const TagRow = memo(function TagRow({ tag, source, onAction }: TagRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedTagId, setSwipedTagId] = useState<string | null>(null);
  const isSwiped = swipedTagId === tag.id;

  // The list recycles rows, and an open swipe must not move to another tag.
  useLayoutEffect(() => {
    if (swipedTagId !== null && !isSwiped) swipeableRef.current?.close();
  }, [swipedTagId, isSwiped]);

  function runSwipeAction(action: TagAction): void {
    swipeableRef.current?.close();
    onAction(tag, action);
  }

  function renderSwipeActions(): ReactElement {
    return (
      <View className="w-40 flex-row">
        {isSwiped && (
          <>
            <SwipeAction
              label="Details"
              icon={Info}
              isDestructive={false}
              onPress={() => runSwipeAction('details')}
            />
            <SwipeAction
              label="Delete"
              icon={Trash}
              isDestructive
              onPress={() => runSwipeAction('delete')}
            />
          </>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={isSwiped ? undefined : DISABLED_DRAG_OFFSET}
      renderRightActions={renderSwipeActions}
      onSwipeableOpenStartDrag={() => setSwipedTagId(tag.id)}
      onSwipeableClose={() => setSwipedTagId(null)}
    >
      <HapticPressable
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        className="min-h-16 flex-row items-center gap-3 border-b border-border bg-background px-4 py-2 active:bg-surface-muted"
        onPress={() => !isSwiped && onAction(tag, 'open')}
        onLongPress={() => !isSwiped && onAction(tag, 'details')}
        onAccessibilityAction={(event) => onAction(tag, event.nativeEvent.actionName as TagAction)}
      >
        <TagRowContent tag={tag} source={source} />
      </HapticPressable>
    </Swipeable>
  );
});
