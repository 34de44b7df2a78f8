import { z } from 'zod';

import { idSchema, sortIndexSchema, storedNodeSchema } from './common';

export const categorySchema = z.object({
  id: idSchema,
  serverId: idSchema,
  name: z.string(),
  sortIndex: sortIndexSchema,
});
export type Category = z.infer<typeof categorySchema>;

export const monitorTableSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  name: z.string(),
  cyclic: z.boolean(),
  sortIndex: sortIndexSchema,
});
export type MonitorTable = z.infer<typeof monitorTableSchema>;

export const tagSchema = storedNodeSchema.extend({
  id: idSchema,
  tableId: idSchema,
  label: z.string(),
  dataType: z.string(),
  writable: z.boolean(),
  unit: z.string().optional(),
  sortIndex: sortIndexSchema,
});
export type Tag = z.infer<typeof tagSchema>;
