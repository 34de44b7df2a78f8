import type { NodeId } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { type FakeAddressSpace, getChildId, type NodeOptions } from './FakeAddressSpace';
import { createText } from './structures';

/** Adds a state machine object with its CurrentState and CurrentState/Id. */
export function addStateMachine(addressSpace: FakeAddressSpace, options: NodeOptions): NodeId {
  const { nodeId } = addressSpace.addObject(options);
  const currentState = addressSpace.addTag(
    { parentId: nodeId, browseName: { namespaceIndex: 0, name: 'CurrentState' } },
    { typeName: 'LocalizedText', value: null },
  );
  addressSpace.addProperty(currentState, 'Id', { typeName: 'NodeId', value: null });
  return nodeId;
}

/** Without `state`, the machine is inactive (OPC 10000-16 §4.4). */
export function setCurrentState(
  addressSpace: FakeAddressSpace,
  stateMachineId: NodeId,
  state?: { name: string; id: NodeId },
): void {
  const nameNodeId = getChildId(stateMachineId, 'CurrentState');
  const idNodeId = getChildId(nameNodeId, 'Id');
  if (state) {
    addressSpace.setValue(nameNodeId, createText(state.name));
    addressSpace.setValue(idNodeId, () => addressSpace.namespaces.toServerNodeId(state.id));
  } else {
    addressSpace.setValue(nameNodeId, null, StatusCodes.BadStateNotActive);
    addressSpace.setValue(idNodeId, null, StatusCodes.BadStateNotActive);
  }
}
