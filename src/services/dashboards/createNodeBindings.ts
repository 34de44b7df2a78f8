import { UserError } from '@/lib/UserError';
import type { ServerSession } from '@/models/connection/ServerSession';
import type { NodeBinding } from '@/models/records/dashboard';
import { type NodeAddress, storeNodes } from '@/models/storedNodes';
import type { WorkspaceRepository } from '@/services/storage/WorkspaceRepository';

/** Also saves the namespaces of `session`, to which the bindings refer, in the server record. */
export function createNodeBindings(
  workspaceRepository: WorkspaceRepository,
  { serverId, info }: ServerSession,
  addresses: readonly NodeAddress[],
): NodeBinding[] {
  const { activeDocument } = workspaceRepository.store.getState();
  if (!activeDocument) throw new UserError('This workspace has been deleted.');
  const { document, storedNodes } = storeNodes(
    activeDocument,
    serverId,
    info.namespaceUris,
    addresses,
  );
  workspaceRepository.updateWorkspace(document.workspace.id, () => document);
  return storedNodes.map((storedNode) => ({ kind: 'node', serverId, ...storedNode }));
}
