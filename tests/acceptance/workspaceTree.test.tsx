import { screen } from '@testing-library/react-native';

import { createWorkspaceDocument } from '@/models/workspaces/createWorkspaceDocument';
import { addCategory, addTable } from '@/models/workspaces/treeEdits';

import { createSeededPlatform } from '../support/createSeededPlatform';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { readStoredWorkspace } from '../support/storedRecords';
import { createTestServer, createTestTag, createTestTree } from '../support/workspaceFixtures';

/** Two servers. The first has two categories, of which the first has two tables. */
async function renderTree() {
  let document = createTestTree({
    servers: [
      createTestServer(),
      createTestServer({ id: 'server-2', name: 'Packer', sortIndex: 1 }),
    ],
    tags: [createTestTag()],
  });
  document = addCategory(document, { id: 'category-2', serverId: 'server-1', name: 'Utilities' });
  document = addTable(document, { id: 'table-2', categoryId: 'category-1', name: 'Drives' });
  const platform = createSeededPlatform([
    document,
    createWorkspaceDocument('workspace-2', 'Line 2'),
  ]);
  const app = await renderApp({ url: '/servers', platform });
  const getStoredDocument = () => readStoredWorkspace(platform);
  return { ...app, getStoredDocument };
}

function getRecordNames() {
  return screen
    .getAllByLabelText(/^Menu for /)
    .map((button) => button.props.accessibilityLabel.replace('Menu for ', ''));
}

it('acceptance 2: a new server, category and table are still there after a restart', async () => {
  const { platform } = await renderApp();
  await pressControl('New workspace');
  await enterText('Name', 'Line 1');
  await pressControl('Create');
  await pressControl('Add server');
  await enterText('Name', 'Filler PLC');
  await enterText('Endpoint URL', 'opc.tcp://192.168.0.1:4840');
  await pressControl('Save');
  await pressControl('Add category');
  await enterText('Name', 'Process');
  await pressControl('Create');
  await pressControl('Add table');
  await enterText('Name', 'Tank and valves');
  await pressControl('Create');
  expect(getRecordNames()).toEqual(['Filler PLC', 'Process', 'Tank and valves']);

  screen.unmount();
  await renderApp({ platform });
  await pressControl(/^Line 1/);

  expect(getRecordNames()).toEqual(['Filler PLC', 'Process', 'Tank and valves']);
});

it('connects to no server', async () => {
  const { opcUaServer } = await renderTree();

  expect(screen.getAllByText('Disconnected')).toHaveLength(2);
  expect(opcUaServer.requests.connect).toEqual([]);
});

it.each(['Utilities', 'Drives'])('renames %s', async (name) => {
  await renderTree();
  await pressControl(`Menu for ${name}`);
  await pressControl('Rename');
  await enterText('Name', 'Renamed');
  await pressControl('Save');

  expect(getRecordNames()).toContain('Renamed');
  expect(getRecordNames()).not.toContain(name);
});

it.each([
  ['Packer', ['Packer', 'Filler PLC', 'Process', 'Tank and valves', 'Drives', 'Utilities']],
  ['Utilities', ['Filler PLC', 'Utilities', 'Process', 'Tank and valves', 'Drives', 'Packer']],
  ['Drives', ['Filler PLC', 'Process', 'Drives', 'Tank and valves', 'Utilities', 'Packer']],
])('moves %s before its sibling', async (name, expectedNames) => {
  await renderTree();
  await pressControl(`Menu for ${name}`);
  await pressControl('Reorder');
  await pressControl(`Move ${name} up`);
  await pressControl('Close');

  expect(getRecordNames()).toEqual(expectedNames);
});

it.each([
  ['server', 'Filler PLC', ['Packer']],
  ['category', 'Process', ['Filler PLC', 'Utilities', 'Packer']],
  ['table', 'Tank and valves', ['Filler PLC', 'Process', 'Drives', 'Utilities', 'Packer']],
])('deletes a %s with everything below it', async (recordType, name, expectedNames) => {
  const { getStoredDocument } = await renderTree();
  await pressControl(`Menu for ${name}`);
  await pressControl('Delete');
  await pressControl(`Delete ${recordType}`);

  expect(getRecordNames()).toEqual(expectedNames);
  expect(getStoredDocument().tags).toEqual([]);
});

it('counts what deleting a server loses', async () => {
  await renderTree();
  await pressControl('Menu for Filler PLC');
  await pressControl('Delete');

  expect(screen.getByText(/2 tables and 1 tag/)).toBeVisible();
});

it.each([
  ['Connection', '/server/server-1/connection'],
  ['Node Browser', '/server/server-1/browser'],
  ['Events', '/events'],
  ['History', '/server/server-1/history'],
  ['Methods', '/server/server-1/methods'],
  ['Edit server', '/server/server-1/edit'],
])('opens %s from the menu of a server', async (title, expectedPathname) => {
  const { getPathname } = await renderTree();
  await pressControl('Menu for Filler PLC');
  await pressControl(title);

  expect(getPathname()).toBe(expectedPathname);
});

it('switches to another workspace from the header', async () => {
  await renderTree();
  await pressControl('Workspace: Line 1');
  await pressControl(/Line 2/, 'radio');

  expect(screen.getByText('Add your first server')).toBeVisible();
});
