import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { NodeBrowserScreen } from '@/components/nodes/NodeBrowserScreen';
import { useRecord } from '@/hooks/useWorkspace';

export default function NodeBrowserRoute(): ReactElement {
  const { serverId, tableId } = useLocalSearchParams<{ serverId: string; tableId?: string }>();
  const server = useRecord('servers', serverId);
  const table = useRecord('tables', tableId);
  const category = useRecord('categories', table?.categoryId);
  if (!server) return <NotFoundScreen recordType="Server" />;
  const targetTable = category?.serverId === serverId ? table : undefined;
  return <NodeBrowserScreen key={serverId} serverId={serverId} targetTable={targetTable} />;
}
