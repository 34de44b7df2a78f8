import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { useEvents } from '@/hooks/useEvents';
import { useServices } from '@/hooks/useServices';
import { useWakeLock } from '@/hooks/useWakeLock';
import { useWorkspace } from '@/hooks/useWorkspace';
import { sortBySortIndex } from '@/lib/sortIndex';
import { type EventFilter, matchesFilter, NO_EVENT_FILTER } from '@/models/events/eventFilter';
import type { EventRecord } from '@/models/events/eventRecord';
import type { Server } from '@/models/records/server';

import { EventFilterBar } from './EventFilterBar';
import { EventList } from './EventList';
import { type EventsSheet, EventsSheets } from './EventsSheets';
import { EventsTitle } from './EventsTitle';
import { FeedBanners } from './FeedBanners';
import { NoEventsState } from './NoEventsState';

/** Returns the servers of the workspace, and connects them while the screen has focus. */
function useConnectedServers(): Server[] {
  const { connectionManager } = useServices();
  const servers = useWorkspace((document) => sortBySortIndex(document.servers));
  useFocusEffect(
    useCallback(() => {
      servers.forEach(({ id }) => connectionManager.requestConnection(id));
    }, [connectionManager, servers]),
  );
  return servers;
}

/** Returns the retained conditions, then the past events, of one server or of all. */
function useServerRecords(serverId: string | undefined): EventRecord[] {
  const retainedConditions = useEvents((state) => state.retainedConditions);
  const pastEvents = useEvents((state) => state.pastEvents);
  return useMemo(
    () =>
      [...retainedConditions, ...pastEvents].filter(
        (record) => serverId === undefined || record.serverId === serverId,
      ),
    [retainedConditions, pastEvents, serverId],
  );
}

/** `serverId` limits the screen to one server. An unknown id is ignored. */
export function EventsScreen({ serverId }: { serverId?: string }): ReactElement {
  const servers = useConnectedServers();
  const selectedServer = servers.find(({ id }) => id === serverId);
  const shownServers = selectedServer ? [selectedServer] : servers;
  const records = useServerRecords(selectedServer?.id);
  const [filter, setFilter] = useState<EventFilter>(NO_EVENT_FILTER);
  const [sheet, setSheet] = useState<EventsSheet | null>(null);
  const matchingRecords = useMemo(
    () => records.filter((record) => matchesFilter(record, filter)),
    [records, filter],
  );
  const openEvent = useCallback((record: EventRecord) => setSheet({ kind: 'event', record }), []);
  const chooseSource = (id: string): void => setSheet({ kind: 'source', serverId: id });
  useWakeLock(servers.length > 0);

  return (
    <Screen>
      <EventsTitle
        servers={shownServers}
        records={records}
        onOpenOptions={() => setSheet({ kind: 'options' })}
      />
      {servers.length > 0 && (
        <EventFilterBar
          servers={servers}
          serverId={selectedServer?.id}
          filter={filter}
          onServerChange={(id) => router.setParams({ serverId: id })}
          onChange={setFilter}
        />
      )}
      {matchingRecords.length > 0 ? (
        <>
          <FeedBanners servers={shownServers} onChooseSource={chooseSource} />
          <EventList records={matchingRecords} onOpen={openEvent} />
        </>
      ) : (
        <NoEventsState
          servers={shownServers}
          onChooseSource={chooseSource}
          onClearFilters={records.length > 0 ? () => setFilter(NO_EVENT_FILTER) : undefined}
        />
      )}
      {sheet && <EventsSheets sheet={sheet} servers={servers} onChange={setSheet} />}
    </Screen>
  );
}
