import { getStatusName, isBadStatus, isGoodStatus } from '@/opcua/statusCodes';
import type { WidgetStatus } from '@/stores/nodeWidgetStore';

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

/** The unfilled part of a scale. It is translucent, so that it also shows on a tinted card. */
export const TRACK_PAINT = { color: 'stale', fillOpacity: 0.24 } as const;

export type WidgetState = keyof typeof WIDGET_STATES;

/** Returns the first state of `WIDGET_STATES` that applies. */
export function getWidgetState(status: WidgetStatus): WidgetState {
  const { statusCode, alarmState } = status;
  if (status.isMissing) return 'missing';
  if (statusCode === null) return 'waiting';
  if (status.isStale) return 'stale';
  if (isBadStatus(statusCode)) return 'bad';
  if (alarmState !== 'normal') return alarmState;
  return isGoodStatus(statusCode) ? 'normal' : 'uncertain';
}

/** Returns `undefined` unless the status is Bad. */
export function getBadStatusName({ statusCode }: WidgetStatus): string | undefined {
  return statusCode !== null && isBadStatus(statusCode) ? getStatusName(statusCode) : undefined;
}

export function hasLiveAlarm(
  status?: Pick<WidgetStatus, 'alarmState' | 'isStale'> | null,
): boolean {
  return status ? status.alarmState !== 'normal' && !status.isStale : false;
}
