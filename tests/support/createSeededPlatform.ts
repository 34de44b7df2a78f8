import type { Settings } from '@/models/records/settings';
import type { WorkspaceDocument } from '@/models/records/workspace';

import { createStorageEntries } from './workspaceFixtures';
import { createFakePlatform, type FakePlatform } from '../../dev/fakes/createFakePlatform';

/** Returns an in-memory platform whose storage holds `workspaces`, with the first one active. */
export function createSeededPlatform(
  workspaces: WorkspaceDocument[],
  settings?: Partial<Settings>,
  overrides?: Partial<FakePlatform>,
): FakePlatform {
  const platform = createFakePlatform(overrides);
  for (const [key, text] of Object.entries(createStorageEntries(workspaces, settings))) {
    platform.storage.entries.set(key, text);
  }
  return platform;
}
