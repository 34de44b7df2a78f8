import type { ServerSession } from '@/models/connection/ServerSession';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { addTags } from '@/models/tags/tagEdits';
import type { WorkspaceUpdate } from '@/services/storage/WorkspaceRepository';
import { readTagNodes } from '@/services/tags/readTagNodes';

import { usePlatform } from './useDependencies';
import { useUpdateWorkspace } from './useUpdateWorkspace';

export interface TargetTable {
  id: string;
  name: string;
  /** Set for a table that does not exist yet. It is saved together with its tags, or not at all. */
  createTable?: WorkspaceUpdate;
}

type AddTags = (
  session: ServerSession,
  nodes: readonly BrowsedNode[],
  table: TargetTable,
) => Promise<number | null>;

/**
 * Returns a function that adds variables to a table. It resolves to the number of new tags, or to
 * `null` when the change was refused and the cause has been shown.
 */
export function useAddTags(): AddTags {
  const platform = usePlatform();
  const updateWorkspace = useUpdateWorkspace();

  return async (session, nodes, table) => {
    const assignments = nodes.map((node) => ({ tagId: platform.crypto.createUuid(), node }));
    const tagNodes = await readTagNodes(session, assignments);
    let addedCount = 0;
    const isSaved = updateWorkspace((document) => {
      const updated = addTags(
        table.createTable?.(document) ?? document,
        table.id,
        session,
        tagNodes,
      );
      addedCount = updated.tags.length - document.tags.length;
      return updated;
    });
    return isSaved ? addedCount : null;
  };
}
