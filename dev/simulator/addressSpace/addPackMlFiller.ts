import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { type ExtensionObject, makeNodeId, Range, type UAObject } from 'node-opcua';

import { createUnit } from './addTag';
import { getDescendant, type LineAddressSpace } from './LineAddressSpace';
import { LineNodeIds, LineTypeIds } from '../model/nodeIds';
import {
  getActiveStates,
  PACKML_STATE_MACHINES,
  type PackMlStateName,
} from '../model/packMlStates';
import { createSignal, getBottleCount } from '../model/signals';

/** Numeric identifiers in the PackML namespace (OPC 30050). */
const PackMlIds = { modeEnumeration: 11, countDataType: 14, objectsFolder: 72 } as const;
const PRODUCE_MODE = 1;
const BOTTLES_PER_DEFECT = 870;

const getMachineSpeed = createSignal(296, 0, [4, 19]);

export function setPackMlState(line: LineAddressSpace, stateName: PackMlStateName): void {
  const packMlIndex = line.getNamespace('packMl').index;
  const activeStates = getActiveStates(stateName);
  const filler = line.getNode(LineNodeIds.filler);

  let stateMachine = filler;
  PACKML_STATE_MACHINES.forEach(({ browseName }, depth) => {
    stateMachine = getDescendant(stateMachine, browseName);
    const state = activeStates[depth];
    const statusCode = state ? StatusCodes.Good : StatusCodes.BadStateNotActive;
    const stateId = state ? makeNodeId(state.id, packMlIndex) : null;
    line.setValue(getDescendant(stateMachine, 'CurrentState'), state?.name ?? null, statusCode);
    line.setValue(getDescendant(stateMachine, 'CurrentState.Id'), stateId, statusCode);
  });
  line.setValues(filler, {
    'Status.CurMachSpeed': stateName === 'Execute' ? getMachineSpeed : 0,
    'Status.EquipmentStarved': stateName === 'Suspended',
  });
}

export function addPackMlFiller(line: LineAddressSpace): UAObject {
  const packMlIndex = line.getNamespace('packMl').index;

  function createCounters(count: number): ExtensionObject[] {
    const dataTypeId = makeNodeId(PackMlIds.countDataType, packMlIndex);
    const fields = { ID: 1, name: 'Bottles', unit: createUnit('pcs'), count, accCount: count };
    return [line.addressSpace.constructExtensionObject(dataTypeId, fields)];
  }

  const speedRange = new Range({ low: 0, high: 400 });
  const values = {
    'Status.UnitModeCurrent': PRODUCE_MODE,
    'Status.UnitSupportedModes': makeNodeId(PackMlIds.modeEnumeration, packMlIndex),
    'Status.MachSpeed': 300,
    'Status.MachSpeed.EURange': speedRange,
    'Status.MachSpeed.EngineeringUnits': createUnit('per min'),
    'Status.CurMachSpeed.EURange': speedRange,
    'Status.CurMachSpeed.EngineeringUnits': createUnit('per min'),
    'Status.EquipmentBlocked': false,
    'Admin.MachDesignSpeed': 400,
    'Admin.ProdProcessedCount': (timeMs: number) => createCounters(getBottleCount(timeMs)),
    'Admin.ProdDefectiveCount': (timeMs: number) =>
      createCounters(Math.floor(getBottleCount(timeMs) / BOTTLES_PER_DEFECT)),
  };
  const fillerType = line.getNamespace('line').addObjectType({
    nodeId: line.resolveNodeId(LineTypeIds.fillerType),
    browseName: 'RotaryFillerType',
    subtypeOf: line.getObjectType('packMl', 'PackMLBaseObjectType'),
  });
  const filler = line.addMachine(LineNodeIds.filler, fillerType, Object.keys(values));
  filler.addReference({
    referenceType: 'Organizes',
    isForward: false,
    nodeId: makeNodeId(PackMlIds.objectsFolder, packMlIndex),
  });
  line.setValues(filler, values);
  setPackMlState(line, 'Execute');
  return filler;
}
