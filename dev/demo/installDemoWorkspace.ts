import { createWorkspaceDocument } from '@/models/workspaces/createWorkspaceDocument';
import type { Platform } from '@/platform/Platform';
import { createRepositories } from '@/services/storage/createRepositories';

const DEMO_WORKSPACE_ID = 'demo';

/** Stores the demo workspace unless it already exists, so that edits to it survive a reload. */
export async function installDemoWorkspace(platform: Platform): Promise<void> {
  const { workspaceRepository } = await createRepositories(platform);
  const { documents } = workspaceRepository.store.getState();
  if (!documents.some(({ workspace }) => workspace.id === DEMO_WORKSPACE_ID)) {
    workspaceRepository.addWorkspace(createWorkspaceDocument(DEMO_WORKSPACE_ID, 'Bottling line'));
  }
}
