import type { ServerSession } from '@/models/connection/ServerSession';
import type { NodeId } from '@/opcua/builtInTypes';
import { formatNodeId } from '@/opcua/nodeId';

const NAMESPACE_URIS = {
  ua: 'http://opcfoundation.org/UA/',
  di: 'http://opcfoundation.org/UA/DI/',
  machinery: 'http://opcfoundation.org/UA/Machinery/',
  packml: 'http://opcfoundation.org/UA/PackML/',
  robotics: 'http://opcfoundation.org/UA/Robotics/',
} as const;

export type NamespaceName = keyof typeof NAMESPACE_URIS;

/** Returns -1 when the server lacks the namespace. */
export function findNamespaceIndex(session: ServerSession, namespaceName: NamespaceName): number {
  return session.info.namespaceUris.indexOf(NAMESPACE_URIS[namespaceName]);
}

/** Returns the session's NodeId of a node that a specification defines. */
export function getSpecNodeId(
  session: ServerSession,
  namespaceName: NamespaceName,
  identifier: number,
): NodeId | undefined {
  const namespaceIndex = findNamespaceIndex(session, namespaceName);
  return namespaceIndex < 0 ? undefined : formatNodeId(namespaceIndex, `i=${identifier}`);
}
