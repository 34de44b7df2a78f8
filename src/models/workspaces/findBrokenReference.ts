import type { WorkspaceDocument } from '@/models/records/workspace';

/**
 * Returns the path of the first field that repeats an id or names a missing parent record, such as
 * `tags[3].tableId`. A widget binding may name a missing record.
 */
export function findBrokenReference(document: WorkspaceDocument): string | undefined {
  const seenIds = new Set([document.workspace.id]);

  function findInCollection<Key extends string>(
    collectionName: string,
    records: readonly Record<NoInfer<Key> | 'id', string>[],
    parentKey: Key,
    parents: readonly { id: string }[],
  ): string | undefined {
    const parentIds = new Set(parents.map((parent) => parent.id));
    for (const [index, record] of records.entries()) {
      if (seenIds.has(record.id)) {
        return `${collectionName}[${index}].id`;
      }
      if (!parentIds.has(record[parentKey])) {
        return `${collectionName}[${index}].${parentKey}`;
      }
      seenIds.add(record.id);
    }
    return undefined;
  }

  const { workspace, servers, categories, tables, sources, dashboards, frames } = document;
  return (
    findInCollection('servers', servers, 'workspaceId', [workspace]) ??
    findInCollection('categories', categories, 'serverId', servers) ??
    findInCollection('tables', tables, 'categoryId', categories) ??
    findInCollection('tags', document.tags, 'tableId', tables) ??
    findInCollection('sources', sources, 'workspaceId', [workspace]) ??
    findInCollection('fields', document.fields, 'sourceId', sources) ??
    findInCollection('dashboards', dashboards, 'workspaceId', [workspace]) ??
    findInCollection('frames', frames, 'dashboardId', dashboards) ??
    findInCollection('widgets', document.widgets, 'frameId', frames)
  );
}
