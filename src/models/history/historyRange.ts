import { addDays } from 'date-fns/addDays';

const MAX_RANGE_DAY_COUNT = 31;

export interface TimeRange {
  startTimeMs: number;
  endTimeMs: number;
}

/** A fixed range, or a duration that ends at the time of the read. */
export type RangeChoice = TimeRange | { durationMs: number };

/** A duration ends by the server's clock, because the server stamps its values with that clock. */
export function resolveRange(choice: RangeChoice, clockOffsetMs: number | null): TimeRange {
  if (!('durationMs' in choice)) return choice;
  const endTimeMs = Math.round(Date.now() + (clockOffsetMs ?? 0));
  return { startTimeMs: endTimeMs - choice.durationMs, endTimeMs };
}

/** Returns text for users, or `null` for a valid range. Days are those of the local calendar. */
export function getRangeError({ startTimeMs, endTimeMs }: TimeRange): string | null {
  if (endTimeMs <= startTimeMs) return 'End must be after start';
  const maxEndTimeMs = addDays(startTimeMs, MAX_RANGE_DAY_COUNT).getTime();
  return endTimeMs > maxEndTimeMs ? `Maximum ${MAX_RANGE_DAY_COUNT} days` : null;
}
