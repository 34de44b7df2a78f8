import { type AddressSpace, EventNotifierFlags, type UAObject, type UAVariable } from 'node-opcua';

import { addAlarms } from './addAlarms';
import { addLabeller, addMachineryBuildingBlocks, setMachineExecuting } from './addMachinery';
import { addMethods } from './addMethods';
import { addPackMlFiller, setPackMlState } from './addPackMlFiller';
import { addPalletizer } from './addPalletizer';
import { addStructures } from './addStructures';
import { addTag } from './addTag';
import { addTestNodes } from './addTestNodes';
import { LineAddressSpace } from './LineAddressSpace';
import { fromVariant } from './variants';
import { FILLER_NAMEPLATE } from '../model/companionValues';
import { LineNodeIds, splitLineNodeId } from '../model/nodeIds';
import { LINE_TAGS } from '../model/tags';
import type { LineControls, SimulatorOptions } from '../simulatorTypes';

function addNotifier(parent: UAObject, notifier: UAObject): void {
  notifier.setEventNotifier(EventNotifierFlags.SubscribeToEvents);
  parent.addReference({ referenceType: 'HasEventSource', nodeId: notifier });
}

function addMachines(line: LineAddressSpace, hasCompanionMachines = false): void {
  const { objects } = line.addressSpace.rootFolder;
  const folder = line.getNamespace('line').addFolder(objects, {
    nodeId: line.resolveNodeId(LineNodeIds.line),
    browseName: 'Line1',
  });
  const baseObjectType = line.getObjectType('standard', 'BaseObjectType');
  const filler = hasCompanionMachines
    ? addPackMlFiller(line)
    : line.addMachine(LineNodeIds.filler, baseObjectType);
  const capper = line.addMachine(LineNodeIds.capper, baseObjectType);
  if (hasCompanionMachines) {
    addMachineryBuildingBlocks(line, filler, FILLER_NAMEPLATE);
    addLabeller(line);
    addPalletizer(line);
  }
  addNotifier(objects.server, folder);
  addNotifier(folder, filler);
  addNotifier(folder, capper);
}

export function buildAddressSpace(
  addressSpace: AddressSpace,
  options: SimulatorOptions,
): LineControls {
  const line = new LineAddressSpace(addressSpace);
  addMachines(line, options.hasCompanionMachines);
  for (const [nodeId, tag] of Object.entries(LINE_TAGS)) {
    const { parentId, browseName } = splitLineNodeId(nodeId);
    addTag(line, { parent: line.getNode(parentId), nodeId, browseName }, tag);
  }
  addStructures(line);
  addMethods(line);
  if (options.testNodes) addTestNodes(line, options);

  return {
    ...addAlarms(line),
    setValue: (nodeId, value, statusCode) => line.setValue(line.getNode(nodeId), value, statusCode),
    getValue: (nodeId) => fromVariant(line.getNode<UAVariable>(nodeId).readValue().value),
    setPackMlState(stateName) {
      setPackMlState(line, stateName);
      setMachineExecuting(line, line.getNode(LineNodeIds.filler), stateName === 'Execute');
    },
  };
}
