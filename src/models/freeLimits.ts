import type { Settings } from './records/settings';
import type { WorkspaceDocument } from './records/workspace';

/** While true, every user has Pro and the free limits do not apply. */
export const IS_INITIAL_RELEASE: boolean = true;

export const FREE_LIMITS = { servers: 2, tags: 50 } as const;

export function hasProFeatures(settings: Settings, isInitialRelease = IS_INITIAL_RELEASE): boolean {
  return isInitialRelease || settings.proActive;
}

/**
 * Returns the message for users when `next` grows past a free limit, and `null` otherwise. A
 * workspace that is already over a limit stays editable. `previous` is absent for a new workspace.
 */
export function getFreeLimitMessage(
  previous: WorkspaceDocument | undefined,
  next: WorkspaceDocument,
): string | null {
  for (const collection of ['servers', 'tags'] as const) {
    const limit = FREE_LIMITS[collection];
    if (next[collection].length > Math.max(limit, previous?.[collection].length ?? 0)) {
      return `Without Pro, a workspace holds at most ${limit} ${collection}.`;
    }
  }
  return null;
}
