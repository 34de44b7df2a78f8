import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ServerIcon from 'lucide-react-native/icons/server';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { NetworkSummary } from '@/components/connection/NetworkSummary';
import { Screen } from '@/components/layout/Screen';
import { TabTitle } from '@/components/layout/TabTitle';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { sortBySortIndex } from '@/lib/sortIndex';

import { ServerCard } from './ServerCard';
import { TreeMenuSheet } from './TreeMenuSheet';
import type { TreeSheet } from './treeSheet';
import {
  AddChildSheet,
  DeleteRecordSheet,
  RenameRecordSheet,
  ReorderSiblingsSheet,
} from './TreeSheets';

function openNewServerForm(): void {
  router.navigate('/server/new');
}

export function WorkspaceTreeScreen(): ReactElement {
  const servers = useWorkspace((document) => sortBySortIndex(document.servers));
  const [sheet, setSheet] = useState<TreeSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen>
      <TabTitle title="Servers" subtitle={<NetworkSummary />}>
        {servers.length > 0 && (
          <Button
            label="Add"
            accessibilityLabel="Add server"
            icon={Plus}
            variant="outline"
            size="small"
            onPress={openNewServerForm}
          />
        )}
      </TabTitle>
      {servers.length === 0 ? (
        <EmptyState
          icon={ServerIcon}
          title="Add your first server"
          message="Enter the address of a PLC or another OPC UA server, then browse it for tags."
        >
          <Button label="Add server" icon={Plus} onPress={openNewServerForm} />
        </EmptyState>
      ) : (
        <ScrollView contentContainerClassName="gap-3 px-4 pb-safe-offset-4">
          {servers.map((server) => (
            <ServerCard key={server.id} server={server} onOpenSheet={setSheet} />
          ))}
        </ScrollView>
      )}
      {sheet?.kind === 'menu' && (
        <TreeMenuSheet
          record={sheet}
          onSelect={(kind) => setSheet({ ...sheet, kind })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'addChild' && <AddChildSheet record={sheet} onClose={closeSheet} />}
      {sheet?.kind === 'rename' && <RenameRecordSheet record={sheet} onClose={closeSheet} />}
      {sheet?.kind === 'reorder' && <ReorderSiblingsSheet record={sheet} onClose={closeSheet} />}
      {sheet?.kind === 'delete' && <DeleteRecordSheet record={sheet} onClose={closeSheet} />}
    </Screen>
  );
}
