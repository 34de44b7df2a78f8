import { updateRecord } from '@/lib/records';
import type { Server } from '@/models/records/server';
import type { WorkspaceRepository } from '@/services/storage/WorkspaceRepository';

export function updateServerRecord(
  workspaceRepository: WorkspaceRepository,
  { id, workspaceId }: Server,
  changes: Partial<Server>,
): void {
  workspaceRepository.updateWorkspace(workspaceId, (document) => ({
    ...document,
    servers: updateRecord(document.servers, id, changes),
  }));
}
