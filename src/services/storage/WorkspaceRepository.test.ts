import { UserError } from '@/lib/UserError';
import * as freeLimits from '@/models/freeLimits';
import { deleteTreeRecord } from '@/models/workspaces/treeEdits';

import { createRepositories } from './createRepositories';
import { createSeededPlatform } from '../../../tests/support/createSeededPlatform';
import {
  createTestServer,
  createTestTag,
  createTestTree,
} from '../../../tests/support/workspaceFixtures';

async function loadRepositories() {
  const server = createTestServer({ passwordRef: 'password-ref' });
  const platform = createSeededPlatform([createTestTree({ servers: [server] })]);
  platform.secrets.entries.set('password-ref', 'password');
  return { platform, ...(await createRepositories(platform)) };
}

function createTags(tagCount: number) {
  return Array.from({ length: tagCount }, (_, index) =>
    createTestTag({
      id: crypto.randomUUID(),
      tableId: crypto.randomUUID(),
      nodeId: `ns=3;s="Filler_DB"."Valve${index}"."Position"`,
      browsePath: ['3:PLC_1', '3:DataBlocksGlobal', '3:Filler_DB', `3:Valve${index}`, '3:Position'],
      label: `Valve ${index} position`,
      sortIndex: index,
    }),
  );
}

afterEach(() => jest.restoreAllMocks());

it('reopens a workspace of 5,000 tags', async () => {
  const { platform, workspaceRepository, recordStorage } = await loadRepositories();
  const tags = createTags(5_000);

  workspaceRepository.updateWorkspace('workspace-1', (document) => ({ ...document, tags }));
  await recordStorage.flushWrites();

  const restarted = await createRepositories(platform);
  expect(restarted.workspaceRepository.store.getState().activeDocument.tags).toEqual(tags);
});

it('refuses a change past the size limit', async () => {
  const { workspaceRepository } = await loadRepositories();
  const addTags = (document) => ({ ...document, tags: createTags(8_000) });

  expect(() => workspaceRepository.updateWorkspace('workspace-1', addTags)).toThrow(
    /at most 1.9 MB/,
  );
  expect(workspaceRepository.store.getState().activeDocument.tags).toEqual([]);
});

it('measures the size limit in UTF-8 bytes', async () => {
  const { workspaceRepository } = await loadRepositories();
  const tags = [createTestTag({ label: '灌'.repeat(700_000) })];

  expect(() =>
    workspaceRepository.updateWorkspace('workspace-1', (document) => ({ ...document, tags })),
  ).toThrow(UserError);
});

it('refuses a change that the next start could not load', async () => {
  const { workspaceRepository } = await loadRepositories();
  const servers = [createTestServer({ pollMs: NaN })];

  expect(() =>
    workspaceRepository.updateWorkspace('workspace-1', (document) => ({ ...document, servers })),
  ).toThrow(/pollMs/);
});

it('enforces the free limits without Pro', async () => {
  const { workspaceRepository } = await loadRepositories();
  jest.spyOn(freeLimits, 'hasProFeatures').mockReturnValue(false);
  const addTags = (document) => ({ ...document, tags: createTags(51) });

  expect(() => workspaceRepository.updateWorkspace('workspace-1', addTags)).toThrow(
    /at most 50 tags/,
  );
});

it('deletes the password of a deleted server', async () => {
  const { platform, workspaceRepository, recordStorage } = await loadRepositories();

  workspaceRepository.updateWorkspace('workspace-1', (document) =>
    deleteTreeRecord(document, 'servers', 'server-1'),
  );
  await recordStorage.flushWrites();

  expect(platform.secrets.entries.size).toBe(0);
});

it('deletes the passwords of a deleted workspace', async () => {
  const { platform, workspaceRepository, recordStorage } = await loadRepositories();

  workspaceRepository.deleteWorkspace('workspace-1');
  await recordStorage.flushWrites();

  expect(platform.secrets.entries.size).toBe(0);
});

it('does not restore a deleted workspace on a late update', async () => {
  const { platform, workspaceRepository, recordStorage } = await loadRepositories();

  workspaceRepository.deleteWorkspace('workspace-1');
  workspaceRepository.updateWorkspace('workspace-1', (document) => ({ ...document }));
  await recordStorage.flushWrites();

  expect([...platform.storage.entries.keys()]).toEqual(['settings']);
});
