import { shallow } from 'zustand/vanilla/shallow';

import type { LiveField, PubSubState } from '@/stores/pubSubStore';

import type { AlarmLog } from './AlarmLog';
import type { SourceSession } from './SourceSession';

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

/** Returns the current state, which shares every unchanged part with `previous`. */
export function createSnapshot(
  previous: PubSubState,
  sessions: readonly SourceSession[],
  alarmLog: AlarmLog,
  nowMs: number,
): PubSubState {
  function mapSessions<Value>(getValue: (session: SourceSession) => Value): Map<string, Value> {
    return new Map(sessions.map((session) => [session.source.id, getValue(session)]));
  }

  const liveFields = new Map<string, LiveField>();
  const trends = new Map<string, readonly number[]>();
  for (const { reader } of sessions) {
    reader.collectLiveFields(nowMs, liveFields);
    reader.monitors.forEach(({ trend }, fieldId) => trends.set(fieldId, trend));
  }
  const statuses = mapSessions((session) => session.getStatus(nowMs));
  const statistics = mapSessions(({ reader }) => reader.counters.getSnapshot());
  const writers = mapSessions(({ reader }) => reader.getWriters());

  return reuseIfEqual(previous, {
    statuses: reuseIfEqual(previous.statuses, statuses),
    statistics: reuseIfEqual(previous.statistics, statistics),
    writers: reuseIfEqual(previous.writers, writers),
    liveFields: reuseIfEqual(previous.liveFields, liveFields),
    trends: reuseIfEqual(previous.trends, trends),
    alarmLog: alarmLog.getEntries(),
  });
}
