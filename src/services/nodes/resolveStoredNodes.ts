import type { ServerSession } from '@/models/connection/ServerSession';
import type { NodeResolution } from '@/models/nodes/NodeResolution';
import type { StoredNode } from '@/models/records/common';
import { createNamespaceMap, restoreBrowsePath, restoreNodeId } from '@/models/storedNodes';
import type { NodeId } from '@/opcua/builtInTypes';
import type { OpcUaServices } from '@/opcua/OpcUaClient';
import { isBadStatus } from '@/opcua/statusCodes';

import { findPathTargets } from './findPathTargets';
import { readAttributes } from './readAttributes';

interface Candidates {
  /** The stored NodeId in the session's namespace indexes. */
  nodeId: NodeId | null;
  /** The nodes at the stored browse path, or `null` when no path is stored. */
  pathTargetIds: NodeId[] | null;
}

/**
 * Resolves `storedNodes` in `session`. `storedUris` is the namespace table of their server record.
 * The number of calls depends on the depth of the paths, not on the number of nodes.
 */
export async function resolveStoredNodes(
  { client, info }: ServerSession,
  storedUris: readonly string[],
  storedNodes: readonly StoredNode[],
): Promise<NodeResolution[]> {
  const namespaceMap = createNamespaceMap(storedUris, info.namespaceUris);
  const addresses = storedNodes.map((storedNode) => ({
    nodeId: restoreNodeId(storedNode, namespaceMap),
    browsePath: restoreBrowsePath(storedNode, namespaceMap),
    hasStoredPath: Boolean(storedNode.browsePath?.length),
  }));
  const pathTargets = await findPathTargets(client, addresses);
  const candidateList = addresses.map(({ nodeId, hasStoredPath }, index): Candidates => ({
    nodeId,
    pathTargetIds: hasStoredPath ? (pathTargets[index] ?? []) : null,
  }));
  const existingIds = await findExistingIds(
    client,
    candidateList.flatMap(({ nodeId, pathTargetIds }) =>
      nodeId !== null && pathTargetIds?.length === 0 ? nodeId : [],
    ),
  );
  return candidateList.map((candidates) => decideResolution(candidates, existingIds));
}

function decideResolution(
  { nodeId, pathTargetIds }: Candidates,
  existingIds: ReadonlySet<NodeId>,
): NodeResolution {
  if (nodeId !== null && (pathTargetIds === null || pathTargetIds.includes(nodeId))) {
    return { state: 'resolved', nodeId };
  }
  const pathNodeId = pathTargetIds?.[0] ?? null;
  const isNodeIdInUse = nodeId !== null && existingIds.has(nodeId);
  return pathNodeId !== null || isNodeIdInUse
    ? { state: 'conflict', pathNodeId }
    : { state: 'missing' };
}

async function findExistingIds(client: OpcUaServices, nodeIds: NodeId[]): Promise<Set<NodeId>> {
  const attributeList = await readAttributes(client, nodeIds, ['NodeClass']);
  const isKnownList = attributeList.map(({ NodeClass }) => !isBadStatus(NodeClass.statusCode));
  return new Set(nodeIds.filter((_, index) => isKnownList[index]));
}
