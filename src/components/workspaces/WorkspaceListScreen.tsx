import { router } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout/Screen';
import { SettingsButton } from '@/components/layout/SettingsButton';
import { TabTitle } from '@/components/layout/TabTitle';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

import { ImportWorkspaceButton } from './ImportWorkspaceButton';
import { NewWorkspaceSheet } from './NewWorkspaceSheet';
import { UnreadableEntryNotice } from './UnreadableEntryNotice';
import { WorkspaceListItem } from './WorkspaceListItem';

export function WorkspaceListScreen(): ReactElement {
  const { recordStorage, settingsRepository, workspaceRepository } = useServices();
  const { documents, activeDocument } = useStore(workspaceRepository.store);
  const unreadableEntries = useStore(recordStorage.store, (state) => state.unreadableEntries);
  const [isCreating, setIsCreating] = useState(false);

  function openWorkspace(workspaceId: string): void {
    settingsRepository.updateSettings({ activeWorkspaceId: workspaceId });
    router.navigate('/servers');
  }

  return (
    <Screen>
      <View className="w-full max-w-2xl flex-1 self-center">
        <TabTitle title="Workspaces">
          <View className="-mr-3">
            <SettingsButton />
          </View>
        </TabTitle>
        {documents.length === 0 && unreadableEntries.length === 0 ? (
          <EmptyState
            icon={Network}
            title="Create your first workspace"
            message="A workspace keeps the servers, tags and dashboards of one line or site."
          />
        ) : (
          <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
            {unreadableEntries.map((entry) => (
              <UnreadableEntryNotice key={entry.key} entry={entry} />
            ))}
            {documents.map((document) => (
              <WorkspaceListItem
                key={document.workspace.id}
                document={document}
                isActive={document === activeDocument}
                onOpen={() => openWorkspace(document.workspace.id)}
              />
            ))}
          </ScrollView>
        )}
        <View className="gap-2.5 px-4 pt-3 pb-safe-offset-4">
          <Button label="New workspace" icon={Plus} onPress={() => setIsCreating(true)} />
          <ImportWorkspaceButton onOpen={openWorkspace} />
          <Text variant="secondary" color="foreground-muted" className="pt-1 text-center">
            Everything stays on this phone.
          </Text>
        </View>
      </View>
      {isCreating && (
        <NewWorkspaceSheet onCreate={openWorkspace} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
