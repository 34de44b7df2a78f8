import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { MonitorTableScreen } from '@/components/tags/MonitorTableScreen';
import { useRecord } from '@/hooks/useWorkspace';

export default function MonitorTableRoute(): ReactElement {
  const { tableId, read } = useLocalSearchParams<{ tableId: string; read?: string }>();
  const table = useRecord('tables', tableId);
  const category = useRecord('categories', table?.categoryId);
  const server = useRecord('servers', category?.serverId);
  if (!table || !server) return <NotFoundScreen recordType="Table" />;
  return (
    <MonitorTableScreen
      key={table.id}
      server={server}
      table={table}
      readsOnOpen={read === 'true'}
    />
  );
}
