import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

function getZoneOffsetMs(timeMs: number): number {
  return new Date(timeMs).getTimezoneOffset() * millisecondsInMinute;
}

/**
 * Returns both instants that have the local time of `timeMs`, earlier first, if the end of daylight
 * saving time repeats it in the device's time zone. Otherwise returns `null`.
 */
export function findRepeatedTime(timeMs: number): [earlierMs: number, laterMs: number] | null {
  const offsetBeforeMs = getZoneOffsetMs(timeMs - millisecondsInDay);
  const shiftMs = getZoneOffsetMs(timeMs + millisecondsInDay) - offsetBeforeMs;
  if (shiftMs <= 0) return null;
  const earlierMs = getZoneOffsetMs(timeMs) === offsetBeforeMs ? timeMs : timeMs - shiftMs;
  const laterMs = earlierMs + shiftMs;
  return getZoneOffsetMs(earlierMs) < getZoneOffsetMs(laterMs) ? [earlierMs, laterMs] : null;
}
