import { type EventRecord, isUnacked } from './eventRecord';

/** The lowest severity of each third of the range from 1 to 1000 (OPC 10000-5 §6.4.2). */
export const MIN_SEVERITIES = { Low: 1, Medium: 334, High: 667 } as const;
export type SeverityLevel = keyof typeof MIN_SEVERITIES;

export function getSeverityLevel(severity: number): SeverityLevel {
  if (severity >= MIN_SEVERITIES.High) return 'High';
  return severity >= MIN_SEVERITIES.Medium ? 'Medium' : 'Low';
}

export interface EventFilter {
  isUnackedOnly: boolean;
  minSeverityLevel: SeverityLevel;
}

export const NO_EVENT_FILTER: EventFilter = { isUnackedOnly: false, minSeverityLevel: 'Low' };

export function matchesFilter(record: EventRecord, filter: EventFilter): boolean {
  return (
    record.severity >= MIN_SEVERITIES[filter.minSeverityLevel] &&
    (!filter.isUnackedOnly || isUnacked(record))
  );
}
