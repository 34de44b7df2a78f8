import type { ServerSession } from '@/models/connection/ServerSession';
import type { EventRecord } from '@/models/events/eventRecord';
import type { ConditionState, ServerEvent } from '@/opcua/serviceTypes';

export const TEST_SESSION = { serverId: 'server-1' } as ServerSession;

export function createTestEvent(
  eventId: string,
  overrides: Partial<ServerEvent> = {},
): ServerEvent {
  return {
    eventId,
    eventTypeId: 'i=2041',
    timeMs: Date.UTC(2026, 0, 15),
    sourceName: 'Capper',
    message: 'Cap jam',
    severity: 500,
    condition: null,
    ...overrides,
  };
}

/** By default an active, unacknowledged alarm. */
export function createAlarmEvent(
  eventId: string,
  state: Partial<ConditionState> = {},
): ServerEvent {
  const condition = {
    conditionId: 'ns=3;s=CapJam',
    branchId: null,
    conditionName: 'CapJam',
    retain: true,
    active: true,
    acked: false,
    confirmed: false,
    comment: null,
    ...state,
  };
  return createTestEvent(eventId, { condition });
}

export function createAlarmRecord(state: Partial<ConditionState> = {}): EventRecord {
  return {
    ...createAlarmEvent('a', state),
    key: 'key',
    serverId: 'server-1',
    session: TEST_SESSION,
  };
}

/** The argument of `acknowledgeCondition` and `confirmCondition`. */
export function createConditionAction({ condition, eventId }: ServerEvent, comment = '') {
  return { conditionId: condition!.conditionId, eventId, comment };
}
