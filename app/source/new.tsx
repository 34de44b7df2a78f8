import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { SourceEditScreen } from '@/components/sources/forms/SourceEditScreen';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function NewSourceRoute(): ReactElement {
  const workspaceId = useWorkspace((document) => document.workspace.id);
  return workspaceId === '' ? (
    <Redirect href="/" />
  ) : (
    <SourceEditScreen workspaceId={workspaceId} />
  );
}
