import type { NodeAddress } from '@/models/storedNodes';
import { NodeClass, type Reference } from '@/opcua/serviceTypes';

export type NodeDescription = Omit<Reference, 'referenceTypeId'>;

/** A node at one position of the address space. A node with two parents has two of these. */
export interface BrowsedNode extends NodeAddress, NodeDescription {
  /** Equal in two sessions only if the node and its ancestors have the same NodeIds and names. */
  key: string;
  /** `null` directly below Objects, and for a node without a `browsePath`. */
  parent: BrowsedNode | null;
}

/** `parent` is `null` for a child of the Objects folder. */
export function createBrowsedNode(
  { nodeId, browseName, displayName, nodeClass, typeDefinitionId }: NodeDescription,
  parent: BrowsedNode | null,
): BrowsedNode {
  return {
    key: `${parent?.key ?? ''}\n${nodeId}\t${browseName.name}`,
    nodeId,
    browsePath: [...(parent?.browsePath ?? []), browseName],
    browseName,
    displayName: displayName || browseName.name || nodeId,
    nodeClass,
    typeDefinitionId,
    parent,
  };
}

/** Returns the ancestors of `node`, nearest first. */
export function listAncestors(node: BrowsedNode): BrowsedNode[] {
  return node.parent ? [node.parent, ...listAncestors(node.parent)] : [];
}

const NODE_CLASS_NAMES = new Map<number, string>(
  Object.entries(NodeClass).map(([name, nodeClass]) => [nodeClass, name]),
);

export function getNodeClassName(nodeClass: number): string {
  return NODE_CLASS_NAMES.get(nodeClass) ?? 'Node';
}
