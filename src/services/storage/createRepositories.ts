import type { Platform } from '@/platform/Platform';

import { RecordStorage } from './RecordStorage';
import { SettingsRepository } from './SettingsRepository';
import { WorkspaceRepository } from './WorkspaceRepository';

export interface Repositories {
  recordStorage: RecordStorage;
  settingsRepository: SettingsRepository;
  workspaceRepository: WorkspaceRepository;
}

/** Creates the repositories and loads their records. Rejects when the keys cannot be listed. */
export async function createRepositories(
  platform: Pick<Platform, 'storage' | 'secrets'>,
): Promise<Repositories> {
  const recordStorage = new RecordStorage(platform);
  const settingsRepository = new SettingsRepository(recordStorage);
  const workspaceRepository = new WorkspaceRepository(recordStorage, settingsRepository);
  await Promise.all([settingsRepository.loadSettings(), workspaceRepository.loadWorkspaces()]);
  return { recordStorage, settingsRepository, workspaceRepository };
}
