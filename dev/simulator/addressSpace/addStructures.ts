import { addTag } from './addTag';
import type { LineAddressSpace } from './LineAddressSpace';
import { LineNodeIds, LineTypeIds, splitLineNodeId } from '../model/nodeIds';

const STRUCTURES = [
  {
    nodeId: LineNodeIds.activeRecipe,
    dataTypeId: LineTypeIds.recipe,
    fields: {
      name: 'Still 500',
      mode: 1,
      bottle: { material: 'PET', volume: 0.5 },
      steps: [
        { flowRate: 18.5, durationMs: 1400 },
        { flowRate: 6.25, durationMs: 650 },
      ],
      enabledNozzles: [1, 2, 3, 5, 6],
    },
  },
  {
    nodeId: LineNodeIds.lastInspection,
    dataTypeId: LineTypeIds.inspection,
    fields: { passed: true, torque: 1.82 },
  },
  {
    nodeId: LineNodeIds.rejectCause,
    dataTypeId: LineTypeIds.rejectCause,
    fields: { text: 'Cap missing' },
  },
];

export function addStructures(line: LineAddressSpace): void {
  for (const { nodeId, dataTypeId, fields } of STRUCTURES) {
    const { parentId, browseName } = splitLineNodeId(nodeId);
    const value = line.addressSpace.constructExtensionObject(
      line.resolveNodeId(dataTypeId),
      fields,
    );
    addTag(
      line,
      { parent: line.getNode(parentId), nodeId, browseName },
      { typeName: 'ExtensionObject', dataTypeId, value },
    );
  }
}
