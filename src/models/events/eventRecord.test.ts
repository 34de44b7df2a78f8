import { countAlarms, getAvailableAction } from './eventRecord';
import { createAlarmRecord } from '../../../tests/support/eventFixtures';

it.each([
  [{ acked: false, confirmed: false }, 'acknowledge'],
  [{ acked: false, active: false }, 'acknowledge'],
  [{ acked: true, confirmed: false }, 'confirm'],
  [{ acked: true, confirmed: true }, null],
  [{ acked: true, confirmed: null }, null],
  [{ acked: null, confirmed: null }, null],
])('offers a condition with %j the action %s', (state, expectedAction) => {
  expect(getAvailableAction(createAlarmRecord(state))).toBe(expectedAction);
});

it('counts a stale alarm as neither active nor unacknowledged', () => {
  const records = [createAlarmRecord(), { ...createAlarmRecord(), session: null }];

  expect(countAlarms(records)).toEqual({ activeCount: 1, unackedCount: 1, staleCount: 1 });
});
