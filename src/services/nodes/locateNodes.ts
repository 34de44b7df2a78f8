import { UserError } from '@/lib/UserError';
import type { ServerSession } from '@/models/connection/ServerSession';
import {
  type BrowsedNode,
  createBrowsedNode,
  type NodeDescription,
} from '@/models/nodes/BrowsedNode';
import type { LocalizedText, NodeId, QualifiedName } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { parseNodeIdText, resolveExpandedNodeId } from '@/opcua/nodeId';
import type { OpcUaServices } from '@/opcua/OpcUaClient';

import { findPathTargets } from './findPathTargets';
import { listLocalTargets } from './listLocalTargets';
import { readAttributes } from './readAttributes';

const MAX_ANCESTOR_DEPTH = 32;

/** The part of the hierarchy above some nodes, as the children of each parent. */
type ChildrenByParentId = Map<NodeId, NodeDescription[]>;

/** Omits the nodes that the server does not know. */
async function describeNodes(client: OpcUaServices, nodeIds: NodeId[]): Promise<NodeDescription[]> {
  const attributeNames = ['NodeClass', 'BrowseName', 'DisplayName'] as const;
  const attributeList = await readAttributes(client, nodeIds, attributeNames);
  return attributeList.flatMap(({ NodeClass, BrowseName, DisplayName }, index) => {
    if (typeof NodeClass.value !== 'number' || BrowseName.value === null) return [];
    return {
      nodeId: nodeIds[index] as NodeId,
      nodeClass: NodeClass.value,
      browseName: BrowseName.value as QualifiedName,
      displayName: (DisplayName.value as LocalizedText | null)?.text ?? '',
      typeDefinitionId: null,
    };
  });
}

async function browseAncestors(
  client: OpcUaServices,
  descriptions: NodeDescription[],
): Promise<ChildrenByParentId> {
  const childrenByParentId: ChildrenByParentId = new Map([[NodeIds.ObjectsFolder, []]]);
  let level = descriptions;
  for (let depth = 0; depth < MAX_ANCESTOR_DEPTH && level.length > 0; depth++) {
    const outcomes = await client.browse(level.map(({ nodeId }) => ({ nodeId, isInverse: true })));
    const newParents: NodeDescription[] = [];
    level.forEach((child, index) => {
      for (const parent of listLocalTargets(outcomes[index])) {
        const siblings = childrenByParentId.get(parent.nodeId);
        if (!siblings) newParents.push(parent);
        childrenByParentId.set(parent.nodeId, [...(siblings ?? []), child]);
      }
    });
    level = newParents;
  }
  return childrenByParentId;
}

/** Searches breadth-first from Objects, so that each node gets its shortest path. */
function findShortestPaths(childrenByParentId: ChildrenByParentId): Map<NodeId, BrowsedNode> {
  const nodesById = new Map<NodeId, BrowsedNode>();
  const parentQueue: (BrowsedNode | null)[] = [null];
  for (const parent of parentQueue) {
    for (const child of childrenByParentId.get(parent?.nodeId ?? NodeIds.ObjectsFolder) ?? []) {
      if (nodesById.has(child.nodeId)) continue;
      const node = createBrowsedNode(child, parent);
      nodesById.set(node.nodeId, node);
      parentQueue.push(node);
    }
  }
  return nodesById;
}

/**
 * Finds the names and the browse path of each node, or `null` for a node that the server does not
 * know. A node gets no `browsePath` unless that path also leads to it in the forward direction.
 */
export async function locateNodes(
  session: ServerSession,
  nodeIds: readonly NodeId[],
): Promise<(BrowsedNode | null)[]> {
  const descriptions = await describeNodes(session.client, [...new Set(nodeIds)]);
  const candidatesById = findShortestPaths(await browseAncestors(session.client, descriptions));
  const candidates = descriptions.map(
    (description) => candidatesById.get(description.nodeId) ?? createDetachedNode(description),
  );
  const pathTargets = await findPathTargets(session.client, candidates);
  const nodes = candidates.map((node, index) =>
    pathTargets[index]?.includes(node.nodeId) ? node : createDetachedNode(node),
  );
  const nodesById = new Map(nodes.map((node) => [node.nodeId, node]));
  return nodeIds.map((nodeId) => nodesById.get(nodeId) ?? null);
}

function createDetachedNode(description: NodeDescription): BrowsedNode {
  return { ...createBrowsedNode(description, null), browsePath: null };
}

/** Rejects with a `UserError` when the server does not know `nodeId`. */
export async function locateNode(session: ServerSession, nodeId: NodeId): Promise<BrowsedNode> {
  const [node] = await locateNodes(session, [nodeId]);
  if (!node) throw new UserError('The server has no node with this NodeId.');
  return node;
}

/** Like `locateNode`, for a NodeId that the user typed. */
export async function locateTypedNode(session: ServerSession, text: string): Promise<BrowsedNode> {
  const nodeId = resolveExpandedNodeId(parseNodeIdText(text), session.info.namespaceUris);
  if (nodeId === null) throw new UserError('The server has no namespace with this URI.');
  return locateNode(session, nodeId);
}
