import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import {
  createContext,
  memo,
  type ReactElement,
  type RefObject,
  use,
  useLayoutEffect,
  useReducer,
  useRef,
} from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { tv } from 'tailwind-variants';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tag } from '@/models/records/monitoring';

import { TagRowContent } from './TagRowContent';
import { useRowMinHeight } from './useRowMinHeight';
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

/** Passes the tag around `SwipeableRow`, which would rebuild its gestures for each recycled row. */
const TagRowContext = createContext<TagRowProps | null>(null);

function useTagRow(): TagRowProps {
  const rowProps = use(TagRowContext);
  if (!rowProps) {
    throw new Error('useTagRow requires a TagRow ancestor');
  }
  return rowProps;
}

function SwipeActions({ onClose }: { onClose(): void }): ReactElement {
  const { tag, onAction } = useTagRow();

  function runAction(action: TagAction): void {
    onClose();
    onAction(tag, action);
  }

  return (
    <>
      <SwipeAction
        label="Details"
        icon={Info}
        isDestructive={false}
        onPress={() => runAction('details')}
      />
      <SwipeAction label="Delete" icon={Trash} isDestructive onPress={() => runAction('delete')} />
    </>
  );
}

function PressableRow({ isSwiped }: { isSwiped: boolean }): ReactElement {
  const { tag, source, onAction } = useTagRow();
  const minHeightProps = useRowMinHeight(tag);
  return (
    <HapticPressable
      {...minHeightProps}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      className="flex-row items-center gap-3 border-b border-border bg-background px-4 py-1 active:bg-surface-muted"
      onPress={() => !isSwiped && onAction(tag, 'open')}
      onLongPress={() => !isSwiped && onAction(tag, 'details')}
      onAccessibilityAction={(event) => onAction(tag, event.nativeEvent.actionName as TagAction)}
    >
      <TagRowContent tag={tag} source={source} />
    </HapticPressable>
  );
}

interface SwipeableRowProps {
  swipeableRef: RefObject<SwipeableMethods | null>;
  isSwiped: boolean;
  onChangeSwiped(isSwiped: boolean): void;
}

const SwipeableRow = memo(function SwipeableRow({
  swipeableRef,
  isSwiped,
  onChangeSwiped,
}: SwipeableRowProps): ReactElement {
  function renderSwipeActions(): ReactElement {
    return (
      <View className="w-40 flex-row">
        {isSwiped && <SwipeActions onClose={() => swipeableRef.current?.close()} />}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={isSwiped ? undefined : DISABLED_DRAG_OFFSET}
      renderRightActions={renderSwipeActions}
      onSwipeableOpenStartDrag={() => onChangeSwiped(true)}
      onSwipeableClose={() => onChangeSwiped(false)}
    >
      <PressableRow isSwiped={isSwiped} />
    </Swipeable>
  );
});

export const TagRow = memo(function TagRow(props: TagRowProps): ReactElement {
  const tagId = props.tag.id;
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Unlike a callback that reads `tagId`, a dispatch function keeps its identity on recycling.
  const [swipedTagId, dispatchSwipe] = useReducer(
    (_: string | null, isSwiped: boolean) => (isSwiped ? tagId : null),
    null,
  );
  const isSwiped = swipedTagId === tagId;

  // The list recycles rows, and an open swipe must not move to another tag.
  useLayoutEffect(() => {
    if (swipedTagId !== null && !isSwiped) swipeableRef.current?.close();
  }, [swipedTagId, isSwiped]);

  return (
    <TagRowContext value={props}>
      <SwipeableRow
        swipeableRef={swipeableRef}
        isSwiped={isSwiped}
        onChangeSwiped={dispatchSwipe}
      />
    </TagRowContext>
  );
});
