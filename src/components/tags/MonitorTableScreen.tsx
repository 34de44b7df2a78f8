import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useEffect, useMemo } from 'react';

import { ServerStatusLine } from '@/components/connection/ServerStatusLine';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useServerAction } from '@/hooks/useServerAction';
import { useServerSession } from '@/hooks/useServerSession';
import { useTagPoller } from '@/hooks/useTagPoller';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { useWakeLock } from '@/hooks/useWakeLock';
import { useWorkspace } from '@/hooks/useWorkspace';
import { updateRecord } from '@/lib/records';
import { sortBySortIndex } from '@/lib/sortIndex';
import type { MonitorTable } from '@/models/records/monitoring';
import type { Server } from '@/models/records/server';

import { RefreshBar } from './RefreshBar';
import { TableBanners } from './TableBanners';
import { TableMenu } from './TableMenu';
import { TagList } from './TagList';
import { createTableSource } from './useTagReading';

interface MonitorTableScreenProps {
  server: Server;
  table: MonitorTable;
  /** Whether the user opened the table by asking for its values, which matters if it is not cyclic. */
  readsOnOpen: boolean;
}

export function MonitorTableScreen({
  server,
  table,
  readsOnOpen,
}: MonitorTableScreenProps): ReactElement {
  const updateWorkspace = useUpdateWorkspace();
  const tags = useWorkspace((document) =>
    sortBySortIndex(document.tags.filter((tag) => tag.tableId === table.id)),
  );
  const isConnected = useServerSession(server.id) !== null;
  const poller = useTagPoller(server, tags, table.cyclic);
  const source = useMemo(() => createTableSource(poller, table.cyclic), [poller, table.cyclic]);
  const [isReading, runAction] = useServerAction();
  const readTags = (): void => runAction(() => poller.readTags());
  useWakeLock(table.cyclic && tags.length > 0);

  useEffect(() => {
    if (readsOnOpen) void poller.readTags();
  }, [poller, readsOnOpen]);

  function openBrowser(): void {
    router.navigate(`/server/${server.id}/browser?tableId=${table.id}`);
  }

  function setCyclic(cyclic: boolean): void {
    updateWorkspace((document) => ({
      ...document,
      tables: updateRecord(document.tables, table.id, { cyclic }),
    }));
  }

  return (
    <Screen>
      <ScreenHeader title={table.name} subtitle={<ServerStatusLine serverId={server.id} />}>
        <IconButton icon={Plus} accessibilityLabel="Add tags" onPress={openBrowser} />
        <TableMenu
          serverId={server.id}
          table={table}
          tags={tags}
          isConnected={isConnected}
          onRead={readTags}
        />
      </ScreenHeader>
      {tags.length === 0 ? (
        <EmptyState
          icon={Tags}
          title="No tags yet"
          message="Choose variables in the Node Browser to watch and write them here."
        >
          <Button label="Browse nodes" icon={Plus} onPress={openBrowser} />
        </EmptyState>
      ) : (
        <>
          <RefreshBar
            source={source}
            pollMs={server.pollMs}
            isConnected={isConnected}
            isReading={isReading}
            onRead={readTags}
            onChangeCyclic={setCyclic}
          />
          <TableBanners server={server} tags={tags} poller={poller} />
          <TagList server={server} tags={tags} source={source} />
        </>
      )}
    </Screen>
  );
}
