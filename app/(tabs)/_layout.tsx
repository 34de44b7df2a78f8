import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { WorkspaceHeader } from '@/components/layout/WorkspaceHeader';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function TabsLayout(): ReactElement {
  const hasActiveWorkspace = useWorkspace((document) => document.workspace.id !== '');
  if (!hasActiveWorkspace) {
    return <Redirect href="/" />;
  }
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={({ state }) => <WorkspaceHeader activeRouteName={state.routes[state.index]?.name} />}
    />
  );
}
