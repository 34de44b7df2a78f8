import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { MethodScreen } from '@/components/methods/MethodScreen';
import { useRecord } from '@/hooks/useWorkspace';

export default function MethodsRoute(): ReactElement {
  const { serverId, objectId, methodId } = useLocalSearchParams<{
    serverId: string;
    objectId?: string;
    methodId?: string;
  }>();
  const server = useRecord('servers', serverId);
  if (!server) return <NotFoundScreen recordType="Server" />;
  return (
    <MethodScreen
      key={`${serverId} ${objectId} ${methodId}`}
      serverId={serverId}
      initialObjectId={objectId}
      initialMethodId={methodId}
    />
  );
}
