import type { ServerSession } from '@/models/connection/ServerSession';
import { describeRequestError } from '@/models/describeRequestError';
import { type BrowsedNode, createBrowsedNode } from '@/models/nodes/BrowsedNode';
import { type Branch, getBranchKey } from '@/models/nodes/treeRows';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { getNamespaceIndex } from '@/opcua/nodeId';
import { type BrowseOutcome, NodeClass } from '@/opcua/serviceTypes';
import { getStatusName, isBadStatus } from '@/opcua/statusCodes';

import { listLocalTargets } from './listLocalTargets';

const STANDARD_URI_PREFIX = 'http://opcfoundation.org/UA/';

/** Orders the equipment, then the folders of companion specifications, then objects such as Server. */
function getRootRank({ nodeId }: BrowsedNode, namespaceUris: readonly string[]): number {
  const namespaceIndex = getNamespaceIndex(nodeId);
  if (namespaceIndex === 0) return 2;
  return namespaceUris[namespaceIndex]?.startsWith(STANDARD_URI_PREFIX) ? 1 : 0;
}

/** Methods follow the other children. Nodes of equal rank keep the server's order. */
function sortNodes(nodes: BrowsedNode[], namespaceUris: readonly string[]): BrowsedNode[] {
  const nodesByRank: BrowsedNode[][] = [[], [], []];
  for (const node of nodes) {
    const rank = node.parent
      ? Number(node.nodeClass === NodeClass.Method)
      : getRootRank(node, namespaceUris);
    nodesByRank[rank]?.push(node);
  }
  return nodesByRank.flat();
}

function createBranch(
  parent: BrowsedNode | null,
  outcome: BrowseOutcome,
  namespaceUris: readonly string[],
): Branch {
  const children = listLocalTargets(outcome).map((target) => createBrowsedNode(target, parent));
  return {
    isLoading: false,
    children: sortNodes(children, namespaceUris),
    errorMessage: isBadStatus(outcome.statusCode)
      ? `The server answered ${getStatusName(outcome.statusCode)}.`
      : null,
  };
}

/** Browses all `parents` in one call. Never rejects: a failed request gives failed branches. */
export async function browseBranches(
  { client, info }: ServerSession,
  parents: readonly (BrowsedNode | null)[],
): Promise<Map<string, Branch>> {
  try {
    const outcomes = await client.browse(
      parents.map((parent) => ({ nodeId: parent?.nodeId ?? NodeIds.ObjectsFolder })),
    );
    return new Map(
      parents.map((parent, index) => [
        getBranchKey(parent),
        createBranch(parent, outcomes[index] as BrowseOutcome, info.namespaceUris),
      ]),
    );
  } catch (error) {
    const branch = { isLoading: false, children: [], errorMessage: describeRequestError(error) };
    return new Map(parents.map((parent) => [getBranchKey(parent), branch]));
  }
}
