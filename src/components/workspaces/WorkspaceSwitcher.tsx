import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useWorkspace } from '@/hooks/useWorkspace';

import { formatWorkspaceCounts } from './formatWorkspaceCounts';

/** Shows the active workspace's name, and opens a sheet that activates another one. */
export function WorkspaceSwitcher(): ReactElement {
  const { settingsRepository, workspaceRepository } = useServices();
  const documents = useStore(workspaceRepository.store, (state) => state.documents);
  const { id, name } = useWorkspace((document) => document.workspace);
  const [isOpen, setIsOpen] = useState(false);

  function openWorkspaceList(): void {
    setIsOpen(false);
    router.dismissTo('/');
  }

  return (
    <>
      <HapticPressable
        aria-label={`Workspace: ${name}`}
        className="min-h-11 shrink flex-row items-center gap-1.5 rounded-lg px-3 active:bg-surface-muted"
        onPress={() => setIsOpen(true)}
      >
        <Text variant="subheading" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Icon icon={ChevronsUpDown} size={16} />
      </HapticPressable>
      {isOpen && (
        <OptionSheet
          title="Switch workspace"
          options={documents.map((document) => ({
            value: document.workspace.id,
            label: document.workspace.name,
            description: formatWorkspaceCounts(document),
          }))}
          value={id}
          onSelect={(activeWorkspaceId) => settingsRepository.updateSettings({ activeWorkspaceId })}
          onClose={() => setIsOpen(false)}
        >
          <Button label="Manage workspaces" variant="outline" onPress={openWorkspaceList} />
        </OptionSheet>
      )}
    </>
  );
}
