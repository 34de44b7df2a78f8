import { formatEventTime, getEventTitle, listStateLabels } from './formatEvent';
import { createAlarmEvent, createTestEvent } from '../../../tests/support/eventFixtures';

afterEach(() => jest.useRealTimers());

it.each([
  ['CapJam', createAlarmEvent('a')],
  ['Audit record of an acknowledgement', createTestEvent('a', { eventTypeId: 'i=8944' })],
  ['Event without a message', createTestEvent('a')],
])('titles an event with an empty message "%s"', (expectedTitle, event) => {
  expect(getEventTitle({ ...event, message: '' })).toBe(expectedTitle);
});

it.each([
  [{ acked: false, confirmed: true }, ['Active', 'Unacknowledged']],
  [{ acked: true, confirmed: null }, ['Active', 'Acked']],
  [{ active: false, acked: true, confirmed: true }, ['Cleared', 'Confirmed']],
  [{ active: null, acked: null, confirmed: null }, []],
])('labels the state %j as %j', (state, expectedLabels) => {
  expect(listStateLabels(createAlarmEvent('a', state).condition!)).toEqual(expectedLabels);
});

it.each([
  [new Date(2026, 5, 10, 9, 41, 7), '09:41:07'],
  [new Date(2026, 5, 9, 9, 41, 7), '9 Jun 09:41'],
  [new Date(2012, 0, 1, 9, 41, 7), '1 Jan 2012'],
])('formats the event time %p as %s', (date, expectedText) => {
  jest.useFakeTimers({ now: new Date(2026, 5, 10, 12) });

  expect(formatEventTime(date.getTime())).toBe(expectedText);
});
