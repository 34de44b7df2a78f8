import { makeNodeId, type UAObject } from 'node-opcua';

import type { LineAddressSpace } from './LineAddressSpace';
import { FILLER_NAMEPLATE, MachineryIds, OPERATION_COUNTERS } from '../model/companionValues';
import { LineNodeIds } from '../model/nodeIds';

/** Makes `machine` a Machinery item: adds the building blocks and lists it under Machines. */
export function addMachineryBuildingBlocks(
  line: LineAddressSpace,
  machine: UAObject,
  nameplate: typeof FILLER_NAMEPLATE,
): void {
  const machineryIndex = line.getNamespace('machinery').index;
  const diIndex = line.getNamespace('di').index;

  function addBlock(
    typeName: string,
    namespaceIndex: number,
    name: string,
    values: Record<string, unknown>,
  ): void {
    const block = line.getObjectType('machinery', typeName).instantiate({
      namespace: machine.namespace,
      browseName: { namespaceIndex, name },
      addInOf: machine,
      optionals: Object.keys(values),
    });
    line.setValues(block, values);
  }

  addBlock('MachineIdentificationType', diIndex, 'Identification', {
    ...nameplate,
    ProductInstanceUri: `urn:example:machines:${nameplate.SerialNumber}`,
  });
  addBlock('MachineryItemState_StateMachineType', machineryIndex, 'MachineryItemState', {});
  setMachineExecuting(line, machine, true);
  addBlock('MachineryOperationModeStateMachineType', machineryIndex, 'MachineryOperationMode', {
    CurrentState: 'Processing',
    'CurrentState.Id': makeNodeId(MachineryIds.processingMode, machineryIndex),
  });
  addBlock('MachineryOperationCounterType', diIndex, 'OperationCounters', OPERATION_COUNTERS);
  machine.addReference({
    referenceType: 'Organizes',
    isForward: false,
    nodeId: makeNodeId(MachineryIds.machinesFolder, machineryIndex),
  });
}

export function setMachineExecuting(
  line: LineAddressSpace,
  machine: UAObject,
  isExecuting: boolean,
): void {
  const stateId = isExecuting ? MachineryIds.executingState : MachineryIds.notExecutingState;
  line.setValues(machine, {
    'MachineryItemState.CurrentState': isExecuting ? 'Executing' : 'NotExecuting',
    'MachineryItemState.CurrentState.Id': makeNodeId(stateId, line.getNamespace('machinery').index),
  });
}

export function addLabeller(line: LineAddressSpace): void {
  const objectType = line.getObjectType('standard', 'BaseObjectType');
  addMachineryBuildingBlocks(line, line.addMachine(LineNodeIds.labeller, objectType), {
    ...FILLER_NAMEPLATE,
    Model: 'Wrap-around labeller WL-12',
    SerialNumber: 'WL12-21-0342',
    YearOfConstruction: 2021,
  });
}
