import { removeRecord, updateRecord } from '@/lib/records';
import { applySortOrder, getNextSortIndex } from '@/lib/sortIndex';
import type { Category, MonitorTable } from '@/models/records/monitoring';
import type { WorkspaceDocument } from '@/models/records/workspace';

/** The collections that form the three levels of the workspace tree. */
export type TreeLevel = 'servers' | 'categories' | 'tables';
export type TreeItem = WorkspaceDocument[TreeLevel][number];

export function addCategory(
  document: WorkspaceDocument,
  category: Omit<Category, 'sortIndex'>,
): WorkspaceDocument {
  const sortIndex = getNextSortIndex(document.categories);
  return { ...document, categories: [...document.categories, { ...category, sortIndex }] };
}

/** Appends a table with cyclic refresh on. */
export function addTable(
  document: WorkspaceDocument,
  table: Omit<MonitorTable, 'sortIndex' | 'cyclic'>,
): WorkspaceDocument {
  const sortIndex = getNextSortIndex(document.tables);
  return { ...document, tables: [...document.tables, { ...table, cyclic: true, sortIndex }] };
}

export function renameTreeRecord(
  document: WorkspaceDocument,
  level: TreeLevel,
  id: string,
  name: string,
): WorkspaceDocument {
  return { ...document, [level]: updateRecord<TreeItem>(document[level], id, { name }) };
}

export function reorderTreeRecords(
  document: WorkspaceDocument,
  level: TreeLevel,
  orderedIds: readonly string[],
): WorkspaceDocument {
  return { ...document, [level]: applySortOrder<TreeItem>(document[level], orderedIds) };
}

function getIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

/** Deletes a server, category or table with everything below it. Widgets keep their bindings. */
export function deleteTreeRecord(
  document: WorkspaceDocument,
  level: TreeLevel,
  id: string,
): WorkspaceDocument {
  const remaining = { ...document, [level]: removeRecord<TreeItem>(document[level], id) };
  const serverIds = getIds(remaining.servers);
  const categories = remaining.categories.filter(({ serverId }) => serverIds.has(serverId));
  const categoryIds = getIds(categories);
  const tables = remaining.tables.filter(({ categoryId }) => categoryIds.has(categoryId));
  const tableIds = getIds(tables);
  const tags = remaining.tags.filter(({ tableId }) => tableIds.has(tableId));
  return { ...remaining, categories, tables, tags };
}
