import { type AlarmAction, type EventRecord, getAvailableAction, isRetained } from './eventRecord';

export type ActionRestriction = 'stale' | 'unnecessary' | 'superseded';

/**
 * Returns why `action` cannot be sent for the event that the user sees, or `null` if it can.
 * `latestRecord` is the present record of the same condition and branch.
 */
export function getActionRestriction(
  action: AlarmAction,
  shownEventId: string,
  latestRecord: EventRecord | undefined,
): ActionRestriction | null {
  if (!latestRecord || !isRetained(latestRecord)) return 'unnecessary';
  if (latestRecord.session === null) return 'stale';
  if (getAvailableAction(latestRecord) !== action) return 'unnecessary';
  return latestRecord.eventId === shownEventId ? null : 'superseded';
}
