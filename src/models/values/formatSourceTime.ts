import { isToday } from 'date-fns/isToday';

import { formatDateTime, formatPreciseTime } from '@/lib/formatTime';

/** Includes the date unless it is today, so that an old value does not look recent. */
export function formatSourceTime(timeMs: number | null): string {
  if (timeMs === null) return 'no timestamp';
  return isToday(timeMs) ? formatPreciseTime(timeMs) : formatDateTime(timeMs);
}
