import { useEffect } from 'react';
import { useStore } from 'zustand';

import {
  type AlarmLogEntry,
  type DiscoveredWriter,
  EMPTY_STATISTICS,
  type LiveField,
  type PubSubState,
  type SourceStatistics,
  type SourceStatus,
  STOPPED_STATUS,
  WAITING_FIELD,
} from '@/stores/pubSubStore';

import { useServices } from './useServices';

const EMPTY_LIST: readonly never[] = [];

/** `selector` must return a primitive or a part of the state, not a new object. */
export function usePubSubState<Value>(selector: (state: PubSubState) => Value): Value {
  return useStore(useServices().pubSubReceiver.store, selector);
}

/** Accepts the id of a field record or a `DiscoveredField.key`. */
export function useLiveField(fieldIdOrKey: string): LiveField {
  return usePubSubState((state) => state.liveFields.get(fieldIdOrKey) ?? WAITING_FIELD);
}

export function useFieldTrend(fieldId: string): readonly number[] {
  return usePubSubState((state) => state.trends.get(fieldId) ?? EMPTY_LIST);
}

/** Newest first. */
export function useAlarmLog(): readonly AlarmLogEntry[] {
  return usePubSubState((state) => state.alarmLog);
}

export function useDiscoveredWriters(sourceId: string): readonly DiscoveredWriter[] {
  return usePubSubState((state) => state.writers.get(sourceId) ?? EMPTY_LIST);
}

export function useSourceStatus(sourceId: string): SourceStatus {
  return usePubSubState((state) => state.statuses.get(sourceId) ?? STOPPED_STATUS);
}

export function useSourceStatistics(sourceId: string): SourceStatistics {
  return usePubSubState((state) => state.statistics.get(sourceId) ?? EMPTY_STATISTICS);
}

/** Starts the sources unless the user has stopped them. They keep running after the unmount. */
export function useStartedSources(sourceIds: readonly string[]): void {
  const { pubSubReceiver } = useServices();
  useEffect(() => pubSubReceiver.requestSources(sourceIds), [pubSubReceiver, sourceIds]);
}
