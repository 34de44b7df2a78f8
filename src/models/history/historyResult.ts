import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

import { formatDate, formatPreciseTime, formatTime } from '@/lib/formatTime';
import type { VariableDetails } from '@/models/nodes/variableDetails';
import type { DataValue } from '@/opcua/builtInTypes';
import type { HistoryOutcome } from '@/opcua/serviceTypes';

import type { TimeRange } from './historyRange';

export const MAX_HISTORY_VALUE_COUNT = 10_000;

export interface HistoryResult extends HistoryOutcome {
  variableName: string;
  details: Pick<VariableDetails, 'dataType' | 'unit'>;
  range: TimeRange;
}

export function getSampleTimeMs(dataValue: DataValue | undefined): number | null {
  return dataValue?.sourceTimestampMs ?? dataValue?.serverTimestampMs ?? null;
}

/** Omits the date for today, the year for this year, and milliseconds that are zero. */
export function formatSampleTime(timeMs: number | null): string {
  if (timeMs === null) return 'no timestamp';
  const time = timeMs % 1_000 === 0 ? formatTime(timeMs) : formatPreciseTime(timeMs);
  if (isToday(timeMs)) return time;
  return `${isThisYear(timeMs) ? format(timeMs, 'd MMM') : formatDate(timeMs)} ${time}`;
}
