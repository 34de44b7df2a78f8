import { readFileSync } from 'node:fs';

import { createRepositories } from '@/services/storage/createRepositories';

import { duplicateWorkspace, exportWorkspace, importWorkspace } from './workspaceActions';
import version1Entries from '../../../tests/fixtures/version-1/storage.json';
import { createSeededPlatform } from '../../../tests/support/createSeededPlatform';

const STORED_DOCUMENT = version1Entries['workspace:workspace-1'];
const FILE_TEXT = readFileSync('tests/fixtures/version-1/export.panelprobe.json', 'utf8');
const FILE = JSON.parse(FILE_TEXT);
const COLLECTION_NAMES = [
  'servers',
  'categories',
  'tables',
  'tags',
  'sources',
  'fields',
  'dashboards',
  'frames',
  'widgets',
];
const ID_KEY_PATTERN = /^(id|(workspace|server|category|table|source|field|dashboard|frame)Id)$/;

async function createContext(workspaces = []) {
  const platform = createSeededPlatform(workspaces);
  return { platform, ...(await createRepositories(platform)) };
}

async function importContent(content, context?) {
  context ??= await createContext();
  context.platform.files.queuePickedFile('line.panelprobe.json', content);
  return importWorkspace(context);
}

/** Returns the records with each id replaced by the index of its first occurrence. */
function normalizeRecords(document) {
  const ids = [];
  const collections = COLLECTION_NAMES.map((name) => document[name]);
  return JSON.parse(JSON.stringify(collections), (key, value) => {
    if (key === 'requiresManualConnect' || key === 'securityKeysRef') return undefined;
    if (!ID_KEY_PATTERN.test(key)) return value;
    if (!ids.includes(value)) ids.push(value);
    return ids.indexOf(value);
  });
}

