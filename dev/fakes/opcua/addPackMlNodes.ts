import { BuiltInType, type NodeId } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { formatNodeId } from '@/opcua/nodeId';
import { NodeClass } from '@/opcua/serviceTypes';

import { addEnumeration } from './addLineNodes';
import { type FakeAddressSpace, getChildId, type NodeOptions } from './FakeAddressSpace';
import { getModelNamespaceIndex } from './FakeNamespaces';
import { addStateMachine, setCurrentState } from './stateMachines';
import { encodeUnit, packFields, packStructureDefinition } from './structures';
import {
  getDefectCount,
  getMachineSpeed,
  MACHINE_SPEED,
  PackMlIds,
  PRODUCE_MODE,
} from '../../simulator/model/companionValues';
import { getLineNodeId, LineNodeIds, LineTypeIds } from '../../simulator/model/nodeIds';
import {
  getActiveStates,
  PACKML_STATE_MACHINES,
  type PackMlStateName,
} from '../../simulator/model/packMlStates';
import { getBottleCount } from '../../simulator/model/signals';
import type { TagDefinition } from '../../simulator/model/tags';

const PACKML_INDEX = getModelNamespaceIndex('packMl');
const COUNT_ENCODING_ID = getPackMlNodeId(PackMlIds.countEncoding);

function getPackMlNodeId(identifier: number): NodeId {
  return formatNodeId(PACKML_INDEX, `i=${identifier}`);
}

function createChildOptions(parentId: NodeId, name: string, typeId?: number): NodeOptions {
  const options = { parentId, browseName: { namespaceIndex: PACKML_INDEX, name } };
  return typeId ? { ...options, typeDefinitionId: getPackMlNodeId(typeId) } : options;
}

function addCountDataType(addressSpace: FakeAddressSpace): void {
  const int32Id = `i=${BuiltInType.Int32}`;
  const dataType = addressSpace.addType(NodeClass.DataType, {
    nodeId: getPackMlNodeId(PackMlIds.countDataType),
    parentId: NodeIds.Structure,
    browseName: 'PackMLCountDataType',
  });
  dataType.getDataTypeDefinition = () =>
    packStructureDefinition(addressSpace.namespaces.toServerNodeId(COUNT_ENCODING_ID), [
      ['ID', int32Id],
      ['Name', `i=${BuiltInType.String}`],
      ['Unit', NodeIds.EUInformation],
      ['Count', int32Id],
      ['AccCount', int32Id],
    ]);
  addressSpace.addObject({
    nodeId: COUNT_ENCODING_ID,
    parentId: dataType.nodeId,
    browseName: { namespaceIndex: 0, name: 'Default Binary' },
    referenceTypeId: NodeIds.HasEncoding,
    typeDefinitionId: NodeIds.DataTypeEncodingType,
  });
}

export function addPackMlTypes(addressSpace: FakeAddressSpace): void {
  function addObjectType(nodeId: NodeId, parentId: NodeId, browseName: string): void {
    addressSpace.addType(NodeClass.ObjectType, { nodeId, parentId, browseName });
  }

  const baseTypeId = getPackMlNodeId(PackMlIds.baseObjectType);
  addObjectType(baseTypeId, NodeIds.BaseObjectType, 'PackMLBaseObjectType');
  addObjectType(LineTypeIds.fillerType, baseTypeId, 'RotaryFillerType');
  for (const { typeId, typeName } of PACKML_STATE_MACHINES) {
    addObjectType(getPackMlNodeId(typeId), NodeIds.FiniteStateMachineType, typeName);
  }
  addEnumeration(
    addressSpace,
    getPackMlNodeId(PackMlIds.modeEnumeration),
    'ProductionMaintenanceModeEnum',
    ['Invalid', 'Produce', 'Maintenance', 'Manual'],
  );
  addCountDataType(addressSpace);
}

function createCounterTag(
  addressSpace: FakeAddressSpace,
  getCount: (timeMs: number) => number,
): TagDefinition {
  return {
    typeName: 'ExtensionObject',
    dataTypeId: getPackMlNodeId(PackMlIds.countDataType),
    value: (timeMs) => [
      packFields(addressSpace.namespaces.toServerNodeId(COUNT_ENCODING_ID), (writer) => {
        writer.writeInt32(1);
        writer.writeString('Bottles');
        encodeUnit(writer, 'pcs');
        writer.writeInt32(getCount(timeMs));
        writer.writeInt32(getCount(timeMs));
      }),
    ],
  };
}

export function addPackMlNodes(addressSpace: FakeAddressSpace): void {
  function addTagGroup(name: string, typeId: number, tags: Record<string, TagDefinition>): void {
    const group = addressSpace.addObject(createChildOptions(LineNodeIds.filler, name, typeId));
    for (const [tagName, tag] of Object.entries(tags)) {
      addressSpace.addTag(createChildOptions(group.nodeId, tagName), tag);
    }
  }

  const { setpoint, unit, range } = MACHINE_SPEED;
  const modeEnumerationId = getPackMlNodeId(PackMlIds.modeEnumeration);
  addTagGroup('Status', PackMlIds.statusType, {
    UnitModeCurrent: { typeName: 'Int32', dataTypeId: NodeIds.Enumeration, value: PRODUCE_MODE },
    UnitSupportedModes: {
      typeName: 'NodeId',
      value: () => addressSpace.namespaces.toServerNodeId(modeEnumerationId),
    },
    MachSpeed: { typeName: 'Float', value: setpoint, unit, range },
    CurMachSpeed: { typeName: 'Float', value: 0, unit, range },
  });
  addTagGroup('Admin', PackMlIds.adminType, {
    ProdProcessedCount: createCounterTag(addressSpace, getBottleCount),
    ProdDefectiveCount: createCounterTag(addressSpace, getDefectCount),
  });

  let parentId = LineNodeIds.filler;
  for (const { browseName, typeId } of PACKML_STATE_MACHINES) {
    parentId = addStateMachine(addressSpace, createChildOptions(parentId, browseName, typeId));
  }
  setPackMlState(addressSpace, 'Execute');
}

export function setPackMlState(addressSpace: FakeAddressSpace, stateName: PackMlStateName): void {
  const activeStates = getActiveStates(stateName).map(({ name, id }) => ({
    name,
    id: getPackMlNodeId(id),
  }));
  let stateMachineId = LineNodeIds.filler;
  PACKML_STATE_MACHINES.forEach(({ browseName }, depth) => {
    stateMachineId = getChildId(stateMachineId, browseName);
    setCurrentState(addressSpace, stateMachineId, activeStates[depth]);
  });
  addressSpace.setValue(
    getLineNodeId('Filler', 'Status', 'CurMachSpeed'),
    stateName === 'Execute' ? getMachineSpeed : 0,
  );
}
