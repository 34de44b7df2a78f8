import type { NodeId } from '@/opcua/builtInTypes';

import { getLineNodeId } from './nodeIds';

export interface AlarmDefinition {
  conditionId: NodeId;
  sourceName: string;
  message: string;
  severity: number;
  hasConfirmedState: boolean;
}

export const LINE_ALARMS = {
  tankLevelHigh: {
    conditionId: getLineNodeId('Filler', 'TankLevelHigh'),
    sourceName: 'Tank 1',
    message: 'Level above high limit',
    severity: 900,
    hasConfirmedState: true,
  },
  capHopperLow: {
    conditionId: getLineNodeId('Capper', 'CapHopperLow'),
    sourceName: 'Capper',
    message: 'Cap hopper low',
    severity: 500,
    hasConfirmedState: false,
  },
  motorTemperatureHigh: {
    conditionId: getLineNodeId('Filler', 'MotorTemperatureHigh'),
    sourceName: 'Drive 2',
    message: 'Motor temperature high',
    severity: 450,
    hasConfirmedState: true,
  },
  guardDoorOpen: {
    conditionId: getLineNodeId('Capper', 'GuardDoorOpen'),
    sourceName: 'Guard',
    message: 'Guard door open',
    severity: 850,
    hasConfirmedState: true,
  },
} satisfies Record<string, AlarmDefinition>;

export type AlarmName = keyof typeof LINE_ALARMS;

/** An event that belongs to no condition. */
export type PlainEvent = Pick<AlarmDefinition, 'sourceName' | 'message' | 'severity'>;

export function createNumberedEvents(eventCount: number): PlainEvent[] {
  return Array.from({ length: eventCount }, (_, eventIndex) => ({
    sourceName: 'Palletizer',
    message: `Pallet ${eventIndex + 1} completed`,
    severity: 100,
  }));
}
