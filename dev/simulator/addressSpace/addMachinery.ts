import { makeNodeId, type UAObject } from 'node-opcua';

import type { LineAddressSpace } from './LineAddressSpace';
import { LineNodeIds } from '../model/nodeIds';

const HOUR_MS = 3_600_000;

/** Numeric identifiers in the Machinery namespace (OPC 40001-1). */
const MachineryIds = { machinesFolder: 1001, executingState: 5006, processingMode: 5026 } as const;

interface Nameplate {
  Model: string;
  SerialNumber: string;
  YearOfConstruction: number;
}

export const FILLER_NAMEPLATE: Nameplate = {
  Model: 'Rotary filler RF-40',
  SerialNumber: 'RF40-22-0187',
  YearOfConstruction: 2022,
};

/** Makes `machine` a Machinery item: adds the building blocks and lists it under Machines. */
export function addMachineryBuildingBlocks(
  line: LineAddressSpace,
  machine: UAObject,
  nameplate: Nameplate,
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
    Manufacturer: 'Example Machines GmbH',
    ProductInstanceUri: `urn:example:machines:${nameplate.SerialNumber}`,
    Location: 'Hall 2',
  });
  addBlock('MachineryItemState_StateMachineType', machineryIndex, 'MachineryItemState', {
    CurrentState: 'Executing',
    'CurrentState.Id': makeNodeId(MachineryIds.executingState, machineryIndex),
  });
  addBlock('MachineryOperationModeStateMachineType', machineryIndex, 'MachineryOperationMode', {
    CurrentState: 'Processing',
    'CurrentState.Id': makeNodeId(MachineryIds.processingMode, machineryIndex),
  });
  addBlock('MachineryOperationCounterType', diIndex, 'OperationCounters', {
    PowerOnDuration: 17_530 * HOUR_MS,
    OperationDuration: 14_206 * HOUR_MS,
  });
  machine.addReference({
    referenceType: 'Organizes',
    isForward: false,
    nodeId: makeNodeId(MachineryIds.machinesFolder, machineryIndex),
  });
}

export function addLabeller(line: LineAddressSpace): void {
  const objectType = line.getObjectType('standard', 'BaseObjectType');
  addMachineryBuildingBlocks(line, line.addMachine(LineNodeIds.labeller, objectType), {
    Model: 'Wrap-around labeller WL-12',
    SerialNumber: 'WL12-21-0342',
    YearOfConstruction: 2021,
  });
}
