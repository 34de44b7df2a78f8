import { createWorkspaceDocument } from '@/models/workspaces/createWorkspaceDocument';
import { addCategory, addTable } from '@/models/workspaces/treeEdits';

import { captureScreenshots } from '../e2e/support/captureScreenshots';
import { expect, test } from '../e2e/support/fixtures';
import { chooseFile, clickButtons } from '../e2e/support/pageActions';
import {
  createStorageEntries,
  createTestServer,
  createTestTag,
  createTestTree,
} from '../support/workspaceFixtures';

const LONG_NAME = 'Pasteurizer and returnable glass bottle washer, north hall, second floor';

function createWorkspaces() {
  let document = createTestTree({
    servers: [
      createTestServer(),
      createTestServer({
        id: 'server-2',
        name: LONG_NAME,
        endpointUrl: 'opc.tcp://washer.north-hall.plant.example:4840/UA/Server',
        sortIndex: 1,
      }),
    ],
    tags: Array.from({ length: 8 }, (_, index) => createTestTag({ id: `tag-${index}` })),
  });
  document = addTable(document, { id: 'table-2', categoryId: 'category-1', name: 'Drives' });
  document = addCategory(document, { id: 'category-2', serverId: 'server-1', name: 'Utilities' });
  return [document, createWorkspaceDocument('workspace-2', LONG_NAME)];
}

test('first run', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Create your first workspace')).toBeVisible();
  await captureScreenshots(page, 'workspaces/empty');

  await clickButtons(page, 'New workspace');
  await page.getByLabel('Name').fill(LONG_NAME);
  await captureScreenshots(page, 'workspaces/new');
  await clickButtons(page, 'Create');
  await captureScreenshots(page, 'tree/empty');
});

test('import', async ({ page }) => {
  await page.goto('/');
  await chooseFile(page, 'Import from file', 'package.json');
  await captureScreenshots(page, 'workspaces/import-refused');
  await clickButtons(page, 'Cancel');
  await chooseFile(page, 'Import from file', 'tests/fixtures/version-1/export.panelprobe.json');
  await expect(page.getByText(/^Imported/)).toBeVisible();
  await captureScreenshots(page, 'workspaces/imported');
});

test('saved workspaces', async ({ page, preview }) => {
  await preview.seedStorage(({ storage }) => {
    const entries = { ...createStorageEntries(createWorkspaces()), 'workspace:corrupt': '{' };
    Object.entries(entries).forEach(([key, text]) => storage.entries.set(key, text));
  });
  await page.goto('/');
  await expect(page.getByText('A workspace cannot be opened')).toBeVisible();
  await captureScreenshots(page, 'workspaces/filled');

  await clickButtons(page, 'Menu for Line 1');
  await captureScreenshots(page, 'workspaces/menu');
  await clickButtons(page, 'Close');
  await page.getByRole('button', { name: /^Line 1/ }).click();
  await captureScreenshots(page, 'tree/filled');

  await clickButtons(page, 'Workspace: Line 1');
  await captureScreenshots(page, 'workspaces/switcher');
  await clickButtons(page, 'Close');
  await clickButtons(page, 'Menu for Filler PLC');
  await captureScreenshots(page, 'tree/server-menu');
  await clickButtons(page, 'Reorder');
  await captureScreenshots(page, 'tree/reorder');
  await clickButtons(page, 'Close');
  await clickButtons(page, 'Menu for Process');
  await clickButtons(page, 'Delete');
  await captureScreenshots(page, 'tree/delete');

  await preview.unplugNetwork();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('injected storage failure');
    };
  });
  await clickButtons(page, 'Delete category');
  await captureScreenshots(page, 'tree/offline-and-unsaved');
});
