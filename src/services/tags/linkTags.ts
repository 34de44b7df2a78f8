import type { ServerSession } from '@/models/connection/ServerSession';
import type { VariableDetails } from '@/models/nodes/variableDetails';
import type { StoredNode } from '@/models/records/common';
import type { TagLink } from '@/models/tags/tagReading';
import { readVariableDetails } from '@/services/nodes/readVariableDetails';
import { resolveStoredNodes } from '@/services/nodes/resolveStoredNodes';

/** Resolves `storedNodes` in `session`, and reads the details of those that resolve. */
export async function linkTags(
  session: ServerSession,
  storedUris: readonly string[],
  storedNodes: readonly StoredNode[],
): Promise<TagLink[]> {
  const resolutions = await resolveStoredNodes(session, storedUris, storedNodes);
  const nodeIds = resolutions.flatMap((resolution) =>
    resolution.state === 'resolved' ? resolution.nodeId : [],
  );
  const detailsList = await readVariableDetails(session, nodeIds);
  const detailsById = new Map(nodeIds.map((nodeId, index) => [nodeId, detailsList[index]]));
  return resolutions.map((resolution) =>
    resolution.state === 'resolved'
      ? { ...resolution, session, details: detailsById.get(resolution.nodeId) as VariableDetails }
      : resolution,
  );
}
