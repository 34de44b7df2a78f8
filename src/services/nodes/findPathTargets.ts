import type { NodeId, QualifiedName } from '@/opcua/builtInTypes';
import { ServiceError } from '@/opcua/errors';
import { NodeIds } from '@/opcua/generated/NodeIds';
import type { OpcUaServices } from '@/opcua/OpcUaClient';

import { listLocalTargets } from './listLocalTargets';

interface PathQuery {
  /** The node that is expected at the end of `browsePath`. */
  nodeId: NodeId | null;
  browsePath: readonly QualifiedName[] | null;
}

interface PathSearch {
  expectedNodeId: NodeId | null;
  browseNames: readonly QualifiedName[];
  targetIds: NodeId[];
}

/**
 * Returns the nodes at each browse path below Objects. A path that TranslateBrowsePathsToNodeIds
 * does not confirm is followed again with Browse, because some servers lack that service or return
 * only the first of several nodes with one name.
 */
export async function findPathTargets(
  client: OpcUaServices,
  queries: readonly PathQuery[],
): Promise<NodeId[][]> {
  const searches = queries.map(({ nodeId, browsePath }): PathSearch => ({
    expectedNodeId: nodeId,
    browseNames: browsePath ?? [],
    targetIds: [],
  }));
  await translatePaths(client, searches.filter(isUnconfirmed));
  await browsePaths(client, searches.filter(isUnconfirmed));
  return searches.map(({ targetIds }) => targetIds);
}

function isUnconfirmed({ expectedNodeId, browseNames, targetIds }: PathSearch): boolean {
  return browseNames.length > 0 && !targetIds.some((targetId) => targetId === expectedNodeId);
}

async function translatePaths(client: OpcUaServices, searches: PathSearch[]): Promise<void> {
  if (searches.length === 0) return;
  try {
    const outcomes = await client.translateBrowsePaths(
      searches.map(({ browseNames }) => ({ startingNodeId: NodeIds.ObjectsFolder, browseNames })),
    );
    searches.forEach((search, index) => {
      search.targetIds = outcomes[index]?.targetIds ?? [];
    });
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
  }
}

/** Follows all paths together, with one Browse call for each level. */
async function browsePaths(client: OpcUaServices, searches: PathSearch[]): Promise<void> {
  for (const search of searches) search.targetIds = [NodeIds.ObjectsFolder];
  let openSearches = searches;
  for (let depth = 0; openSearches.length > 0; depth++) {
    const parentIds = [...new Set(openSearches.flatMap(({ targetIds }) => targetIds))];
    const childIdsByName = await indexChildren(client, parentIds);
    for (const search of openSearches) {
      const browseName = search.browseNames[depth] as QualifiedName;
      const childIds = search.targetIds.flatMap(
        (parentId) => childIdsByName.get(getChildKey(parentId, browseName)) ?? [],
      );
      search.targetIds = [...new Set(childIds)];
    }
    openSearches = openSearches.filter(
      ({ browseNames, targetIds }) => browseNames.length > depth + 1 && targetIds.length > 0,
    );
  }
}

function getChildKey(parentId: NodeId, { namespaceIndex, name }: QualifiedName): string {
  return JSON.stringify([parentId, namespaceIndex, name]);
}

async function indexChildren(
  client: OpcUaServices,
  parentIds: NodeId[],
): Promise<Map<string, NodeId[]>> {
  const outcomes = await client.browse(parentIds.map((nodeId) => ({ nodeId })));
  const childIdsByName = new Map<string, NodeId[]>();
  parentIds.forEach((parentId, index) => {
    for (const { nodeId, browseName } of listLocalTargets(outcomes[index])) {
      const key = getChildKey(parentId, browseName);
      childIdsByName.set(key, [...(childIdsByName.get(key) ?? []), nodeId]);
    }
  });
  return childIdsByName;
}
