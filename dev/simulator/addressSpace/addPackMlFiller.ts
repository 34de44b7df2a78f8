import { type ExtensionObject, makeNodeId, Range, type UAObject } from 'node-opcua';

import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { createUnit } from './addTag';
import { getDescendant, type LineAddressSpace } from './LineAddressSpace';
import {
  getDefectCount,
  getMachineSpeed,
  MACHINE_SPEED,
  PackMlIds,
  PRODUCE_MODE,
} from '../model/companionValues';
import { LineNodeIds, LineTypeIds } from '../model/nodeIds';
import {
  getActiveStates,
  PACKML_STATE_MACHINES,
  type PackMlStateName,
} from '../model/packMlStates';
import { getBottleCount } from '../model/signals';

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

  const speedRange = new Range(MACHINE_SPEED.range);
  const values = {
    'Status.UnitModeCurrent': PRODUCE_MODE,
    'Status.UnitSupportedModes': makeNodeId(PackMlIds.modeEnumeration, packMlIndex),
    'Status.MachSpeed': MACHINE_SPEED.setpoint,
    'Status.MachSpeed.EURange': speedRange,
    'Status.MachSpeed.EngineeringUnits': createUnit(MACHINE_SPEED.unit),
    'Status.CurMachSpeed.EURange': speedRange,
    'Status.CurMachSpeed.EngineeringUnits': createUnit(MACHINE_SPEED.unit),
    'Status.EquipmentBlocked': false,
    'Admin.MachDesignSpeed': MACHINE_SPEED.range.high,
    'Admin.ProdProcessedCount': (timeMs: number) => createCounters(getBottleCount(timeMs)),
    'Admin.ProdDefectiveCount': (timeMs: number) => createCounters(getDefectCount(timeMs)),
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
  // The simulator implements none of PackML's methods, such as SetMachSpeed.
  for (const method of filler.getMethods()) line.addressSpace.deleteNode(method);
  line.setValues(filler, values);
  setPackMlState(line, 'Execute');
  return filler;
}
