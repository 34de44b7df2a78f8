import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowToast';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { formatCount } from '@/lib/formatCount';
import type { WorkspaceDocument } from '@/models/records/workspace';
import { duplicateWorkspace, exportWorkspace } from '@/services/workspaces/workspaceActions';

import { formatWorkspaceCounts } from './formatWorkspaceCounts';
import { WorkspaceCard } from './WorkspaceCard';

function getDeleteMessage({ servers, tags, sources, dashboards }: WorkspaceDocument): string {
  return (
    `This deletes ${formatCount(servers.length, 'server')}, ${formatCount(tags.length, 'tag')}, ` +
    `${formatCount(sources.length, 'Pub/Sub source')}, ` +
    `${formatCount(dashboards.length, 'dashboard')} and their saved passwords. ` +
    'It cannot be undone.'
  );
}

interface WorkspaceListItemProps {
  document: WorkspaceDocument;
  isActive: boolean;
  onOpen(): void;
}

/** A workspace's card with its menu and the sheets that the menu opens. */
export function WorkspaceListItem({
  document,
  isActive,
  onOpen,
}: WorkspaceListItemProps): ReactElement {
  const { id, name } = document.workspace;
  const services = useServices();
  const updateWorkspace = useUpdateWorkspace(id);
  const showError = useShowError();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function renameWorkspace(newName: string): boolean {
    return updateWorkspace((current) => ({
      ...current,
      workspace: { ...current.workspace, name: newName },
    }));
  }

  function handleDuplicate(): void {
    duplicateWorkspace(services, document).catch((error: unknown) =>
      showError(error, 'The workspace could not be duplicated.'),
    );
  }

  function handleExport(): void {
    exportWorkspace(services, document).catch((error: unknown) =>
      showError(error, 'The workspace could not be exported.'),
    );
  }

  return (
    <>
      <WorkspaceCard
        document={document}
        isActive={isActive}
        onPress={onOpen}
        onOpenMenu={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={name}
          subtitle={formatWorkspaceCounts(document)}
          items={[
            !isActive && {
              title: 'Set active',
              icon: Check,
              onPress: () => services.settingsRepository.updateSettings({ activeWorkspaceId: id }),
            },
            { title: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
            { title: 'Duplicate', icon: Copy, onPress: handleDuplicate },
            {
              title: 'Export',
              subtitle: 'A file without passwords or keys',
              icon: Share,
              onPress: handleExport,
            },
            {
              title: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <NameSheet
          title="Rename workspace"
          initialName={name}
          submitLabel="Save"
          onSubmit={renameWorkspace}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${name}?`}
          message={getDeleteMessage(document)}
          confirmLabel="Delete workspace"
          isDestructive
          onConfirm={() => services.workspaceRepository.deleteWorkspace(id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
