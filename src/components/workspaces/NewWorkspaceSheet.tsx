import type { ReactElement } from 'react';

import { NameSheet } from '@/components/ui/NameSheet';
import { useServices } from '@/hooks/useServices';
import { createWorkspaceDocument } from '@/models/workspaces/createWorkspaceDocument';

interface NewWorkspaceSheetProps {
  onCreate(workspaceId: string): void;
  onClose(): void;
}

export function NewWorkspaceSheet({ onCreate, onClose }: NewWorkspaceSheetProps): ReactElement {
  const { platform, workspaceRepository } = useServices();

  function createWorkspace(name: string): boolean {
    const workspaceId = platform.crypto.createUuid();
    workspaceRepository.addWorkspace(createWorkspaceDocument(workspaceId, name));
    onCreate(workspaceId);
    return true;
  }

  return (
    <NameSheet
      title="New workspace"
      subtitle="Name it after the line or site."
      placeholder="Line 1"
      submitLabel="Create"
      onSubmit={createWorkspace}
      onClose={onClose}
    />
  );
}
