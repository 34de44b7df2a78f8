import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ServerEditScreen } from '@/components/serverEdit/ServerEditScreen';
import { useRecord } from '@/hooks/useWorkspace';

export default function ServerEditRoute(): ReactElement {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  const server = useRecord('servers', serverId);
  return server ? (
    <ServerEditScreen key={server.id} server={server} />
  ) : (
    <NotFoundScreen recordType="Server" />
  );
}
