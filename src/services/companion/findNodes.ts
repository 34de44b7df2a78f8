import type { ServerSession } from '@/models/connection/ServerSession';
import type { NodeId, QualifiedName } from '@/opcua/builtInTypes';
import type { BrowseItem, Reference } from '@/opcua/serviceTypes';
import { listLocalTargets } from '@/services/nodes/listLocalTargets';

import { findNamespaceIndex, type NamespaceName } from './namespaces';

/** BrowseNames with the name of their namespace, such as `['packml:Status', 'packml:MachSpeed']`. */
export type RelativePath = readonly `${NamespaceName}:${string}`[];

/** The locations at which a node may be, in order of preference. */
interface NodeQuery {
  parentId: NodeId;
  paths: readonly RelativePath[];
}

function parseBrowseName(session: ServerSession, text: RelativePath[number]): QualifiedName {
  const [namespaceName, name] = text.split(':') as [NamespaceName, string];
  return { namespaceIndex: findNamespaceIndex(session, namespaceName), name };
}

/** Returns the node at the first existing path of each query, with at most one request. */
export async function findNodes(
  session: ServerSession,
  queries: readonly NodeQuery[],
): Promise<(NodeId | undefined)[]> {
  const items = queries
    .flatMap(({ parentId, paths }, queryIndex) =>
      paths.map((path) => ({
        queryIndex,
        startingNodeId: parentId,
        browseNames: path.map((text) => parseBrowseName(session, text)),
      })),
    )
    .filter(({ browseNames }) => browseNames.every(({ namespaceIndex }) => namespaceIndex >= 0));
  const outcomes = items.length > 0 ? await session.client.translateBrowsePaths(items) : [];

  const nodeIds = queries.map((): NodeId | undefined => undefined);
  items.forEach(({ queryIndex }, index) => (nodeIds[queryIndex] ??= outcomes[index]?.targetIds[0]));
  return nodeIds;
}

/** Returns those of the named descendants of `parentId` that exist. */
export async function findMembers<Name extends string>(
  session: ServerSession,
  parentId: NodeId,
  pathsByName: Record<Name, readonly RelativePath[]>,
): Promise<Partial<Record<Name, NodeId>>> {
  const names = Object.keys(pathsByName) as Name[];
  const nodeIds = await findNodes(
    session,
    names.map((name) => ({ parentId, paths: pathsByName[name] })),
  );
  const entries = names.map((name, index) => [name, nodeIds[index]]);
  return Object.fromEntries(entries.filter(([, nodeId]) => nodeId !== undefined));
}

/** Returns the targets of each item, with at most one request. */
export async function browseTargets(
  { client }: ServerSession,
  items: readonly BrowseItem[],
): Promise<Reference[][]> {
  return items.length > 0 ? (await client.browse(items)).map(listLocalTargets) : [];
}
