import { z } from 'zod';

import { idSchema, sortIndexSchema, timestampSchema } from './common';
import { dashboardSchema, frameSchema, widgetSchema } from './dashboard';
import { categorySchema, monitorTableSchema, tagSchema } from './monitoring';
import { pubSubFieldSchema, pubSubSourceSchema } from './pubSub';
import { serverSchema } from './server';

export const WORKSPACE_SCHEMA_VERSION = 1;

const workspaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  sortIndex: sortIndexSchema,
});

/** A workspace with all of its records: the unit of storage and of export. */
export const workspaceDocumentSchema = z.object({
  schemaVersion: z.literal(WORKSPACE_SCHEMA_VERSION),
  workspace: workspaceSchema,
  servers: z.array(serverSchema),
  categories: z.array(categorySchema),
  tables: z.array(monitorTableSchema),
  // Compiled, because each save validates up to 5,000 tags.
  tags: z.compile(z.array(tagSchema)),
  sources: z.array(pubSubSourceSchema),
  fields: z.array(pubSubFieldSchema),
  dashboards: z.array(dashboardSchema),
  frames: z.array(frameSchema),
  widgets: z.array(widgetSchema),
});
export type WorkspaceDocument = z.infer<typeof workspaceDocumentSchema>;
