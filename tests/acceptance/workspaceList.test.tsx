import { screen } from '@testing-library/react-native';

import { createWorkspaceDocument } from '@/models/workspaces/createWorkspaceDocument';

import { createSeededPlatform } from '../support/createSeededPlatform';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { createTestTree } from '../support/workspaceFixtures';

function renderWorkspaceList() {
  const workspaces = [createTestTree(), createWorkspaceDocument('workspace-2', 'Line 2')];
  return renderApp({ platform: createSeededPlatform(workspaces) });
}

it('acceptance 1: a fresh install asks for the first workspace and holds no sample data', async () => {
  const { platform } = await renderApp();

  expect(screen.getByText('Create your first workspace')).toBeVisible();
  expect(platform.storage.entries.size).toBe(0);
});

it.each(['/server/new', '/source/new'])(
  'redirects a link to %s without a workspace',
  async (url) => {
    const { getPathname } = await renderApp({ url });

    expect(getPathname()).toBe('/');
  },
);

it('shows the server and table counts of each workspace', async () => {
  await renderWorkspaceList();

  expect(screen.getByText('1 server · 1 table')).toBeVisible();
  expect(screen.getByText('0 servers · 0 tables')).toBeVisible();
});

it('refuses a blank name', async () => {
  await renderApp();
  await pressControl('New workspace');
  await enterText('Name', '   ');
  await pressControl('Create');

  expect(screen.getByText('Enter a name')).toBeVisible();
});

it.each(['Línea 3', '灌装线', 'خط التعبئة', 'Линия 🍾'])(
  'renames a workspace to %s',
  async (name) => {
    await renderWorkspaceList();
    await pressControl('Menu for Line 2');
    await pressControl('Rename');
    await enterText('Name', ` ${name} `);
    await pressControl('Save');

    expect(screen.getByLabelText(`Menu for ${name}`)).toBeVisible();
  },
);

it('duplicates a workspace under a distinct name', async () => {
  await renderWorkspaceList();
  await pressControl('Menu for Line 1');
  await pressControl('Duplicate');

  expect(screen.getByText('Line 1 (2)')).toBeVisible();
  expect(screen.getAllByText('1 server · 1 table')).toHaveLength(2);
});

it('stores the workspace that is set active', async () => {
  const { platform } = await renderWorkspaceList();
  await pressControl('Menu for Line 2');
  await pressControl('Set active');

  expect(JSON.parse(platform.storage.entries.get('settings')).activeWorkspaceId).toBe(
    'workspace-2',
  );
});

it('names what a deletion loses before deleting anything', async () => {
  const { platform } = await renderWorkspaceList();
  await pressControl('Menu for Line 1');
  await pressControl('Delete');

  expect(screen.getByText(/This deletes 1 server/)).toBeVisible();
  expect(platform.storage.entries.has('workspace:workspace-1')).toBe(true);
});

it('deletes a workspace after confirmation', async () => {
  const { platform } = await renderWorkspaceList();
  await pressControl('Menu for Line 1');
  await pressControl('Delete');
  await pressControl('Delete workspace');

  expect(screen.queryByText('Line 1')).toBeNull();
  expect(platform.storage.entries.has('workspace:workspace-1')).toBe(false);
});
