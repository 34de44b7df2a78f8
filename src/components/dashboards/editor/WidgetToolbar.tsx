import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Trash from 'lucide-react-native/icons/trash';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useFrameLayout } from '@/hooks/useFrameLayout';
import { useShowToast } from '@/hooks/useShowToast';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { deleteWidget, restoreWidget, saveLayout } from '@/models/dashboards/dashboardEdits';
import { applyLayoutStep } from '@/models/dashboards/frameLayout';
import type { Widget } from '@/models/records/dashboard';

const STEP_BUTTONS = {
  move: [
    { step: 'left', label: 'Move left', icon: ArrowLeft },
    { step: 'up', label: 'Move up', icon: ArrowUp },
    { step: 'down', label: 'Move down', icon: ArrowDown },
    { step: 'right', label: 'Move right', icon: ArrowRight },
  ],
  resize: [
    { step: 'narrower', label: 'Make narrower', icon: FoldHorizontal },
    { step: 'wider', label: 'Make wider', icon: UnfoldHorizontal },
    { step: 'shorter', label: 'Make shorter', icon: FoldVertical },
    { step: 'taller', label: 'Make taller', icon: UnfoldVertical },
  ],
} as const;

const MODE_OPTIONS = [
  { value: 'move', label: 'Move' },
  { value: 'resize', label: 'Size' },
] as const;

interface WidgetToolbarProps {
  widget: Widget;
  onEdit(): void;
  onClose(): void;
}

/** The actions for the selected widget, with a button for each drag direction. */
export function WidgetToolbar({ widget, onEdit, onClose }: WidgetToolbarProps): ReactElement {
  const layout = useFrameLayout(widget.frameId);
  const shownWidget = layout.find(({ id }) => id === widget.id) ?? widget;
  const updateWorkspace = useUpdateWorkspace();
  const showToast = useShowToast();
  const [mode, setMode] = useState<keyof typeof STEP_BUTTONS>('move');

  function handleDelete(): void {
    if (!updateWorkspace((current) => deleteWidget(current, widget.id))) return;
    showToast({
      message: `${widget.label} deleted`,
      action: {
        label: 'Undo',
        onPress: () => updateWorkspace((current) => restoreWidget(current, widget)),
      },
    });
  }

  return (
    <ScreenFooter>
      <View className="-mt-2 -mr-2 -mb-1.5 flex-row items-center">
        <Text variant="subheading" numberOfLines={1} className="flex-1">
          {widget.label}
        </Text>
        <Button
          label="Edit"
          accessibilityLabel="Edit widget"
          variant="ghost"
          size="small"
          onPress={onEdit}
        />
        <IconButton
          icon={Trash}
          color="danger"
          accessibilityLabel="Delete widget"
          onPress={handleDelete}
        />
        <IconButton icon={X} accessibilityLabel="Deselect widget" onPress={onClose} />
      </View>
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1 pr-1">
          <SegmentedControl
            accessibilityLabel="Arrange"
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
          />
        </View>
        {STEP_BUTTONS[mode].map(({ step, label, icon }) => {
          const nextLayout = applyLayoutStep(layout, shownWidget, step);
          return (
            <IconButton
              key={step}
              icon={icon}
              color="foreground"
              accessibilityLabel={label}
              isDisabled={nextLayout === null}
              onPress={() =>
                updateWorkspace((current) => saveLayout(current, nextLayout ?? layout))
              }
            />
          );
        })}
      </View>
    </ScreenFooter>
  );
}
