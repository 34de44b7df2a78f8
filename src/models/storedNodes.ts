import { updateRecord } from '@/lib/records';
import { UserError } from '@/lib/UserError';
import type { NodeId, QualifiedName } from '@/opcua/builtInTypes';
import { getNamespaceIndex, replaceNamespaceIndex } from '@/opcua/nodeId';

import type { StoredNode } from './records/common';
import type { WorkspaceDocument } from './records/workspace';
import { areValuesEqual } from './values/areValuesEqual';

/** Identifies a node within one session: namespace indexes refer to its NamespaceArray. */
export interface NodeAddress {
  nodeId: NodeId;
  /** The BrowseName of each node below Objects, or `null` when no such path exists. */
  browsePath: readonly QualifiedName[] | null;
}

/** Maps an index of one namespace table to another. A URI that the target lacks has no entry. */
type NamespaceMap = ReadonlyMap<number, number>;

export function createNamespaceMap(
  sourceUris: readonly string[],
  targetUris: readonly string[],
): NamespaceMap {
  const namespaceMap = new Map<number, number>();
  sourceUris.forEach((uri, sourceIndex) => {
    // An unchanged index is preferred, because some servers list one URI twice.
    const targetIndex = targetUris[sourceIndex] === uri ? sourceIndex : targetUris.indexOf(uri);
    if (targetIndex >= 0) namespaceMap.set(sourceIndex, targetIndex);
  });
  return namespaceMap.set(0, 0);
}

/** `namespaceMap` maps the indexes of `address` to stored indexes. */
export function createStoredNode(address: NodeAddress, namespaceMap: NamespaceMap): StoredNode {
  function getStoredIndex(sessionIndex: number): number {
    const storedIndex = namespaceMap.get(sessionIndex);
    if (storedIndex !== undefined) return storedIndex;
    throw new UserError(
      `The server did not list namespace ${sessionIndex} when it connected. Connect again and retry.`,
    );
  }

  const { nodeId, browsePath } = address;
  return {
    nodeId: replaceNamespaceIndex(nodeId, getStoredIndex(getNamespaceIndex(nodeId))),
    browsePath:
      browsePath?.map(({ namespaceIndex, name }) => `${getStoredIndex(namespaceIndex)}:${name}`) ??
      null,
  };
}

/**
 * Converts the `addresses` of a session with the NamespaceArray `sessionUris` to their stored form.
 * The stored nodes are valid only in the returned document, whose server has the URIs appended.
 */
export function storeNodes(
  document: WorkspaceDocument,
  serverId: string,
  sessionUris: readonly string[],
  addresses: readonly NodeAddress[],
): { document: WorkspaceDocument; storedNodes: StoredNode[] } {
  const knownUris = document.servers.find(({ id }) => id === serverId)?.namespaceUris;
  if (!knownUris) throw new UserError('This server has been deleted.');
  const namespaceUris = [...knownUris, ...sessionUris.filter((uri) => !knownUris.includes(uri))];
  const namespaceMap = createNamespaceMap(sessionUris, namespaceUris);
  return {
    document: { ...document, servers: updateRecord(document.servers, serverId, { namespaceUris }) },
    storedNodes: addresses.map((address) => createStoredNode(address, namespaceMap)),
  };
}

/** Returns `null` when the session lacks the namespace of the stored NodeId. */
export function restoreNodeId({ nodeId }: StoredNode, namespaceMap: NamespaceMap): NodeId | null {
  const namespaceIndex = namespaceMap.get(getNamespaceIndex(nodeId));
  return namespaceIndex === undefined ? null : replaceNamespaceIndex(nodeId, namespaceIndex);
}

function parseBrowseName(storedName: string): QualifiedName {
  const separatorIndex = storedName.indexOf(':');
  return {
    namespaceIndex: Number(storedName.slice(0, separatorIndex)),
    name: storedName.slice(separatorIndex + 1),
  };
}

/** Returns `null` when no path is stored, or when the session lacks one of its namespaces. */
export function restoreBrowsePath(
  { browsePath }: StoredNode,
  namespaceMap: NamespaceMap,
): QualifiedName[] | null {
  if (browsePath === null) return null;
  const browseNames: QualifiedName[] = [];
  for (const storedName of browsePath.map(parseBrowseName)) {
    const namespaceIndex = namespaceMap.get(storedName.namespaceIndex);
    if (namespaceIndex === undefined) return null;
    browseNames.push({ namespaceIndex, name: storedName.name });
  }
  return browseNames;
}

export function isSameStoredNode(left: StoredNode, right: StoredNode): boolean {
  return left.nodeId === right.nodeId && areValuesEqual(left.browsePath, right.browsePath);
}

/** Formats a path of a session or a stored path, such as `Filler / Tank / Level`. */
export function formatBrowsePath(browsePath: readonly (QualifiedName | string)[]): string {
  return browsePath
    .map((element) => (typeof element === 'string' ? parseBrowseName(element) : element).name)
    .join(' / ');
}
