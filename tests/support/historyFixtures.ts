import type { HistoryResult } from '@/models/history/historyResult';
import { BuiltInType, type BuiltInTypeName, type ScalarValue } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

export const HISTORY_START_MS = Date.UTC(2026, 0, 15, 8);

/** Returns one value a second. `null` becomes a Bad sample that still carries the value 0. */
export function createHistoryResult(
  typeName: BuiltInTypeName,
  values: ScalarValue[],
  overrides: Partial<HistoryResult> = {},
): HistoryResult {
  const builtInType = BuiltInType[typeName];
  const dataType = {
    dataTypeId: `i=${builtInType}`,
    name: typeName,
    builtInType,
    enumValues: null,
  };
  return {
    variableName: 'Temperature',
    details: { dataType, unit: '°C' },
    range: { startTimeMs: HISTORY_START_MS, endTimeMs: HISTORY_START_MS + values.length * 1_000 },
    statusCode: StatusCodes.Good,
    completion: 'complete',
    values: values.map((value, index) => ({
      builtInType,
      value: value ?? 0,
      statusCode: value === null ? StatusCodes.BadSensorFailure : StatusCodes.Good,
      sourceTimestampMs: HISTORY_START_MS + index * 1_000,
      serverTimestampMs: null,
    })),
    ...overrides,
  };
}
