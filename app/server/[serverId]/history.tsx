import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HistoryScreen } from '@/components/history/HistoryScreen';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { useRecord } from '@/hooks/useWorkspace';

export default function HistoryRoute(): ReactElement {
  const { serverId, nodeId } = useLocalSearchParams<{ serverId: string; nodeId?: string }>();
  const server = useRecord('servers', serverId);
  if (!server) return <NotFoundScreen recordType="Server" />;
  return <HistoryScreen key={`${serverId} ${nodeId}`} serverId={serverId} initialNodeId={nodeId} />;
}
