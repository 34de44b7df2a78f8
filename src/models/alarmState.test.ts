import { getNextAlarmState } from './alarmState';

const thresholds = { lowAlarm: 20, highAlarm: 120 };

it.each([
  ['goes high above the high threshold', 'normal', 120.1, 'high'],
  ['stays normal at the high threshold', 'normal', 120, 'normal'],
  ['goes low below the low threshold', 'normal', 19.9, 'low'],
  ['stays normal at the low threshold', 'normal', 20, 'normal'],
  ['stays high inside the hysteresis band', 'high', 119.5, 'high'],
  ['clears a high alarm 1% of the span below the threshold', 'high', 119, 'normal'],
  ['stays low inside the hysteresis band', 'low', 20.5, 'low'],
  ['clears a low alarm 1% of the span above the threshold', 'low', 21, 'normal'],
  ['goes from high directly to low', 'high', 0, 'low'],
  ['keeps an alarm for NaN', 'high', NaN, 'high'],
  ['raises no alarm for NaN', 'normal', NaN, 'normal'],
])('%s', (_title, currentState, value, expectedState) => {
  expect(getNextAlarmState(currentState, value, thresholds)).toBe(expectedState);
});

it('uses the magnitude of a single threshold as the span', () => {
  expect(getNextAlarmState('low', -199, { lowAlarm: -200 })).toBe('low');
  expect(getNextAlarmState('low', -198, { lowAlarm: -200 })).toBe('normal');
});

it('clears an alarm whose threshold was removed', () => {
  expect(getNextAlarmState('high', 85, {})).toBe('normal');
});

it('compares 64-bit integers exactly', () => {
  expect(getNextAlarmState('normal', 2n ** 53n + 1n, { highAlarm: 2 ** 53 })).toBe('high');
});
