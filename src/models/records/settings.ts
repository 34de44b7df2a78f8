import { z } from 'zod';

import { clientCertificateSchema, trustedServerSchema } from './certificates';
import { idSchema, pollMsSchema } from './common';

export const SETTINGS_SCHEMA_VERSION = 1;

/** Everything that is stored for the device instead of for one workspace. */
export const settingsSchema = z.object({
  schemaVersion: z.literal(SETTINGS_SCHEMA_VERSION),
  securityMode: z.enum(['development', 'secure']),
  defaultPollMs: pollMsSchema,
  proActive: z.boolean(),
  activeWorkspaceId: idSchema.nullable(),
  trustedServers: z.array(trustedServerSchema),
  clientCertificate: clientCertificateSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: SETTINGS_SCHEMA_VERSION,
  securityMode: 'secure',
  defaultPollMs: 1_000,
  proActive: false,
  activeWorkspaceId: null,
  trustedServers: [],
  clientCertificate: null,
};
