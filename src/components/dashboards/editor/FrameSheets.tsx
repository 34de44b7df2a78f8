import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { ReorderSheet } from '@/components/ui/ReorderSheet';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/lib/formatCount';
import { updateRecord } from '@/lib/records';
import { applySortOrder } from '@/lib/sortIndex';
import { deleteFrame } from '@/models/dashboards/dashboardEdits';
import { getFrames, getFrameWidgets } from '@/models/dashboards/dashboardQueries';
import type { Frame } from '@/models/records/dashboard';

export interface FrameSheetTarget {
  frame: Frame;
  sheet: 'menu' | 'rename' | 'reorder' | 'delete';
}

interface FrameSheetsProps extends FrameSheetTarget {
  /** Opens another of these sheets, or with `undefined` closes the open one. */
  onChangeTarget(target: FrameSheetTarget | undefined): void;
}

/** The menu of a frame and its sheets. Mounted outside the frame, which reordering may remount. */
export function FrameSheets({ frame, sheet, onChangeTarget }: FrameSheetsProps): ReactElement {
  const frames = useWorkspace((current) => getFrames(current, frame.dashboardId));
  const widgetCount = useWorkspace((current) => getFrameWidgets(current, frame.id).length);
  const updateWorkspace = useUpdateWorkspace();
  const closeSheet = (): void => onChangeTarget(undefined);
  const openSheet = (next: FrameSheetTarget['sheet']): void =>
    onChangeTarget({ frame, sheet: next });

  function updateFrames(update: (allFrames: Frame[]) => Frame[]): boolean {
    return updateWorkspace((current) => ({ ...current, frames: update(current.frames) }));
  }

  switch (sheet) {
    case 'menu':
      return (
        <MenuSheet
          title={frame.title}
          subtitle={formatCount(widgetCount, 'widget')}
          items={[
            { title: 'Rename', icon: Pencil, onPress: () => openSheet('rename') },
            frames.length > 1 && {
              title: 'Reorder frames',
              icon: ArrowUpDown,
              onPress: () => openSheet('reorder'),
            },
            {
              title: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => openSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      );
    case 'rename':
      return (
        <NameSheet
          title="Rename frame"
          initialName={frame.title}
          submitLabel="Save"
          onSubmit={(title) =>
            updateFrames((allFrames) => updateRecord(allFrames, frame.id, { title }))
          }
          onClose={closeSheet}
        />
      );
    case 'reorder':
      return (
        <ReorderSheet
          title="Reorder frames"
          items={frames.map(({ id, title }) => ({ id, name: title }))}
          onReorder={(orderedIds) =>
            updateFrames((allFrames) => applySortOrder(allFrames, orderedIds))
          }
          onClose={closeSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={`Delete ${frame.title}?`}
          message={`This deletes the frame with ${formatCount(widgetCount, 'widget')}. It cannot be undone.`}
          confirmLabel="Delete frame"
          isDestructive
          onConfirm={() => updateWorkspace((current) => deleteFrame(current, frame.id))}
          onClose={closeSheet}
        />
      );
  }
}
