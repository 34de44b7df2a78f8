import { runInThisContext } from 'node:vm';

import { formatDateTimeValue } from './formatValue';
import { parseDateTime } from './parseDateTime';

/** Jest gives each test file a copy of `process.env`, and only the original sets the time zone. */
const hostEnvironment = runInThisContext('process.env');
const initialTimeZone = hostEnvironment.TZ;

beforeAll(() => {
  hostEnvironment.TZ = 'Europe/Berlin';
});

afterAll(() => {
  if (initialTimeZone === undefined) delete hostEnvironment.TZ;
  else hostEnvironment.TZ = initialTimeZone;
});

it('rejects a time that the start of daylight saving time skips', () => {
  expect(parseDateTime('2026-03-29 02:30').message).toContain('does not exist');
});

it('asks for the offset of a time that the end of daylight saving time repeats', () => {
  expect(parseDateTime('2026-10-25 02:30').message).toContain('+02:00 or +01:00');
});

it.each([
  [Date.UTC(2026, 9, 24, 23, 59), '2026-10-25 01:59:00'],
  [Date.UTC(2026, 9, 25, 0, 30), '2026-10-25 02:30:00+02:00'],
  [Date.UTC(2026, 9, 25, 1, 30), '2026-10-25 02:30:00+01:00'],
  [Date.UTC(2026, 9, 25, 2, 0), '2026-10-25 03:00:00'],
])('round-trips timeMs %d as %j', (timeMs, expectedText) => {
  expect(formatDateTimeValue(timeMs)).toBe(expectedText);
  expect(parseDateTime(expectedText).value).toBe(timeMs);
});

it('accepts a space before the offset', () => {
  expect(parseDateTime('2026-10-25 02:30 +01:00').value).toBe(Date.UTC(2026, 9, 25, 1, 30));
});
