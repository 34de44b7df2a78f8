import Binary from 'lucide-react-native/icons/binary';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useSourceStatus } from '@/hooks/usePubSub';
import { useServices } from '@/hooks/useServices';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { deleteSource } from '@/models/pubsub/sourceEdits';
import type { PubSubSource } from '@/models/records/pubSub';

import { openLayoutEditor, openSourceEditor } from './sourceRoutes';

interface SourceMenuButtonProps {
  source: PubSubSource;
  className?: string;
  onDeleted?(): void;
}

export function SourceMenuButton({
  source,
  className,
  onDeleted,
}: SourceMenuButtonProps): ReactElement {
  const { id, name } = source;
  const { pubSubReceiver } = useServices();
  const updateWorkspace = useUpdateWorkspace();
  const isStopped = useSourceStatus(id).state === 'stopped';
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);

  function confirmDeletion(): void {
    if (updateWorkspace((document) => deleteSource(document, id))) onDeleted?.();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={`Menu for ${name}`}
        className={className}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={name}
          items={[
            isStopped
              ? { title: 'Start', icon: Play, onPress: () => pubSubReceiver.startSource(id) }
              : { title: 'Stop', icon: Pause, onPress: () => pubSubReceiver.stopSource(id) },
            { title: 'Edit source', icon: Pencil, onPress: () => openSourceEditor(id) },
            source.encoding === 'uadp' && {
              title: 'Add RawData layout',
              icon: Binary,
              onPress: () => openLayoutEditor(id),
            },
            {
              title: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${name}?`}
          message="Its settings, field names and thresholds are deleted. Widgets that show its fields stay empty until you choose other fields for them."
          confirmLabel="Delete source"
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
