import { screen } from '@testing-library/react-native';

import * as workspaceCounts from '@/components/workspaces/formatWorkspaceCounts';
import { formatWorkspaceFile } from '@/models/workspaces/workspaceFile';

import { createSeededPlatform } from '../support/createSeededPlatform';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';
import { createTestTag, createTestTree } from '../support/workspaceFixtures';

const CORRUPT_TEXT = '{"schemaVersion":1,"workspace":{"id":"workspace-2","na';

function renderWithCorruptEntry(key = 'workspace:workspace-2') {
  const platform = createSeededPlatform([createTestTree()]);
  platform.storage.entries.set(key, CORRUPT_TEXT);
  return renderApp({ platform });
}

async function renameWhileStorageIsFull() {
  const { platform } = await renderApp({ platform: createSeededPlatform([createTestTree()]) });
  platform.storage.shouldFailWrites = true;
  await pressControl('Menu for Line 1');
  await pressControl('Rename');
  await enterText('Name', 'Line 9');
  await pressControl('Save');
  return platform;
}

describe('a corrupt entry', () => {
  it('is reported beside the workspaces that open', async () => {
    await renderWithCorruptEntry();

    expect(screen.getByText('A workspace cannot be opened')).toBeVisible();
    expect(screen.getByText('Line 1')).toBeVisible();
  });

  it('is shared unchanged', async () => {
    const { platform } = await renderWithCorruptEntry();
    await pressControl('Share as file');

    expect(platform.files.sharedFiles[0].content).toBe(CORRUPT_TEXT);
  });

  it('is deleted after confirmation', async () => {
    const { platform } = await renderWithCorruptEntry();
    await pressControl('Delete');
    await pressControl('Delete data');

    expect(platform.storage.entries.has('workspace:workspace-2')).toBe(false);
  });

  it('blocks saving the settings when it holds the settings', async () => {
    const { platform } = await renderWithCorruptEntry('settings');
    await pressControl(/^Line 1/);

    expect(screen.getByText(/Settings are not saved/)).toBeVisible();
    expect(platform.storage.entries.get('settings')).toBe(CORRUPT_TEXT);
  });
});

describe('full storage', () => {
  it('shows that the change is not saved', async () => {
    await renameWhileStorageIsFull();

    expect(screen.getByText(/Changes are not saved/)).toBeVisible();
  });

  it('saves the change once storage is available', async () => {
    const { storage } = await renameWhileStorageIsFull();
    storage.shouldFailWrites = false;
    await pressControl('Save again');

    expect(storage.entries.get('workspace:workspace-1')).toContain('Line 9');
    expect(screen.queryByText(/Changes are not saved/)).toBeNull();
  });
});

describe('recovery', () => {
  it('starts on the second attempt after storage failed', async () => {
    const platform = createSeededPlatform([createTestTree()]);
    platform.storage.shouldFailReads = true;
    await renderApp({ platform });

    platform.storage.shouldFailReads = false;
    await pressControl('Try again');

    expect(screen.getByText('Line 1')).toBeVisible();
  });

  it('shows the workspaces again after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const formatCounts = jest
      .spyOn(workspaceCounts, 'formatWorkspaceCounts')
      .mockImplementation(() => {
        throw new Error('injected render error');
      });
    await renderApp({ platform: createSeededPlatform([createTestTree()]) });

    formatCounts.mockRestore();
    consoleError.mockRestore();
    await pressControl('Try again');

    expect(screen.getByText('Line 1')).toBeVisible();
  });
});

describe('export and import', () => {
  it('imports an exported workspace beside the original', async () => {
    const { platform } = await renderApp({ platform: createSeededPlatform([createTestTree()]) });
    await pressControl('Menu for Line 1');
    await pressControl(/^Export/);
    const [{ fileName, content }] = platform.files.sharedFiles;

    platform.files.queuePickedFile(fileName, content);
    await pressControl('Import from file');

    expect(screen.getByText('Imported Line 1 (2)')).toBeVisible();
  });

  it('names the cause of a refused import', async () => {
    const { platform } = await renderApp();
    platform.files.queuePickedFile(
      'line.json',
      formatWorkspaceFile(createTestTree()).slice(0, 200),
    );
    await pressControl('Import from file');

    expect(screen.getByText(/cut off or damaged/)).toBeVisible();
  });

  it('connects to nothing when a table of an imported workspace opens', async () => {
    const { platform, opcUaServer } = await renderApp();
    const document = createTestTree({ tags: [createTestTag()] });
    platform.files.queuePickedFile('line.json', formatWorkspaceFile(document));
    await pressControl('Import from file');
    await pressControl('Open');
    await pressControl(/^Tank and valves/);
    await advanceTime(5_000);

    expect(opcUaServer.requests.connect).toEqual([]);
  });
});
