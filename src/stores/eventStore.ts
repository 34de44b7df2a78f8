import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EventRecord } from '@/models/events/eventRecord';
import type { StatusCode } from '@/opcua/builtInTypes';

/** The state of the event subscription of one connected server. */
export type FeedStatus =
  | { state: 'subscribing' }
  /** `refreshRefusal` is set while earlier alarms may be missing: ConditionRefresh was refused. */
  | { state: 'subscribed'; refreshRefusal?: StatusCode }
  /** The notifier reports no events. */
  | { state: 'unsupported' }
  /** The notifier that the user chose no longer resolves. */
  | { state: 'notifierMissing' }
  /** `cause` is text for users. */
  | { state: 'failed'; cause: string };

export interface EventState {
  /** Newest first by event time. */
  retainedConditions: readonly EventRecord[];
  /** Newest first by arrival, because the clocks of two servers may disagree. */
  pastEvents: readonly EventRecord[];
  /** Keyed by server id. A server without a session has no entry. */
  feedStatuses: Record<string, FeedStatus | undefined>;
}

export function createEventStore(): StoreApi<EventState> {
  return createStore<EventState>(() => ({
    retainedConditions: [],
    pastEvents: [],
    feedStatuses: {},
  }));
}

export function findRecord(state: EventState, key: string): EventRecord | undefined {
  const hasKey = (record: EventRecord): boolean => record.key === key;
  return state.retainedConditions.find(hasKey) ?? state.pastEvents.find(hasKey);
}
