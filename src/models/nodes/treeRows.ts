import { BuiltInType } from '@/opcua/builtInTypes';
import { NodeClass } from '@/opcua/serviceTypes';

import type { BrowsedNode } from './BrowsedNode';
import type { VariableAttributes } from './variableDetails';

/** The children of one node. A failed Browse may still have returned some of them. */
export interface Branch {
  isLoading: boolean;
  children: readonly BrowsedNode[];
  errorMessage: string | null;
}

export interface TreeContent {
  /** By `getBranchKey`. */
  branches: ReadonlyMap<string, Branch>;
  expandedKeys: ReadonlySet<string>;
}

export interface TreeRow {
  /** The `notice` row follows an expanded node whose branch is empty or has failed. */
  kind: 'node' | 'notice';
  node: BrowsedNode;
  depth: number;
  isExpanded: boolean;
}

interface TreeFilter {
  /** Matches part of a display name or NodeId, in any letter case. */
  text: string;
  hiddenNodeClasses?: readonly number[];
}

/** `parent` is `null` for the Objects folder. */
export function getBranchKey(parent: BrowsedNode | null): string {
  return parent?.key ?? '';
}

/**
 * Flattens the tree. A filter searches every loaded node, collapsed or not, and keeps each match
 * with its ancestors and its expanded descendants.
 */
export function listTreeRows(
  { branches, expandedKeys }: TreeContent,
  { text, hiddenNodeClasses = [] }: TreeFilter,
): TreeRow[] {
  const query = text.trim().toLowerCase();
  const rows: TreeRow[] = [];

  function appendSubtree(node: BrowsedNode, depth: number, isBelowMatch: boolean): void {
    if (hiddenNodeClasses.includes(node.nodeClass)) return;
    const branch = branches.get(node.key);
    const isMatch = isBelowMatch || matchesQuery(node, query);
    const isOpen = isMatch && branch !== undefined && expandedKeys.has(node.key);
    const row: TreeRow = { kind: 'node', node, depth, isExpanded: isOpen };
    const rowCount = rows.push(row);
    if (isOpen || query !== '') {
      for (const child of branch?.children ?? []) appendSubtree(child, depth + 1, isOpen);
    }

    const hasChildRows = rows.length > rowCount;
    if (hasChildRows) row.isExpanded = true;
    else if (!isMatch) rows.pop();
    if (isOpen && !branch.isLoading && (!hasChildRows || branch.errorMessage !== null)) {
      rows.push({ ...row, kind: 'notice', depth: depth + 1 });
    }
  }

  for (const node of branches.get(getBranchKey(null))?.children ?? []) {
    appendSubtree(node, 0, query === '');
  }
  return rows;
}

function matchesQuery({ displayName, nodeId }: BrowsedNode, query: string): boolean {
  return displayName.toLowerCase().includes(query) || nodeId.toLowerCase().includes(query);
}

/**
 * Browsing every variable to learn whether it has children would multiply the load on a PLC, so
 * until its branch is requested a variable counts as a parent only if it is a structure or array.
 */
export function isExpandable(
  node: BrowsedNode,
  attributes: VariableAttributes | undefined,
  branch: Branch | undefined,
): boolean {
  if (branch) return true;
  if (node.nodeClass !== NodeClass.Variable) return node.nodeClass !== NodeClass.Method;
  if (!attributes) return false;
  const { builtInType } = attributes.dataType;
  return (
    attributes.valueRank >= 0 ||
    builtInType === null ||
    builtInType === BuiltInType.ExtensionObject ||
    builtInType === BuiltInType.Variant
  );
}

/** Returns the loaded nodes with `keys`, in the order of `keys`. */
export function findLoadedNodes(
  branches: TreeContent['branches'],
  keys: ReadonlySet<string>,
): BrowsedNode[] {
  if (keys.size === 0) return [];
  const nodesByKey = new Map<string, BrowsedNode>();
  for (const { children } of branches.values()) {
    for (const node of children) if (keys.has(node.key)) nodesByKey.set(node.key, node);
  }
  return [...keys].flatMap((key) => nodesByKey.get(key) ?? []);
}
