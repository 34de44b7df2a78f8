import type { NodeId } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { formatNodeId } from '@/opcua/nodeId';
import { NodeClass } from '@/opcua/serviceTypes';

import { addFolder } from './addLineNodes';
import { type FakeAddressSpace, getChildId } from './FakeAddressSpace';
import { getModelNamespaceIndex } from './FakeNamespaces';
import { addStateMachine, setCurrentState } from './stateMachines';
import { createText } from './structures';
import { FILLER_NAMEPLATE, MachineryIds } from '../../simulator/model/companionValues';
import { LineNodeIds } from '../../simulator/model/nodeIds';
import type { TagDefinition } from '../../simulator/model/tags';

const DI_INDEX = getModelNamespaceIndex('di');
const MACHINERY_INDEX = getModelNamespaceIndex('machinery');

const { Manufacturer, Model, SerialNumber, YearOfConstruction, Location } = FILLER_NAMEPLATE;
const NAMEPLATE_TAGS: [namespaceIndex: number, name: string, tag: TagDefinition][] = [
  [DI_INDEX, 'Manufacturer', { typeName: 'LocalizedText', value: createText(Manufacturer) }],
  [DI_INDEX, 'Model', { typeName: 'LocalizedText', value: createText(Model) }],
  [DI_INDEX, 'SerialNumber', { typeName: 'String', value: SerialNumber }],
  [MACHINERY_INDEX, 'YearOfConstruction', { typeName: 'UInt16', value: YearOfConstruction }],
  [MACHINERY_INDEX, 'Location', { typeName: 'String', value: Location }],
];

function getMachineryNodeId(name: keyof typeof MachineryIds): NodeId {
  return formatNodeId(MACHINERY_INDEX, `i=${MachineryIds[name]}`);
}

function addIdentification(addressSpace: FakeAddressSpace): void {
  const itemType = addressSpace.addType(NodeClass.ObjectType, {
    nodeId: getMachineryNodeId('itemIdentificationType'),
    parentId: NodeIds.BaseObjectType,
    browseName: 'MachineryItemIdentificationType',
  });
  const machineType = addressSpace.addType(NodeClass.ObjectType, {
    nodeId: getMachineryNodeId('machineIdentificationType'),
    parentId: itemType.nodeId,
    browseName: 'MachineIdentificationType',
  });
  const identification = addressSpace.addObject({
    parentId: LineNodeIds.filler,
    browseName: { namespaceIndex: DI_INDEX, name: 'Identification' },
    referenceTypeId: NodeIds.HasAddIn,
    typeDefinitionId: machineType.nodeId,
  });
  for (const [namespaceIndex, name, tag] of NAMEPLATE_TAGS) {
    addressSpace.addProperty(identification, name, tag, namespaceIndex);
  }
}

/** Makes the filler a Machinery item, with an identification and a state. */
export function addMachineryNodes(addressSpace: FakeAddressSpace): void {
  const machinesId = getMachineryNodeId('machinesFolder');
  addFolder(addressSpace, {
    nodeId: machinesId,
    parentId: NodeIds.ObjectsFolder,
    browseName: 'Machines',
  });
  addressSpace.addReference(machinesId, NodeIds.Organizes, LineNodeIds.filler);
  addIdentification(addressSpace);
  addStateMachine(addressSpace, {
    parentId: LineNodeIds.filler,
    browseName: { namespaceIndex: MACHINERY_INDEX, name: 'MachineryItemState' },
    referenceTypeId: NodeIds.HasAddIn,
    typeDefinitionId: getMachineryNodeId('itemStateType'),
  });
  setFillerExecuting(addressSpace, true);
}

export function setFillerExecuting(addressSpace: FakeAddressSpace, isExecuting: boolean): void {
  const state = isExecuting
    ? { name: 'Executing', id: getMachineryNodeId('executingState') }
    : { name: 'NotExecuting', id: getMachineryNodeId('notExecutingState') };
  setCurrentState(addressSpace, getChildId(LineNodeIds.filler, 'MachineryItemState'), state);
}
