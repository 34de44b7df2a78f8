import { z } from 'zod';

import { idSchema, secretRefSchema, thresholdsSchema } from './common';

export const pubSubSourceSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  transport: z.enum(['udp', 'mqtt']),
  address: z.string(),
  port: z.int().min(1).max(65_535),
  interface: z.string().optional(),
  brokerUrl: z.string().optional(),
  topic: z.string().optional(),
  username: z.string().optional(),
  passwordRef: secretRefSchema.optional(),
  /** Refers to the keys of signed or encrypted UADP messages. */
  securityKeysRef: secretRefSchema.optional(),
  /** The user's consent for the current `brokerUrl`. Never exported. */
  allowUnencryptedPassword: z.boolean().optional(),
  /** Set by an import: this source stays stopped until the user has started it once. */
  requiresManualConnect: z.boolean().optional(),
  tls: z.boolean(),
  encoding: z.enum(['uadp', 'json']),
});
export type PubSubSource = z.infer<typeof pubSubSourceSchema>;

/** A field that the user named, gave thresholds or bound to a widget. Other fields are not stored. */
export const pubSubFieldSchema = thresholdsSchema.extend({
  id: idSchema,
  sourceId: idSchema,
  publisherId: z.string(),
  writerGroupId: z.int().nullable(),
  dataSetWriterId: z.union([z.int(), z.string()]).nullable(),
  /** The index (UADP) or name (JSON) of the field in its DataSetMessage. */
  payloadKey: z.union([z.int(), z.string()]),
  name: z.string(),
});
export type PubSubField = z.infer<typeof pubSubFieldSchema>;
