import { EventLog } from './EventLog';
import {
  createAlarmEvent,
  createTestEvent,
  TEST_SESSION,
} from '../../../tests/support/eventFixtures';

const { serverId } = TEST_SESSION;
const OTHER_SESSION = { ...TEST_SESSION, serverId: 'server-2' };
const ENDED_STATE = { retain: false, active: false, acked: true, confirmed: true };

function createLog(...events) {
  const log = new EventLog();
  log.addEvents(TEST_SESSION, events);
  return log;
}

function listEventIds(log: EventLog) {
  const { retainedConditions, pastEvents } = log.createSnapshot();
  return {
    retained: retainedConditions.map(({ eventId }) => eventId),
    past: pastEvents.map(({ eventId }) => eventId),
  };
}

function createPlainEvents(eventCount: number) {
  return Array.from({ length: eventCount }, (_, index) => createTestEvent(String(index)));
}

function refreshConditions(log: EventLog, ...repeatedEvents) {
  log.startRefresh(serverId);
  log.addEvents(TEST_SESSION, repeatedEvents);
  log.endRefresh(serverId);
}

describe('past events', () => {
  it('keeps the latest 1,000, newest first', () => {
    const { past } = listEventIds(createLog(...createPlainEvents(1_200)));

    expect([past.length, past[0], past.at(-1)]).toEqual([1_000, '1199', '200']);
  });

  it('ignores a repeated eventId', () => {
    expect(listEventIds(createLog(createTestEvent('a'), createTestEvent('a'))).past).toEqual(['a']);
  });

  it('keeps every event of a server that sends no eventId', () => {
    expect(listEventIds(createLog(createTestEvent(''), createTestEvent(''))).past).toHaveLength(2);
  });

  it('keeps equal eventIds of two servers', () => {
    const log = createLog(createTestEvent('a'));

    log.addEvents(OTHER_SESSION, [createTestEvent('a')]);

    expect(listEventIds(log).past).toHaveLength(2);
  });
});

describe('conditions', () => {
  it('never evicts a retained condition', () => {
    const log = createLog(createAlarmEvent('alarm'), ...createPlainEvents(2_000));

    expect(listEventIds(log).retained).toEqual(['alarm']);
  });

  it('replaces the record of a condition by its next event', () => {
    const log = createLog(createAlarmEvent('a'), createAlarmEvent('b', { acked: true }));

    expect(listEventIds(log)).toEqual({ retained: ['b'], past: [] });
  });

  it('keeps one record for each branch', () => {
    const log = createLog(createAlarmEvent('a'), createAlarmEvent('b', { branchId: 'ns=1;i=7' }));

    expect(listEventIds(log).retained).toEqual(['a', 'b']);
  });

  it('moves a condition that is no longer retained to the past events', () => {
    const log = createLog(createAlarmEvent('a'), createAlarmEvent('b', ENDED_STATE));

    expect(listEventIds(log)).toEqual({ retained: [], past: ['b'] });
  });

  it('keeps an ended occurrence when the alarm returns', () => {
    const log = createLog(createAlarmEvent('a', ENDED_STATE), createAlarmEvent('b'));

    expect(listEventIds(log)).toEqual({ retained: ['b'], past: ['a'] });
  });

  it('adds no second record when a server briefly clears Retain of an active alarm', () => {
    const log = createLog(createAlarmEvent('a', { retain: false }), createAlarmEvent('b'));

    expect(listEventIds(log)).toEqual({ retained: ['b'], past: [] });
  });
});

describe('refresh', () => {
  it('removes a condition that the server does not repeat', () => {
    const log = createLog(createAlarmEvent('a'));

    refreshConditions(log);

    expect(listEventIds(log).retained).toEqual([]);
  });

  it('keeps a condition that the server repeats with the same eventId', () => {
    const log = createLog(createAlarmEvent('a'));

    refreshConditions(log, createAlarmEvent('a'));

    expect(listEventIds(log)).toEqual({ retained: ['a'], past: [] });
  });

  it('does not let a repeated older event overwrite a newer one', () => {
    const log = createLog(createAlarmEvent('a'));

    refreshConditions(log, createAlarmEvent('b', { acked: true }), createAlarmEvent('a'));

    expect(listEventIds(log).retained).toEqual(['b']);
  });

  it('does not let the state from the refresh overwrite a change that arrived before it', () => {
    const log = createLog();
    const newerEvent = { ...createAlarmEvent('newer'), timeMs: 2_000 };
    const olderEvent = { ...createAlarmEvent('older', { acked: true }), timeMs: 1_000 };

    refreshConditions(log, newerEvent, olderEvent);

    expect(listEventIds(log).retained).toEqual(['newer']);
  });

  it('accepts an earlier time after the refresh, because the clock may have been set back', () => {
    const log = createLog();
    refreshConditions(log, { ...createAlarmEvent('first'), timeMs: 2_000 });

    log.addEvents(TEST_SESSION, [{ ...createAlarmEvent('second'), timeMs: 1_000 }]);

    expect(listEventIds(log).retained).toEqual(['second']);
  });

  it('restores a removed condition that a later refresh repeats', () => {
    const log = createLog(createAlarmEvent('a'));
    refreshConditions(log);

    refreshConditions(log, createAlarmEvent('a'));

    expect(listEventIds(log).retained).toEqual(['a']);
  });

  it('leaves the conditions of other servers', () => {
    const log = createLog();
    log.addEvents(OTHER_SESSION, [createAlarmEvent('a')]);

    refreshConditions(log);

    expect(listEventIds(log).retained).toEqual(['a']);
  });

  it('takes the state from a restarted server that reuses an eventId', () => {
    const log = createLog(createAlarmEvent('a', { acked: true }));
    log.endSubscription(serverId);

    refreshConditions(log, createAlarmEvent('a', { acked: false }));

    expect(log.createSnapshot().retainedConditions).toMatchObject([
      { session: TEST_SESSION, condition: { acked: false } },
    ]);
  });
});
