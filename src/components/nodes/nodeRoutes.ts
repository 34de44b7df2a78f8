import { router } from 'expo-router';

import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import type { NodeId } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';

export function openHistoryScreen(serverId: string, nodeId: NodeId): void {
  router.navigate({ pathname: '/server/[serverId]/history', params: { serverId, nodeId } });
}

export function openMethodScreen(serverId: string, method: BrowsedNode): void {
  const objectId = method.parent?.nodeId ?? NodeIds.ObjectsFolder;
  router.navigate({
    pathname: '/server/[serverId]/methods',
    params: { serverId, objectId, methodId: method.nodeId },
  });
}
