import { useStore } from 'zustand';

import { type EventRecord, isRetained } from '@/models/events/eventRecord';
import type { EventState } from '@/stores/eventStore';

import { useServices } from './useServices';

/** `selector` must return a primitive or an object that the store holds. */
export function useEvents<T>(selector: (state: EventState) => T): T {
  return useStore(useServices().eventMonitor.store, selector);
}

/** Whether at least one of `servers` has a working event subscription. */
export function useIsReceivingEvents(servers: readonly { id: string }[]): boolean {
  return useEvents(({ feedStatuses }) =>
    servers.some(({ id }) => feedStatuses[id]?.state === 'subscribed'),
  );
}

/** Whether the server may have newer events that the app has not received. */
export function useIsEventStale(record: EventRecord): boolean {
  const isReceiving = useIsReceivingEvents([{ id: record.serverId }]);
  return isRetained(record) ? record.session === null : !isReceiving;
}
