import { formatWidgetValue } from '@/models/dashboards/widgetValue';
import { NO_VALUE_TEXT } from '@/models/values/formatValue';
import { getStatusName, isBadStatus, isGoodStatus } from '@/opcua/statusCodes';
import type { WidgetReading } from '@/stores/nodeWidgetStore';

/** `fillColor` is the colour of an arc, a bar or a line. */
export const WIDGET_STATES = {
  missing: { label: 'Missing', textColor: 'stale', fillColor: 'stale' },
  waiting: { label: 'Waiting', textColor: 'stale', fillColor: 'stale' },
  stale: { label: 'Stale', textColor: 'stale', fillColor: 'stale' },
  bad: { label: 'Bad', textColor: 'danger', fillColor: 'stale' },
  high: { label: 'High', textColor: 'danger', fillColor: 'danger' },
  low: { label: 'Low', textColor: 'danger', fillColor: 'danger' },
  uncertain: { label: 'Uncertain', textColor: 'warning', fillColor: 'warning' },
  normal: { label: 'Normal', textColor: 'foreground', fillColor: 'chart-series' },
} as const;

export type WidgetState = keyof typeof WIDGET_STATES;

/** Returns the first state of `WIDGET_STATES` that applies. */
export function getWidgetState(reading: WidgetReading): WidgetState {
  const { dataValue, alarmState } = reading;
  if (reading.isMissing) return 'missing';
  if (dataValue === null) return 'waiting';
  if (reading.isStale) return 'stale';
  if (isBadStatus(dataValue.statusCode)) return 'bad';
  if (alarmState !== 'normal') return alarmState;
  return isGoodStatus(dataValue.statusCode) ? 'normal' : 'uncertain';
}

export function hasBadStatus({ dataValue }: WidgetReading): boolean {
  return dataValue !== null && isBadStatus(dataValue.statusCode);
}

/** The name of a Bad status replaces the value, which is then meaningless. */
export function formatReading(
  reading: WidgetReading,
  decimals: number,
  maxLength?: number,
): string {
  const { dataValue, valueName } = reading;
  if (dataValue === null) return NO_VALUE_TEXT;
  if (hasBadStatus(reading)) return getStatusName(dataValue.statusCode);
  return valueName ?? formatWidgetValue(dataValue, decimals, maxLength);
}

/** Returns an empty string when there is no value that the unit could apply to. */
export function getUnit({ unit = '' }: { unit?: string }, reading: WidgetReading): string {
  return reading.dataValue === null || hasBadStatus(reading) ? '' : unit;
}

export function hasLiveAlarm(reading: WidgetReading | null | undefined): boolean {
  return reading ? reading.alarmState !== 'normal' && !reading.isStale : false;
}
