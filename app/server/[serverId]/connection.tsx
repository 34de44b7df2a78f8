import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConnectionScreen } from '@/components/connection/ConnectionScreen';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { useRecord } from '@/hooks/useWorkspace';

export default function ConnectionRoute(): ReactElement {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  const server = useRecord('servers', serverId);
  return server ? (
    <ConnectionScreen key={server.id} server={server} />
  ) : (
    <NotFoundScreen recordType="Server" />
  );
}
