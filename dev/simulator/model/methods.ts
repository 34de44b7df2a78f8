import { BuiltInType, type NodeId, type StatusCode } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { LineNodeIds, LineTypeIds } from './nodeIds';
import { getBottleCount } from './signals';
import type { TagDefinition, TagValue } from './tags';

export interface ArgumentDefinition extends Pick<TagDefinition, 'typeName' | 'dataTypeId'> {
  name: string;
  description: string;
}

type SetTagValue = (nodeId: NodeId, value: TagDefinition['value']) => void;

/** A method, described once for the simulator and the fake server. */
export interface MethodDefinition {
  inputArguments: ArgumentDefinition[];
  outputArguments: ArgumentDefinition[];
  /** The server has already checked the count and types of `inputValues`. */
  execute(
    inputValues: TagValue[],
    setValue: SetTagValue,
  ): { statusCode: StatusCode; inputStatusCodes?: StatusCode[]; outputValues?: TagValue[] };
}

export function getDataTypeId(definition: Pick<TagDefinition, 'typeName' | 'dataTypeId'>): NodeId {
  return definition.dataTypeId ?? `i=${BuiltInType[definition.typeName]}`;
}

const NOZZLE_COUNT = 6;
const NOZZLE_FLOW_ML_PER_SECOND = 250;

export const LINE_METHODS: Record<NodeId, MethodDefinition> = {
  [LineNodeIds.resetCounters]: {
    inputArguments: [],
    outputArguments: [],
    execute(_inputValues, setValue) {
      const resetTimeMs = Date.now();
      setValue(LineNodeIds.bottlesFilled, (timeMs) =>
        getBottleCount(Math.max(0, timeMs - resetTimeMs)),
      );
      return { statusCode: StatusCodes.Good };
    },
  },
  [LineNodeIds.testNozzle]: {
    inputArguments: [
      { name: 'Nozzle', typeName: 'UInt16', description: `Nozzle number, 1 to ${NOZZLE_COUNT}` },
      { name: 'Duration', typeName: 'Float', description: 'Opening time in seconds' },
    ],
    outputArguments: [
      { name: 'Volume', typeName: 'Double', description: 'Dispensed volume in ml' },
      { name: 'Result', typeName: 'String', description: 'Test result' },
    ],
    execute([nozzleNumber, durationSeconds]) {
      if (Number(nozzleNumber) < 1 || Number(nozzleNumber) > NOZZLE_COUNT) {
        return {
          statusCode: StatusCodes.BadInvalidArgument,
          inputStatusCodes: [StatusCodes.BadOutOfRange, StatusCodes.Good],
        };
      }
      const volume = Number(durationSeconds) * NOZZLE_FLOW_ML_PER_SECOND;
      return {
        statusCode: StatusCodes.Good,
        outputValues: [volume, `Nozzle ${nozzleNumber} passed`],
      };
    },
  },
  [LineNodeIds.loadRecipe]: {
    inputArguments: [
      {
        name: 'Recipe',
        typeName: 'ExtensionObject',
        dataTypeId: LineTypeIds.recipe,
        description: 'Recipe for the next batch; refused while a batch is running',
      },
    ],
    outputArguments: [],
    execute: () => ({ statusCode: StatusCodes.BadInvalidState }),
  },
};
