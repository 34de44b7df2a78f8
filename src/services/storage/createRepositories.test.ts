import { createRepositories } from './createRepositories';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import version1Entries from '../../../tests/fixtures/version-1/storage.json';

function loadVersion1Storage() {
  const platform = createFakePlatform();
  for (const [key, value] of Object.entries(version1Entries)) {
    platform.storage.entries.set(key, JSON.stringify(value));
  }
  return createRepositories(platform);
}

it('loads every field of a version 1 workspace', async () => {
  const { workspaceRepository } = await loadVersion1Storage();

  expect(workspaceRepository.store.getState().documents).toEqual([
    version1Entries['workspace:workspace-1'],
  ]);
});

it('loads every field of the version 1 settings', async () => {
  const { settingsRepository } = await loadVersion1Storage();

  expect(settingsRepository.store.getState()).toEqual(version1Entries.settings);
});
