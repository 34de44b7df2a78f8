import type { ServerSession } from '@/models/connection/ServerSession';
import { describeRequestError } from '@/models/describeRequestError';
import { type BrowsedNode, createBrowsedNode } from '@/models/nodes/BrowsedNode';
import { type Branch, getBranchKey } from '@/models/nodes/treeRows';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { getNamespaceIndex } from '@/opcua/nodeId';
import type { BrowseOutcome } from '@/opcua/serviceTypes';
import { getStatusName, isBadStatus } from '@/opcua/statusCodes';

import { listLocalTargets } from './listLocalTargets';

/** Puts the equipment before the objects that every server has, such as Server. */
function sortRootNodes(nodes: readonly BrowsedNode[]): BrowsedNode[] {
  const isStandard = ({ nodeId }: BrowsedNode): boolean => getNamespaceIndex(nodeId) === 0;
  return [...nodes.filter((node) => !isStandard(node)), ...nodes.filter(isStandard)];
}

function createBranch(parent: BrowsedNode | null, outcome: BrowseOutcome): Branch {
  const children = listLocalTargets(outcome).map((target) => createBrowsedNode(target, parent));
  return {
    isLoading: false,
    children: parent ? children : sortRootNodes(children),
    errorMessage: isBadStatus(outcome.statusCode)
      ? `The server answered ${getStatusName(outcome.statusCode)}.`
      : null,
  };
}

/** Browses all `parents` in one call. Never rejects: a failed request gives failed branches. */
export async function browseBranches(
  { client }: ServerSession,
  parents: readonly (BrowsedNode | null)[],
): Promise<Map<string, Branch>> {
  try {
    const outcomes = await client.browse(
      parents.map((parent) => ({ nodeId: parent?.nodeId ?? NodeIds.ObjectsFolder })),
    );
    return new Map(
      parents.map((parent, index) => [
        getBranchKey(parent),
        createBranch(parent, outcomes[index] as BrowseOutcome),
      ]),
    );
  } catch (error) {
    const branch = { isLoading: false, children: [], errorMessage: describeRequestError(error) };
    return new Map(parents.map((parent) => [getBranchKey(parent), branch]));
  }
}
