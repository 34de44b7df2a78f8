import { createWorkspaceDocument } from '@/models/workspaces/createWorkspaceDocument';
import type { Platform } from '@/platform/Platform';
import { createRepositories } from '@/services/storage/createRepositories';

import { addDemoServer } from './addDemoServer';
import { addDemoSources } from './addDemoSources';
import { DEFAULT_DEMO_ADDRESSES } from './demoAddresses';

const DEMO_WORKSPACE_ID = 'demo';

/** Stores the demo workspace unless it already exists, so that edits to it survive a reload. */
export async function installDemoWorkspace(
  platform: Platform,
  addresses = DEFAULT_DEMO_ADDRESSES,
): Promise<void> {
  const repositories = await createRepositories(platform);
  const { recordStorage, settingsRepository, workspaceRepository } = repositories;
  const { documents } = workspaceRepository.store.getState();
  if (documents.some(({ workspace }) => workspace.id === DEMO_WORKSPACE_ID)) {
    return;
  }
  const document = createWorkspaceDocument(DEMO_WORKSPACE_ID, 'Bottling line');
  workspaceRepository.addWorkspace(
    addDemoSources(document, addresses, () => platform.crypto.createUuid()),
  );
  settingsRepository.updateSettings({ activeWorkspaceId: DEMO_WORKSPACE_ID });
  try {
    await addDemoServer({ platform, ...repositories }, DEMO_WORKSPACE_ID, addresses.endpointUrl);
  } catch (error) {
    workspaceRepository.deleteWorkspace(DEMO_WORKSPACE_ID);
    throw error;
  } finally {
    await recordStorage.flushWrites();
  }
}
