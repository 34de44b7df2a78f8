import { useCallback } from 'react';

import type { WorkspaceUpdate } from '@/services/storage/WorkspaceRepository';

import { useServices } from './useServices';
import { useShowError } from './useShowToast';
import { useWorkspace } from './useWorkspace';

/**
 * Returns a function that updates `workspaceId`, by default the workspace that was active at render
 * time. When the change is refused, that function shows the cause and returns false.
 */
export function useUpdateWorkspace(workspaceId?: string): (update: WorkspaceUpdate) => boolean {
  const { workspaceRepository } = useServices();
  const targetId = useWorkspace((document) => workspaceId ?? document.workspace.id);
  const showError = useShowError();

  return useCallback(
    (update) => {
      try {
        workspaceRepository.updateWorkspace(targetId, update);
        return true;
      } catch (error) {
        showError(error, 'This change cannot be saved.');
        return false;
      }
    },
    [workspaceRepository, targetId, showError],
  );
}
