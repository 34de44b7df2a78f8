import type { Tag } from '@/models/records/monitoring';
import type { Server } from '@/models/records/server';
import { DEFAULT_SETTINGS, type Settings } from '@/models/records/settings';
import type { WorkspaceDocument } from '@/models/records/workspace';
import { createWorkspaceDocument } from '@/models/workspaces/createWorkspaceDocument';
import { getWorkspaceKey, SETTINGS_KEY } from '@/services/storage/storageKeys';

/** An empty workspace named `Line 1` with the id `workspace-1`. */
export function createTestWorkspace(overrides: Partial<WorkspaceDocument> = {}): WorkspaceDocument {
  return { ...createWorkspaceDocument('workspace-1', 'Line 1'), ...overrides };
}

export function createTestServer(overrides: Partial<Server> = {}): Server {
  return {
    id: 'server-1',
    workspaceId: 'workspace-1',
    name: 'Filler PLC',
    endpointUrl: 'opc.tcp://192.168.0.1:4840',
    securityPolicy: 'None',
    messageMode: 'None',
    authType: 'anonymous',
    pollMs: 1_000,
    autoReconnect: true,
    sortIndex: 0,
    namespaceUris: [],
    ...overrides,
  };
}

export function createTestTag(overrides: Partial<Tag> = {}): Tag {
  return {
    id: 'tag-1',
    tableId: 'table-1',
    nodeId: 'i=2258',
    browsePath: null,
    label: 'Server time',
    dataType: 'DateTime',
    writable: false,
    sortIndex: 0,
    ...overrides,
  };
}

/** A workspace with the tree `server-1` > `category-1` > `table-1`, and no tags. */
export function createTestTree(overrides: Partial<WorkspaceDocument> = {}): WorkspaceDocument {
  return createTestWorkspace({
    servers: [createTestServer()],
    categories: [{ id: 'category-1', serverId: 'server-1', name: 'Process', sortIndex: 0 }],
    tables: [
      {
        id: 'table-1',
        categoryId: 'category-1',
        name: 'Tank and valves',
        cyclic: true,
        sortIndex: 0,
      },
    ],
    ...overrides,
  });
}

/** Returns the storage entries of a device that holds `workspaces`, with the first one active. */
export function createStorageEntries(
  workspaces: WorkspaceDocument[],
  settings: Partial<Settings> = {},
): Record<string, string> {
  const activeWorkspaceId = workspaces[0]?.workspace.id ?? null;
  return Object.fromEntries([
    [SETTINGS_KEY, JSON.stringify({ ...DEFAULT_SETTINGS, activeWorkspaceId, ...settings })],
    ...workspaces.map((document) => [
      getWorkspaceKey(document.workspace.id),
      JSON.stringify(document),
    ]),
  ]);
}
