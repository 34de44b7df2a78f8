import type { ServerSession } from '@/models/connection/ServerSession';

import { type BrowsedNode, listAncestors } from './BrowsedNode';

/** A node that the user chose on a screen, which can outlive the session that it was chosen in. */
export interface NodeChoice {
  node: BrowsedNode;
  /** The NamespaceArray that the namespace indexes of `node` refer to. */
  namespaceUris: readonly string[];
}

export function createNodeChoice(node: BrowsedNode, session: ServerSession): NodeChoice {
  return { node, namespaceUris: session.info.namespaceUris };
}

/** Returns the display names of the ancestors of `node`, such as `Line1 / Filler`. */
export function formatParentPath(node: BrowsedNode): string {
  const names = listAncestors(node).map(({ displayName }) => displayName);
  return names.reverse().join(' / ') || 'Objects';
}
