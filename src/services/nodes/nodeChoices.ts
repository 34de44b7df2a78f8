import { UserError } from '@/lib/UserError';
import type { ServerSession } from '@/models/connection/ServerSession';
import { createNodeChoice, type NodeChoice } from '@/models/nodes/NodeChoice';
import { createNamespaceMap, createStoredNode } from '@/models/storedNodes';
import type { NodeId } from '@/opcua/builtInTypes';

import { locateNode } from './locateNodes';
import { resolveStoredNodes } from './resolveStoredNodes';

/** `parentId` selects one parent of a node that has several, such as a method of an ObjectType. */
export async function locateNodeChoice(
  session: ServerSession,
  nodeId: NodeId,
  parentId?: NodeId,
): Promise<NodeChoice> {
  const node = await locateNode(session, nodeId);
  if (parentId === undefined || parentId === node.parent?.nodeId) {
    return createNodeChoice(node, session);
  }
  const parent = await locateNode(session, parentId);
  const browsePath = parent.browsePath && [...parent.browsePath, node.browseName];
  return createNodeChoice({ ...node, parent, browsePath }, session);
}

/** Returns the NodeId in `session`. Rejects with a `UserError` if it now names another node. */
export async function resolveNodeChoice(
  session: ServerSession,
  { node, namespaceUris }: NodeChoice,
): Promise<NodeId> {
  const storedNode = createStoredNode(node, createNamespaceMap(namespaceUris, namespaceUris));
  const [resolution] = await resolveStoredNodes(session, namespaceUris, [storedNode]);
  if (resolution?.state === 'resolved') return resolution.nodeId;
  throw new UserError(`${node.displayName} has changed on the server. Choose it again.`);
}
