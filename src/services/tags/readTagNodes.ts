import type { ServerSession } from '@/models/connection/ServerSession';
import type { VariableDetails } from '@/models/nodes/variableDetails';
import type { Tag } from '@/models/records/monitoring';
import { createNamespaceMap, type NodeAddress, restoreBrowsePath } from '@/models/storedNodes';
import type { TagNode } from '@/models/tags/tagEdits';
import { readVariableDetails } from '@/services/nodes/readVariableDetails';
import { resolveStoredNodes } from '@/services/nodes/resolveStoredNodes';

/** Reads the details that a tag record stores about each node. */
export async function readTagNodes<Node extends NodeAddress>(
  session: ServerSession,
  assignments: readonly Omit<TagNode<Node>, 'details'>[],
): Promise<TagNode<Node>[]> {
  const nodeIds = assignments.map(({ node }) => node.nodeId);
  const detailsList = await readVariableDetails(session, nodeIds);
  return assignments.map((assignment, index) => ({
    ...assignment,
    details: detailsList[index] as VariableDetails,
  }));
}

/** Returns the node that is now at the stored browse path, for each of `tags` that has a conflict. */
export async function readTagNodesByPath(
  session: ServerSession,
  storedUris: readonly string[],
  tags: readonly Tag[],
): Promise<TagNode[]> {
  const resolutions = await resolveStoredNodes(session, storedUris, tags);
  const namespaceMap = createNamespaceMap(storedUris, session.info.namespaceUris);
  const assignments = tags.flatMap((tag, index) => {
    const resolution = resolutions[index];
    if (resolution?.state !== 'conflict' || resolution.pathNodeId === null) return [];
    const browsePath = restoreBrowsePath(tag, namespaceMap);
    return { tagId: tag.id, node: { nodeId: resolution.pathNodeId, browsePath } };
  });
  return readTagNodes(session, assignments);
}
