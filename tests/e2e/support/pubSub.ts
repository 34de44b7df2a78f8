import { createStorageEntries, createTestWorkspace } from '../../support/workspaceFixtures';

/** Stores an active workspace with `records`, such as `sources` and `fields`. */
export function seedWorkspace(preview, records, settings = {}) {
  const entries = Object.entries(createStorageEntries([createTestWorkspace(records)], settings));
  return preview.seedStorage(({ storage }) =>
    entries.forEach(([key, text]) => storage.entries.set(key, text)),
  );
}
