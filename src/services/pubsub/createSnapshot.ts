import { shallow } from 'zustand/vanilla/shallow';

import type { PubSubState } from '@/stores/pubSubStore';

import type { AlarmLog } from './AlarmLog';
import type { LiveFieldTable } from './LiveFieldTable';
import type { SourceSession } from './SourceSession';

interface SnapshotInputs {
  sessions: readonly SourceSession[];
  liveFields: LiveFieldTable;
  trends: PubSubState['trends'];
  alarmLog: AlarmLog;
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

/** Returns `previous` if no trend has changed. */
export function collectTrends(
  previous: PubSubState['trends'],
  sessions: Iterable<SourceSession>,
): PubSubState['trends'] {
  const trends = new Map<string, readonly number[]>();
  for (const { reader } of sessions) {
    reader.monitors.forEach(({ trend }, fieldId) => trends.set(fieldId, trend));
  }
  return reuseIfEqual(previous, trends);
}

/** Returns the current state, which shares every unchanged part with `previous`. */
export function createSnapshot(
  previous: PubSubState,
  { sessions, liveFields, trends, alarmLog }: SnapshotInputs,
  nowMs: number,
): PubSubState {
  function mapSessions<Value>(getValue: (session: SourceSession) => Value): Map<string, Value> {
    return new Map(sessions.map((session) => [session.source.id, getValue(session)]));
  }

  const hasChangedFields = liveFields.updateEntries(nowMs);
  const statuses = mapSessions((session) => session.getStatus(nowMs));
  const statistics = mapSessions(({ reader }) => reader.counters.getSnapshot());
  const writers = mapSessions(({ reader }) => reader.getWriters());
  const state = {
    statuses: reuseIfEqual(previous.statuses, statuses),
    statistics: reuseIfEqual(previous.statistics, statistics),
    writers: reuseIfEqual(previous.writers, writers),
    liveFields: liveFields.entries,
    trends,
    alarmLog: alarmLog.getEntries(),
  };
  return hasChangedFields ? state : reuseIfEqual(previous, state);
}
