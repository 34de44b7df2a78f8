import type { Widget } from '@/models/records/dashboard';
import type { WorkspaceDocument } from '@/models/records/workspace';

import { createWorkspaceDocument } from './createWorkspaceDocument';

/** Returns `document` as a new workspace named `name`, in which every record has a new id. */
export function copyWorkspace(
  document: WorkspaceDocument,
  name: string,
  createId: () => string,
): WorkspaceDocument {
  const newIds = new Map<string, string>();

  function getNewId(id: string): string {
    const newId = newIds.get(id) ?? createId();
    newIds.set(id, newId);
    return newId;
  }

  function replaceIds<Key extends string, T extends Record<Key, string>>(
    record: T,
    ...keys: Key[]
  ): T {
    return { ...record, ...Object.fromEntries(keys.map((key) => [key, getNewId(record[key])])) };
  }

  function copyBinding(binding: Widget['binding']): Widget['binding'] {
    if (binding === null) {
      return null;
    }
    return binding.kind === 'field'
      ? replaceIds(binding, 'sourceId', 'fieldId')
      : replaceIds(binding, 'serverId');
  }

  return {
    ...createWorkspaceDocument(getNewId(document.workspace.id), name),
    servers: document.servers.map((server) => replaceIds(server, 'id', 'workspaceId')),
    categories: document.categories.map((category) => replaceIds(category, 'id', 'serverId')),
    tables: document.tables.map((table) => replaceIds(table, 'id', 'categoryId')),
    tags: document.tags.map((tag) => replaceIds(tag, 'id', 'tableId')),
    sources: document.sources.map((source) => replaceIds(source, 'id', 'workspaceId')),
    fields: document.fields.map((field) => replaceIds(field, 'id', 'sourceId')),
    dashboards: document.dashboards.map((dashboard) => replaceIds(dashboard, 'id', 'workspaceId')),
    frames: document.frames.map((frame) => replaceIds(frame, 'id', 'dashboardId')),
    widgets: document.widgets.map((widget) => ({
      ...replaceIds(widget, 'id', 'frameId'),
      binding: copyBinding(widget.binding),
    })),
  };
}