function reverseKeys(_, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function formatChangedFile(changes) {
  return JSON.stringify({ ...FILE, ...changes });
}

describe('export', () => {
  async function exportStoredDocument() {
    const context = await createContext([STORED_DOCUMENT]);
    await exportWorkspace(context, STORED_DOCUMENT);
    return context.platform.files.sharedFiles[0];
  }

  it('writes the version 1 format', async () => {
    expect(JSON.parse((await exportStoredDocument()).content)).toEqual(FILE);
  });

  it('holds no secret reference, certificate or consent', async () => {
    expect((await exportStoredDocument()).content).not.toMatch(
      /secret-|Ref"|certPem|allowUnencrypted/,
    );
  });
});

describe('import', () => {
  it.each([
    ['as exported', FILE_TEXT],
    ['with a byte-order mark', `\uFEFF${FILE_TEXT}`],
    ['with CRLF line ends', FILE_TEXT.replaceAll('\n', '\r\n')],
    ['with reordered keys', JSON.stringify(FILE, reverseKeys)],
  ])('keeps every record and link of a version 1 file %s', async (_, content) => {
    expect(normalizeRecords(await importContent(content))).toEqual(normalizeRecords(FILE));
  });

  it('gives every record a new id', async () => {
    const document = await importContent(FILE_TEXT);

    expect(JSON.stringify(document)).not.toMatch(
      /"(workspace|server|category|table|tag|source|field|dashboard|frame|widget)-\d"/,
    );
  });

  it('makes every server and source wait for the user', async () => {
    const { servers, sources } = await importContent(FILE_TEXT);

    expect([...servers, ...sources].map((record) => record.requiresManualConnect)).toEqual(
      Array(4).fill(true),
    );
  });

  it('keeps a source with security keys from accepting unsigned messages', async () => {
    const { sources } = await importContent(FILE_TEXT);

    expect(sources.map((source) => source.securityKeysRef)).toEqual([
      expect.any(String),
      undefined,
    ]);
  });

  it('ignores secret references and consent in the file', async () => {
    const document = await importContent(formatChangedFile(STORED_DOCUMENT));

    expect(JSON.stringify(document)).not.toMatch(/secret-|allowUnencrypted/);
  });

  it('does nothing when the user cancels', async () => {
    expect(await importWorkspace(await createContext())).toBeNull();
  });

  it.each([
    ['an empty file', '', /is empty/],
    ['a truncated file', FILE_TEXT.slice(0, -100), /cut off or damaged/],
    ['other JSON', '{"name":"package"}', /not a PanelProbe workspace/],
    ['a Latin-1 file', Buffer.from(FILE_TEXT, 'latin1'), /not UTF-8/],
    ['a UTF-16 file', Buffer.from(`\uFEFF${FILE_TEXT}`, 'utf16le'), /not UTF-8/],
    ['a newer version', formatChangedFile({ schemaVersion: 2 }), /newer version/],
    ['an oversized file', FILE_TEXT.padEnd(8_000_001), /at most 8 MB/],
    [
      'an oversized workspace',
      formatChangedFile({ tags: [{ ...FILE.tags[0], label: 'x'.repeat(2e6) }] }),
      /at most 1.9 MB/,
    ],
    [
      'an invalid value',
      formatChangedFile({ servers: [{ ...FILE.servers[0], pollMs: 5 }] }),
      /servers\[0\]\.pollMs/,
    ],
    [
      'an oversized dashboard',
      formatChangedFile({
        widgets: Array.from({ length: 101 }, (_, index) => ({
          ...FILE.widgets[0],
          id: `${index}`,
        })),
      }),
      /has 101 widgets. A dashboard holds at most 100/,
    ],
    ['a missing parent', formatChangedFile({ tables: [] }), /tags\[0\]\.tableId/],
    ['a repeated id', formatChangedFile({ tags: [FILE.tags[0], FILE.tags[0]] }), /tags\[1\]\.id/],
  ])('refuses %s by its cause and adds nothing', async (_, content, expectedMessage) => {
    const context = await createContext();

    await expect(importContent(content, context)).rejects.toThrow(expectedMessage);
    expect(context.workspaceRepository.store.getState().documents).toEqual([]);
  });

  it.each([
    ['opc.tcp://192.0.2.1:4840', 'http://192.0.2.1', 'servers[0].endpointUrl'],
    ['mqtts://broker.example:8883', 'mqtts://broker:0', 'sources[1].brokerUrl'],
    ['239.0.0.1', '239.0.1', 'sources[0].address'],
    ['i=2258', 'i=0x10', 'tags[1].nodeId'],
    ['i=2258', 'ns=;i=2258', 'tags[1].nodeId'],
    ['i=2258', 'Speed', 'tags[1].nodeId'],
    ['ns=1;s=', 'ns=1;g=', 'servers[0].eventNotifier.nodeId'],
    ['"browsePath": null', '"browsePath": ["Server"]', 'tags[1].browsePath[0]'],
  ])('refuses a file in which %s became %s', async (validText, malformedText, expectedPath) => {
    const content = FILE_TEXT.replace(validText, malformedText);

    await expect(importContent(content)).rejects.toThrow(`invalid value at ${expectedPath}.`);
  });

  it('keeps a string identifier that ends with a space', async () => {
    const nodeId = 'ns=1;s=Speed ';

    const { tags } = await importContent(
      formatChangedFile({ tags: [{ ...FILE.tags[0], nodeId }] }),
    );

    expect(tags).toMatchObject([{ nodeId }]);
  });
});

describe('duplicate', () => {
  async function createContextWithSecret() {
    const context = await createContext([STORED_DOCUMENT]);
    context.platform.secrets.entries.set('secret-server-password', 'password');
    return context;
  }

  it('keeps its password when the original is deleted', async () => {
    const context = await createContextWithSecret();
    await duplicateWorkspace(context, STORED_DOCUMENT);

    context.workspaceRepository.deleteWorkspace('workspace-1');
    await context.recordStorage.flushWrites();

    const [copy] = context.workspaceRepository.store.getState().documents;
    expect([...context.platform.secrets.entries]).toEqual([
      [copy.servers[0].passwordRef, 'password'],
    ]);
  });

  it('adds nothing when a secret cannot be copied', async () => {
    const context = await createContextWithSecret();
    context.platform.secrets.shouldFailWrites = true;

    await expect(duplicateWorkspace(context, STORED_DOCUMENT)).rejects.toThrow(/shouldFailWrites/);
    expect(context.workspaceRepository.store.getState().documents).toHaveLength(1);
  });
});
