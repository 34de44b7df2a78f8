import type { ServerSession } from '@/models/connection/ServerSession';
import type { EventRecord } from '@/models/events/eventRecord';
import type { ConditionState, ServerEvent } from '@/opcua/serviceTypes';
import type { EventState } from '@/stores/eventStore';

const MAX_PAST_EVENT_COUNT = 1_000;
const MAX_SEEN_EVENT_ID_COUNT = 10_000;

/** Kept for one subscription only, because a restarted server may reuse its EventIds. */
interface SubscriptionState {
  seenEventIds: Set<string>;
  /** The time of each condition's latest event since RefreshStart. `null` outside a refresh. */
  refreshTimesMs: Map<string, number> | null;
}

function getConditionKey(serverId: string, { conditionId, branchId }: ConditionState): string {
  return JSON.stringify([serverId, conditionId, branchId]);
}

function evictOldestKeys(collection: Set<string> | Map<string, unknown>, maxSize: number): void {
  for (const key of collection.keys()) {
    if (collection.size <= maxSize) return;
    collection.delete(key);
  }
}

/** The retained conditions of all servers, and a ring of the latest other events. */
export class EventLog {
  private readonly retainedConditions = new Map<string, EventRecord>();
  /** In the order of arrival. */
  private readonly pastEvents = new Map<string, EventRecord>();
  private readonly subscriptionStates = new Map<string, SubscriptionState>();
  private nextSequenceNumber = 0;

  /**
   * A repeated EventId changes no record, but counts as a repetition during a refresh. A refresh may
   * deliver a state after a newer change of the same condition (OPC 10000-9 §5.5.7).
   */
  addEvents(session: ServerSession, events: readonly ServerEvent[]): void {
    const { serverId } = session;
    const { seenEventIds, refreshTimesMs } = this.getSubscriptionState(serverId);
    for (const event of events) {
      const key = event.condition && getConditionKey(serverId, event.condition);
      if (key !== null && refreshTimesMs) {
        if (event.timeMs < (refreshTimesMs.get(key) ?? -Infinity)) continue;
        refreshTimesMs.set(key, event.timeMs);
      }
      if (seenEventIds.has(event.eventId)) continue;
      if (event.eventId !== '') seenEventIds.add(event.eventId);
      if (key === null) this.addPastEvent(serverId, event);
      else this.updateCondition({ ...event, key, serverId, session });
    }
    evictOldestKeys(this.pastEvents, MAX_PAST_EVENT_COUNT);
    evictOldestKeys(seenEventIds, MAX_SEEN_EVENT_ID_COUNT);
  }

  /** OPC 10000-9 §4.5. */
  startRefresh(serverId: string): void {
    this.getSubscriptionState(serverId).refreshTimesMs = new Map();
  }

  /** Removes the conditions that the server has not repeated since `startRefresh`. */
  endRefresh(serverId: string): void {
    const state = this.getSubscriptionState(serverId);
    if (!state.refreshTimesMs) return;
    for (const { key, eventId } of this.listRetainedConditions(serverId)) {
      if (state.refreshTimesMs.has(key)) continue;
      this.retainedConditions.delete(key);
      state.seenEventIds.delete(eventId);
    }
    state.refreshTimesMs = null;
  }

  /** The server's retained conditions are then stale until a new subscription repeats them. */
  endSubscription(serverId: string): void {
    this.subscriptionStates.delete(serverId);
    for (const record of this.listRetainedConditions(serverId)) {
      this.retainedConditions.set(record.key, { ...record, session: null });
    }
  }

  removeRecords(shouldRemove: (record: EventRecord) => boolean): void {
    for (const records of [this.retainedConditions, this.pastEvents]) {
      for (const record of records.values()) {
        if (shouldRemove(record)) records.delete(record.key);
      }
    }
  }

  createSnapshot(): Pick<EventState, 'retainedConditions' | 'pastEvents'> {
    return {
      retainedConditions: [...this.retainedConditions.values()].sort(
        (left, right) => right.timeMs - left.timeMs,
      ),
      pastEvents: [...this.pastEvents.values()].reverse(),
    };
  }

  private addPastEvent(serverId: string, event: ServerEvent): void {
    const key = String(this.nextSequenceNumber++);
    this.pastEvents.set(key, { ...event, key, serverId, session: null });
  }

  private updateCondition(record: EventRecord): void {
    const { key, serverId, condition } = record;
    const pastRecord = this.pastEvents.get(key);
    this.pastEvents.delete(key);
    if (condition?.retain) {
      this.retainedConditions.set(key, record);
      // An occurrence that has ended keeps a row of its own when the alarm returns.
      if (pastRecord && !pastRecord.condition?.active) this.addPastEvent(serverId, pastRecord);
    } else {
      this.retainedConditions.delete(key);
      this.pastEvents.set(key, { ...record, session: null });
    }
  }

  private listRetainedConditions(serverId: string): EventRecord[] {
    return [...this.retainedConditions.values()].filter((record) => record.serverId === serverId);
  }

  private getSubscriptionState(serverId: string): SubscriptionState {
    const state = this.subscriptionStates.get(serverId) ?? {
      seenEventIds: new Set(),
      refreshTimesMs: null,
    };
    this.subscriptionStates.set(serverId, state);
    return state;
  }
}
