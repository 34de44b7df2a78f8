import { BUILT_IN_TYPE_NAMES, BuiltInType, type NodeId } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { NodeClass } from '@/opcua/serviceTypes';

import type { FakeAddressSpace, NodeOptions } from './FakeAddressSpace';
import { createText } from './structures';
import { LINE_METHODS } from '../../simulator/model/methods';
import { LineNodeIds, LineTypeIds, splitLineNodeId } from '../../simulator/model/nodeIds';
import { LINE_TAGS } from '../../simulator/model/tags';

/** The types from Boolean to LocalizedText, whose DataType has the same name. */
const SIMPLE_TYPE_NAMES = BUILT_IN_TYPE_NAMES.slice(
  BuiltInType.Boolean,
  BuiltInType.ExtensionObject,
);

export function addFolder(addressSpace: FakeAddressSpace, options: NodeOptions): void {
  addressSpace.addObject({
    referenceTypeId: NodeIds.Organizes,
    typeDefinitionId: NodeIds.FolderType,
    ...options,
  });
}

export function addEnumeration(
  addressSpace: FakeAddressSpace,
  nodeId: NodeId,
  browseName: string,
  valueNames: string[],
): void {
  const options = { nodeId, parentId: NodeIds.Enumeration, browseName };
  addressSpace.addProperty(addressSpace.addType(NodeClass.DataType, options), 'EnumStrings', {
    typeName: 'LocalizedText',
    value: valueNames.map(createText),
  });
}

function addStandardTypes(addressSpace: FakeAddressSpace): void {
  function addType(nodeClass: number, name: keyof typeof NodeIds, parentId: NodeId | null): void {
    addressSpace.addType(nodeClass, { nodeId: NodeIds[name], parentId, browseName: name });
  }

  addType(NodeClass.ObjectType, 'BaseObjectType', null);
  addType(NodeClass.ObjectType, 'FolderType', NodeIds.BaseObjectType);
  addType(NodeClass.ObjectType, 'ServerType', NodeIds.BaseObjectType);
  addType(NodeClass.ObjectType, 'FiniteStateMachineType', NodeIds.BaseObjectType);
  addType(NodeClass.DataType, 'BaseDataType', null);
  addType(NodeClass.DataType, 'Enumeration', NodeIds.BaseDataType);
  addType(NodeClass.DataType, 'Structure', NodeIds.BaseDataType);
  for (const browseName of SIMPLE_TYPE_NAMES) {
    const nodeId = `i=${BuiltInType[browseName]}`;
    addressSpace.addType(NodeClass.DataType, {
      nodeId,
      parentId: NodeIds.BaseDataType,
      browseName,
    });
  }
}

export function addStandardNodes(addressSpace: FakeAddressSpace): void {
  addStandardTypes(addressSpace);
  addFolder(addressSpace, { nodeId: NodeIds.RootFolder, parentId: null, browseName: 'Root' });
  addFolder(addressSpace, {
    nodeId: NodeIds.ObjectsFolder,
    parentId: NodeIds.RootFolder,
    browseName: 'Objects',
  });
  addressSpace.addObject({
    nodeId: NodeIds.Server,
    parentId: NodeIds.ObjectsFolder,
    browseName: 'Server',
    referenceTypeId: NodeIds.Organizes,
    typeDefinitionId: NodeIds.ServerType,
  });
  addressSpace.addTag(
    {
      nodeId: NodeIds.Server_NamespaceArray,
      parentId: NodeIds.Server,
      browseName: 'NamespaceArray',
      referenceTypeId: NodeIds.HasProperty,
      typeDefinitionId: NodeIds.PropertyType,
    },
    { typeName: 'String', value: () => addressSpace.namespaces.uris },
  );
}

/** Adds the simulator's filler and capper, without their structure variables. */
export function addLineNodes(addressSpace: FakeAddressSpace): void {
  function addMachine(nodeId: NodeId, typeDefinitionId: NodeId): void {
    addressSpace.addObject({
      nodeId,
      parentId: LineNodeIds.line,
      browseName: splitLineNodeId(nodeId).browseName,
      referenceTypeId: NodeIds.Organizes,
      typeDefinitionId,
    });
  }

  addressSpace.addType(NodeClass.DataType, {
    nodeId: LineTypeIds.vendorString,
    parentId: `i=${BuiltInType.String}`,
    browseName: 'STRING',
  });
  const fillModeNames = ['Off', 'Automatic', 'Manual', 'Cleaning'];
  addEnumeration(addressSpace, LineTypeIds.fillMode, 'FillMode', fillModeNames);

  addFolder(addressSpace, {
    nodeId: LineNodeIds.line,
    parentId: NodeIds.ObjectsFolder,
    browseName: 'Line1',
  });
  addMachine(LineNodeIds.filler, LineTypeIds.fillerType);
  addMachine(LineNodeIds.capper, NodeIds.BaseObjectType);
  for (const nodeId of [NodeIds.Server, LineNodeIds.line, LineNodeIds.filler, LineNodeIds.capper]) {
    addressSpace.getNode(nodeId).isNotifier = true;
  }
  for (const [nodeId, tag] of Object.entries(LINE_TAGS)) {
    addressSpace.addTag({ nodeId, ...splitLineNodeId(nodeId) }, tag);
  }
  for (const [nodeId, method] of Object.entries(LINE_METHODS)) {
    addressSpace.addMethod({ nodeId, ...splitLineNodeId(nodeId) }, method);
  }
}
