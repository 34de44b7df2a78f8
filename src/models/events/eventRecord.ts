import type { ServerSession } from '@/models/connection/ServerSession';
import type { ServerEvent } from '@/opcua/serviceTypes';

/** One row of the event list: an event, or the latest event of one branch of a condition. */
export interface EventRecord extends ServerEvent {
  /** Stays the same while the state of a condition changes. */
  key: string;
  serverId: string;
  /**
   * The session in which a retained condition is up to date. `null` once its subscription has
   * ended, and for every other event.
   */
  session: ServerSession | null;
}

export type AlarmAction = 'acknowledge' | 'confirm';

export function isRetained({ condition }: ServerEvent): boolean {
  return condition?.retain === true;
}

export function isUnacked(event: ServerEvent): boolean {
  return isRetained(event) && event.condition?.acked === false;
}

/** A condition without a ConfirmedState is never confirmed (OPC 10000-9 §5.7.2). */
export function getAvailableAction({ condition, session }: EventRecord): AlarmAction | null {
  if (!condition || !session) return null;
  if (condition.acked === false) return 'acknowledge';
  return condition.acked && condition.confirmed === false ? 'confirm' : null;
}

interface AlarmCounts {
  activeCount: number;
  unackedCount: number;
  /** The conditions whose present state is unknown. The other counts exclude them. */
  staleCount: number;
}

export function countAlarms(retainedConditions: readonly EventRecord[]): AlarmCounts {
  const liveRecords = retainedConditions.filter(({ session }) => session !== null);
  return {
    activeCount: liveRecords.filter(({ condition }) => condition?.active).length,
    unackedCount: liveRecords.filter(isUnacked).length,
    staleCount: retainedConditions.length - liveRecords.length,
  };
}
