import { getNextSortIndex } from '@/lib/sortIndex';
import { UserError } from '@/lib/UserError';
import type { ServerSession } from '@/models/connection/ServerSession';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import {
  formatDataType,
  hasWriteAccess,
  type VariableDetails,
} from '@/models/nodes/variableDetails';
import type { StoredNode } from '@/models/records/common';
import type { Tag } from '@/models/records/monitoring';
import type { WorkspaceDocument } from '@/models/records/workspace';
import { type NodeAddress, storeNodes } from '@/models/storedNodes';

export interface TagNode<Node extends NodeAddress = NodeAddress> {
  tagId: string;
  node: Node;
  details: VariableDetails;
}

type SessionIdentity = Pick<ServerSession, 'serverId' | 'info'>;
type LinkFields = Omit<Tag, 'tableId' | 'label' | 'sortIndex'>;

/** The type, marker and unit are stored so that a row can show them without a session. */
function storeTagNodes(
  document: WorkspaceDocument,
  { serverId, info }: SessionIdentity,
  tagNodes: readonly TagNode[],
): { document: WorkspaceDocument; linkFieldsList: LinkFields[] } {
  const addresses = tagNodes.map(({ node }) => node);
  const result = storeNodes(document, serverId, info.namespaceUris, addresses);
  const linkFieldsList = tagNodes.map(({ tagId, details }, index) => ({
    id: tagId,
    ...(result.storedNodes[index] as StoredNode),
    dataType: formatDataType(details),
    writable: hasWriteAccess(details),
    unit: details.unit ?? undefined,
  }));
  return { document: result.document, linkFieldsList };
}

function getNodeKey({ nodeId, browsePath }: StoredNode): string {
  return JSON.stringify([nodeId, browsePath]);
}

/** Prefixes a repeated name with its parent's, so that the `Speed` of two drives can be told apart. */
function createLabels(nodes: readonly BrowsedNode[], existingTags: readonly Tag[]): string[] {
  const names = [...existingTags.map((tag) => tag.label), ...nodes.map((node) => node.displayName)];
  const countByName = new Map<string, number>();
  for (const name of names) countByName.set(name, (countByName.get(name) ?? 0) + 1);
  return nodes.map(({ displayName, parent }) =>
    parent && countByName.get(displayName) !== 1
      ? `${parent.displayName}.${displayName}`
      : displayName,
  );
}

/** Appends a tag for each of `tagNodes` whose node is not in the table yet. */
export function addTags(
  previous: WorkspaceDocument,
  tableId: string,
  session: SessionIdentity,
  tagNodes: readonly TagNode<BrowsedNode>[],
): WorkspaceDocument {
  if (!previous.tables.some(({ id }) => id === tableId)) {
    throw new UserError('This table has been deleted.');
  }
  const { document, linkFieldsList } = storeTagNodes(previous, session, tagNodes);
  const existingTags = document.tags.filter((tag) => tag.tableId === tableId);
  const existingKeys = new Set(existingTags.map(getNodeKey));
  const nodes = tagNodes.map(({ node }) => node);
  const labels = createLabels(nodes, existingTags);
  const firstSortIndex = getNextSortIndex(existingTags);
  const newTags = linkFieldsList
    .map((fields, index) => ({
      ...fields,
      tableId,
      label: labels[index] as string,
      sortIndex: firstSortIndex + index,
    }))
    .filter((tag) => !existingKeys.has(getNodeKey(tag)));
  return { ...document, tags: [...document.tags, ...newTags] };
}

/** Points each tag at its new node, and keeps its label and position. */
export function relinkTags(
  previous: WorkspaceDocument,
  session: SessionIdentity,
  tagNodes: readonly TagNode[],
): WorkspaceDocument {
  const { document, linkFieldsList } = storeTagNodes(previous, session, tagNodes);
  const fieldsByTagId = new Map(linkFieldsList.map((fields) => [fields.id, fields]));
  const tags = document.tags.map((tag) =>
    fieldsByTagId.has(tag.id) ? { ...tag, ...fieldsByTagId.get(tag.id) } : tag,
  );
  return { ...document, tags };
}

/** Undoes the deletion of `tag`, unless its table has been deleted since. */
export function restoreTag(document: WorkspaceDocument, tag: Tag): WorkspaceDocument {
  const hasTable = document.tables.some(({ id }) => id === tag.tableId);
  const hasTag = document.tags.some(({ id }) => id === tag.id);
  return hasTable && !hasTag ? { ...document, tags: [...document.tags, tag] } : document;
}
