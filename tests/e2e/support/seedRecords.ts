import type { Server } from '@/models/records/server';
import type { Settings } from '@/models/records/settings';
import type { WorkspaceDocument } from '@/models/records/workspace';

import type { Preview } from './Preview';
import { createServerPlatform } from '../../support/connectionFixtures';
import { createStorageEntries, createTestWorkspace } from '../../support/workspaceFixtures';

/** Stores an active workspace with `records`, such as `sources` and `fields`. */
export function seedWorkspace(
  preview: Preview,
  records: Partial<WorkspaceDocument>,
  settings: Partial<Settings> = {},
): Promise<void> {
  const entries = Object.entries(createStorageEntries([createTestWorkspace(records)], settings));
  return preview.seedStorage(({ storage }) =>
    entries.forEach(([key, text]) => storage.entries.set(key, text)),
  );
}

/** Gives the preview the records and secrets of `createServerPlatform`. */
export function seedServer(
  preview: Preview,
  server: Partial<Server>,
  settings?: Partial<Settings>,
): Promise<void> {
  const source = createServerPlatform(server, settings);
  return preview.seedStorage(({ storage, secrets }) => {
    source.storage.entries.forEach((text, key) => storage.entries.set(key, text));
    source.secrets.entries.forEach((secret, secretRef) => secrets.entries.set(secretRef, secret));
  });
}
