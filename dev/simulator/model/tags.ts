import type { BuiltInTypeName, NodeId, StatusCode, Variant } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { addSpikesAndGaps, createHistory, type HistorySource } from './history';
import { LineNodeIds, LineTypeIds } from './nodeIds';
import { createSignal, getBottleCount } from './signals';

export type TagValue = Variant['value'];

/** A variable, described once for the simulator and the fake server. */
export interface TagDefinition {
  typeName: BuiltInTypeName;
  /** Defaults to the DataType of `typeName`. */
  dataTypeId?: NodeId;
  /** A constant, or a function of time that applies until the value is set. */
  value: TagValue | ((timeMs: number) => TagValue);
  statusCode?: StatusCode;
  /** Whether AccessLevel has CurrentWrite. */
  isWritable?: boolean;
  /** Whether UserAccessLevel has CurrentWrite. Defaults to `isWritable`. */
  isUserWritable?: boolean;
  /** The Bad status with which the server refuses every write. */
  writeStatusCode?: StatusCode;
  unit?: string;
  range?: { low: number; high: number };
  history?: HistorySource;
}

export function getCurrentValue<Value>(source: Value | ((timeMs: number) => Value)): Value {
  return source instanceof Function ? source(Date.now()) : source;
}

const getTankLevel = createSignal(62, 1, [16, 21_600], [7, 7_700], [2, 410], [0.8, 13]);
const getTemperature = createSignal(4.2, 2, [0.4, 5_300], [0.1, 170], [0.06, 11]);
const getTorque = createSignal(1.8, 2, [0.12, 7]);

function isPumpRunning(timeMs: number): boolean {
  return timeMs % 600_000 < 420_000;
}

export const LINE_TAGS: Record<NodeId, TagDefinition> = {
  [LineNodeIds.tankLevel]: {
    typeName: 'Float',
    value: getTankLevel,
    unit: '%',
    range: { low: 0, high: 100 },
    history: createHistory(getTankLevel),
  },
  [LineNodeIds.productTemperature]: {
    typeName: 'Double',
    value: getTemperature,
    unit: '°C',
    range: { low: 0, high: 20 },
    history: addSpikesAndGaps(createHistory(getTemperature), 12.5),
  },
  [LineNodeIds.speedSetpoint]: { typeName: 'Int16', value: 1200, isWritable: true, unit: 'rpm' },
  [LineNodeIds.actualSpeed]: {
    typeName: 'Int16',
    value: createSignal(1196, 0, [9, 17]),
    unit: 'rpm',
    range: { low: 0, high: 1500 },
  },
  [LineNodeIds.inletValveOpen]: { typeName: 'Boolean', value: true, isWritable: true },
  [LineNodeIds.linePressure]: {
    typeName: 'Float',
    value: 2.31,
    statusCode: StatusCodes.UncertainLastUsableValue,
    unit: 'bar',
    range: { low: 0, high: 6 },
  },
  [LineNodeIds.flowRate]: {
    typeName: 'Float',
    value: null,
    statusCode: StatusCodes.BadSensorFailure,
    unit: 'l/min',
  },
  [LineNodeIds.recipe]: {
    typeName: 'String',
    dataTypeId: LineTypeIds.vendorString,
    value: 'Still 500',
    isWritable: true,
  },
  [LineNodeIds.bottlesFilled]: { typeName: 'UInt32', value: getBottleCount },
  // 2^53 + 1 is the first integer that a `number` cannot represent.
  [LineNodeIds.encoderPulses]: { typeName: 'UInt64', value: 9007199254740993n, isWritable: true },
  [LineNodeIds.fillMode]: {
    typeName: 'Int32',
    dataTypeId: LineTypeIds.fillMode,
    value: 1,
    isWritable: true,
  },
  [LineNodeIds.fillVolume]: { typeName: 'Float', value: 500.1, isWritable: true, unit: 'ml' },
  [LineNodeIds.nozzleOffsets]: {
    typeName: 'Int16',
    value: [0, 4, -3, 2, 0, -1],
    isWritable: true,
    unit: 'ms',
  },
  [LineNodeIds.pumpRunning]: {
    typeName: 'Boolean',
    value: isPumpRunning,
    history: createHistory(isPumpRunning),
  },
  [LineNodeIds.lastCleaning]: {
    typeName: 'DateTime',
    value: Date.UTC(2026, 10, 12, 5, 30),
    isWritable: true,
  },
  [LineNodeIds.batchCode]: {
    typeName: 'ByteString',
    value: Uint8Array.of(0x4c, 0x31, 0x07, 0xe2),
    isWritable: true,
  },

  [LineNodeIds.hopperLevel]: {
    typeName: 'Byte',
    value: createSignal(48, 0, [35, 240]),
    unit: '%',
    range: { low: 0, high: 100 },
  },
  [LineNodeIds.headTorques]: {
    typeName: 'Float',
    value: (timeMs) => [0, 1, 2, 3].map((headIndex) => getTorque(timeMs + headIndex * 1_500)),
    unit: 'N·m',
  },
  [LineNodeIds.torqueLimit]: {
    typeName: 'Float',
    value: 2.5,
    isWritable: true,
    isUserWritable: false,
    unit: 'N·m',
  },
  [LineNodeIds.headHeight]: {
    typeName: 'Int16',
    value: 212,
    isWritable: true,
    writeStatusCode: StatusCodes.BadUserAccessDenied,
    unit: 'mm',
  },
};
