import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { WorkspaceDocument } from '@/models/records/workspace';
import { createWorkspaceDocument } from '@/models/workspaces/createWorkspaceDocument';

import { useServices } from './useServices';

const EMPTY_DOCUMENT = createWorkspaceDocument('', '');

/**
 * Selects from the active workspace, or from an empty one when none is active. Results are compared
 * shallowly, so `selector` may filter or sort records.
 */
export function useWorkspace<T>(selector: (document: WorkspaceDocument) => T): T {
  return useStore(
    useServices().workspaceRepository.store,
    useShallow((state) => selector(state.activeDocument ?? EMPTY_DOCUMENT)),
  );
}

type CollectionName = Exclude<keyof WorkspaceDocument, 'schemaVersion' | 'workspace'>;

/** Returns the record with `id` from a collection of the active workspace. */
export function useRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string | undefined,
): WorkspaceDocument[Name][number] | undefined {
  return useWorkspace((document) => document[collectionName].find((record) => record.id === id));
}
