import type { TreeLevel } from '@/models/workspaces/treeEdits';

/** A server, category or table of the workspace tree. */
export interface TreeRecord {
  level: TreeLevel;
  id: string;
  name: string;
}

/** The sheet that is open over the tree, and the record that it acts on. */
export interface TreeSheet extends TreeRecord {
  kind: 'menu' | 'addChild' | 'rename' | 'reorder' | 'delete';
}

export type OpenTreeSheet = (sheet: TreeSheet) => void;
