import { getRangeError, resolveRange } from './historyRange';

afterEach(() => jest.useRealTimers());

it.each([
  ['2026-03-01T07:59', 'End must be after start'],
  ['2026-03-01T08:00', 'End must be after start'],
  ['2026-03-01T08:01', null],
  ['2026-04-01T08:00', null],
  ['2026-04-01T08:01', 'Maximum 31 days'],
])('gives the range from 2026-03-01T08:00 to %s the error %p', (endText, expectedError) => {
  const range = { startTimeMs: Date.parse('2026-03-01T08:00'), endTimeMs: Date.parse(endText) };

  expect(getRangeError(range)).toBe(expectedError);
});

it('ends a duration at the present time of the server’s clock', () => {
  jest.useFakeTimers({ now: 100_000 });

  expect(resolveRange({ durationMs: 1_000 }, -30_000)).toEqual({
    startTimeMs: 69_000,
    endTimeMs: 70_000,
  });
});
