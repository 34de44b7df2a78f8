import { updateRecord } from '@/lib/records';
import type { NodeChoice } from '@/models/nodes/NodeChoice';
import type { StoredNode } from '@/models/records/common';
import type { Server } from '@/models/records/server';
import type { WorkspaceDocument } from '@/models/records/workspace';
import { storeNodes } from '@/models/storedNodes';

function replaceNotifier(
  document: WorkspaceDocument,
  serverId: string,
  eventNotifier: Server['eventNotifier'],
): WorkspaceDocument {
  return { ...document, servers: updateRecord(document.servers, serverId, { eventNotifier }) };
}

/** A `choice` of `null` selects the Server object. */
export function setEventNotifier(
  document: WorkspaceDocument,
  serverId: string,
  choice: NodeChoice | null,
): WorkspaceDocument {
  if (choice === null) return replaceNotifier(document, serverId, undefined);
  const stored = storeNodes(document, serverId, choice.namespaceUris, [choice.node]);
  const notifier = { ...(stored.storedNodes[0] as StoredNode), label: choice.node.displayName };
  return replaceNotifier(stored.document, serverId, notifier);
}
