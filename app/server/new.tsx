import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ServerEditScreen } from '@/components/serverEdit/ServerEditScreen';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function NewServerRoute(): ReactElement {
  const hasActiveWorkspace = useWorkspace((document) => document.workspace.id !== '');
  return hasActiveWorkspace ? <ServerEditScreen /> : <Redirect href="/" />;
}
