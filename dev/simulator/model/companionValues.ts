import { createSignal, getBottleCount } from './signals';

const HOUR_MS = 3_600_000;
const BOTTLES_PER_DEFECT = 870;

/** Numeric identifiers in the PackML namespace (OPC 30050). */
export const PackMlIds = {
  statusType: 4,
  adminType: 5,
  baseObjectType: 6,
  modeEnumeration: 11,
  countDataType: 14,
  countEncoding: 69,
  objectsFolder: 72,
} as const;

export const PRODUCE_MODE = 1;
export const MACHINE_SPEED = { setpoint: 300, unit: 'per min', range: { low: 0, high: 400 } };
export const getMachineSpeed = createSignal(296, 0, [4, 19]);

export function getDefectCount(timeMs: number): number {
  return Math.floor(getBottleCount(timeMs) / BOTTLES_PER_DEFECT);
}

/** Numeric identifiers in the Machinery namespace (OPC 40001-1). */
export const MachineryIds = {
  machinesFolder: 1001,
  itemStateType: 1002,
  itemIdentificationType: 1004,
  machineIdentificationType: 1012,
  executingState: 5006,
  notExecutingState: 5007,
  processingMode: 5026,
} as const;

export const FILLER_NAMEPLATE = {
  Manufacturer: 'Example Machines GmbH',
  Model: 'Rotary filler RF-40',
  SerialNumber: 'RF40-22-0187',
  YearOfConstruction: 2022,
  Location: 'Hall 2',
};

export const OPERATION_COUNTERS = {
  PowerOnDuration: 17_530 * HOUR_MS,
  OperationDuration: 14_206 * HOUR_MS,
};
