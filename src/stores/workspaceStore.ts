import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WorkspaceDocument } from '@/models/records/workspace';

export interface WorkspaceState {
  /** In `sortIndex` order. */
  documents: WorkspaceDocument[];
  /** The element of `documents` that `Settings.activeWorkspaceId` identifies. */
  activeDocument: WorkspaceDocument | null;
}

export function createWorkspaceStore(): StoreApi<WorkspaceState> {
  return createStore<WorkspaceState>(() => ({ documents: [], activeDocument: null }));
}
