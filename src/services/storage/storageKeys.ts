export const SETTINGS_KEY = 'settings';
export const WORKSPACE_KEY_PREFIX = 'workspace:';

export function getWorkspaceKey(workspaceId: string): string {
  return WORKSPACE_KEY_PREFIX + workspaceId;
}
