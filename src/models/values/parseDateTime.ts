import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { MAX_DATE_TIME_MS, MIN_DATE_TIME_MS } from '@/opcua/encoding/dateTime';

import { findRepeatedTime } from './findRepeatedTime';
import { formatUtcOffset } from './formatValue';
import { acceptInput, type ParseResult, rejectInput } from './parseResult';

const DATE_TIME_PATTERN =
  /^\d{4}-\d\d-\d\d[ T](\d\d:\d\d)(?::\d\d(?:[.,]\d{1,3})?)?(Z|[+-]\d\d:\d\d)?$/;
const SPACE_BEFORE_OFFSET_PATTERN = / (?=[Z+-])/;
const FRACTION_PATTERN = /[.,](\d+)/;

/** Parses an ISO 8601 date and time, in the device's time zone unless `text` has an offset. */
export function parseDateTime(text: string): ParseResult<number> {
  const trimmedText = text.trim().toUpperCase().replace(SPACE_BEFORE_OFFSET_PATTERN, '');
  const [, hoursAndMinutes, utcOffset] = DATE_TIME_PATTERN.exec(trimmedText) ?? [];
  // `parseISO` scales fractional seconds in floating point, which can lose a millisecond.
  const milliseconds = Number(FRACTION_PATTERN.exec(trimmedText)?.[1]?.padEnd(3, '0') ?? 0);
  const timeMs = parseISO(trimmedText.replace(FRACTION_PATTERN, '')).getTime() + milliseconds;
  if (hoursAndMinutes === undefined || Number.isNaN(timeMs)) {
    return rejectInput('Enter a date and time, such as 2026-11-30 14:05:00');
  }
  if (timeMs < MIN_DATE_TIME_MS || timeMs > MAX_DATE_TIME_MS) {
    return rejectInput('Enter a date in the years 1601 to 9999');
  }
  if (utcOffset !== undefined) return acceptInput(timeMs);
  if (lightFormat(timeMs, 'HH:mm') !== hoursAndMinutes) {
    return rejectInput('This time does not exist on that day in the phone’s time zone');
  }
  const offsets = findRepeatedTime(timeMs)?.map(formatUtcOffset);
  return offsets
    ? rejectInput(`This time occurs twice on that day. Add ${offsets.join(' or ')}`)
    : acceptInput(timeMs);
}
