import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/hooks/useServices';
import { getUserMessage } from '@/lib/UserError';
import type { WorkspaceDocument } from '@/models/records/workspace';
import { importWorkspace } from '@/services/workspaces/workspaceActions';

type ImportState =
  | { status: 'idle' | 'pending' }
  | { status: 'imported'; workspace: WorkspaceDocument['workspace'] }
  | { status: 'failed'; message: string };

export function ImportWorkspaceButton({
  onOpen,
}: {
  onOpen(workspaceId: string): void;
}): ReactElement {
  const services = useServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const resetState = (): void => setState({ status: 'idle' });

  function startImport(): void {
    setState({ status: 'pending' });
    importWorkspace(services).then(
      (document) =>
        setState(
          document ? { status: 'imported', workspace: document.workspace } : { status: 'idle' },
        ),
      (error: unknown) =>
        setState({
          status: 'failed',
          message: getUserMessage(error, 'The file could not be read.'),
        }),
    );
  }

  return (
    <>
      <Button
        label="Import from file"
        variant="outline"
        isLoading={state.status === 'pending'}
        onPress={startImport}
      />
      {state.status === 'imported' && (
        <ConfirmSheet
          title={`Imported ${state.workspace.name}`}
          message="It connects to nothing until you ask. Passwords and keys are not part of the file, so the app asks for them when they are first needed."
          confirmLabel="Open"
          cancelLabel="Done"
          onConfirm={() => onOpen(state.workspace.id)}
          onClose={resetState}
        />
      )}
      {state.status === 'failed' && (
        <ConfirmSheet
          title="Nothing was imported"
          message={state.message}
          confirmLabel="Choose file"
          onConfirm={startImport}
          onClose={resetState}
        />
      )}
    </>
  );
}
