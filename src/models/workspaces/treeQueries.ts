import { sortBySortIndex } from '@/lib/sortIndex';
import type { Category, MonitorTable } from '@/models/records/monitoring';
import type { WorkspaceDocument } from '@/models/records/workspace';

import type { TreeItem, TreeLevel } from './treeEdits';

export function getCategoriesOfServer(document: WorkspaceDocument, serverId: string): Category[] {
  return sortBySortIndex(document.categories.filter((category) => category.serverId === serverId));
}

export function getTablesOfCategory(
  document: WorkspaceDocument,
  categoryId: string,
): MonitorTable[] {
  return sortBySortIndex(document.tables.filter((table) => table.categoryId === categoryId));
}

/** Returns the sorted records that have the same parent as the record `id`, including itself. */
export function getSiblings(document: WorkspaceDocument, level: TreeLevel, id: string): TreeItem[] {
  switch (level) {
    case 'servers':
      return sortBySortIndex(document.servers);
    case 'categories': {
      const category = document.categories.find((record) => record.id === id);
      return category ? getCategoriesOfServer(document, category.serverId) : [];
    }
    case 'tables': {
      const table = document.tables.find((record) => record.id === id);
      return table ? getTablesOfCategory(document, table.categoryId) : [];
    }
  }
}
