import { z } from 'zod';

import { idSchema, sortIndexSchema, storedNodeSchema, thresholdsSchema } from './common';

export const MAX_DECIMALS = 10;

export const dashboardSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  kind: z.enum(['pubsub', 'machinery', 'packml', 'robotics', 'custom']),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const frameSchema = z.object({
  id: idSchema,
  dashboardId: idSchema,
  title: z.string(),
  sortIndex: sortIndexSchema,
});
export type Frame = z.infer<typeof frameSchema>;

/** The thresholds of a field belong to its `PubSubField` record, which `fieldId` identifies. */
const fieldBindingSchema = z.object({
  kind: z.literal('field'),
  sourceId: idSchema,
  fieldId: idSchema,
});

/** The node is an object for a PackML badge or a Machinery card, and otherwise a variable. */
const nodeBindingSchema = z.object({
  kind: z.literal('node'),
  serverId: idSchema,
  ...storedNodeSchema.shape,
  ...thresholdsSchema.shape,
  /** The array indexes and structure field names that select a scalar in the node's value. */
  valuePath: z.array(z.union([z.int().nonnegative(), z.string()])).optional(),
});
export type NodeBinding = z.infer<typeof nodeBindingSchema>;

export const widgetSchema = z.object({
  id: idSchema,
  frameId: idSchema,
  type: z.enum(['number', 'gauge', 'bar', 'sparkline', 'eventLog', 'packmlBadge', 'machineryCard']),
  /**
   * `null` for an event log of the whole dashboard. A binding outlives its source or server, and
   * the widget then shows it as missing.
   */
  binding: z.discriminatedUnion('kind', [fieldBindingSchema, nodeBindingSchema]).nullable(),
  label: z.string(),
  unit: z.string().optional(),
  min: z.number().optional(),
  max: z.number().optional(),
  /** Applies to Float and Double values. */
  decimals: z.int().min(0).max(MAX_DECIMALS),
  /** The position and size in the columns and rows of the frame's grid. */
  x: z.int().nonnegative(),
  y: z.int().nonnegative(),
  w: z.int().positive(),
  h: z.int().positive(),
});
export type Widget = z.infer<typeof widgetSchema>;
export type WidgetType = Widget['type'];
export type Binding = NonNullable<Widget['binding']>;
/** What a widget shows, without its identity and position. */
export type WidgetSettings = Omit<Widget, 'id' | 'frameId' | 'x' | 'y' | 'w' | 'h'>;
export type NodeWidget = Pick<Widget, 'id' | 'type'> & { binding: NodeBinding };
