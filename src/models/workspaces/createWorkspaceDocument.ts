import { WORKSPACE_SCHEMA_VERSION, type WorkspaceDocument } from '@/models/records/workspace';

/** Returns a workspace without records. The repository assigns its final `sortIndex`. */
export function createWorkspaceDocument(id: string, name: string): WorkspaceDocument {
  const createdAt = new Date().toISOString();
  return {
    schemaVersion: WORKSPACE_SCHEMA_VERSION,
    workspace: { id, name, createdAt, updatedAt: createdAt, sortIndex: 0 },
    servers: [],
    categories: [],
    tables: [],
    tags: [],
    sources: [],
    fields: [],
    dashboards: [],
    frames: [],
    widgets: [],
  };
}
