import type { Settings } from '@/models/records/settings';
import type { WorkspaceDocument } from '@/models/records/workspace';
import { getWorkspaceKey, SETTINGS_KEY } from '@/services/storage/storageKeys';

import type { FakePlatform } from '../../dev/fakes/createFakePlatform';

export function readStoredSettings({ storage }: FakePlatform): Settings {
  return JSON.parse(storage.entries.get(SETTINGS_KEY) ?? '');
}

export function readStoredWorkspace({ storage }: FakePlatform): WorkspaceDocument {
  return JSON.parse(storage.entries.get(getWorkspaceKey('workspace-1')) ?? '');
}
