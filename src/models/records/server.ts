import { z } from 'zod';

import { AUTH_TYPES, MESSAGE_MODES, SECURITY_POLICIES } from '@/opcua/connectionTypes';

import { clientCertificateSchema } from './certificates';
import {
  idSchema,
  pollMsSchema,
  secretRefSchema,
  sortIndexSchema,
  storedNodeSchema,
} from './common';

export const serverSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  endpointUrl: z.string(),
  securityPolicy: z.enum(SECURITY_POLICIES),
  messageMode: z.enum(MESSAGE_MODES),
  authType: z.enum(AUTH_TYPES),
  username: z.string().optional(),
  passwordRef: secretRefSchema.optional(),
  /** The X.509 user identity. When absent, the application's certificate is used. */
  userCertificate: clientCertificateSchema.optional(),
  /** The user's consent for the current `endpointUrl`. Never exported. */
  allowUnencryptedPassword: z.boolean().optional(),
  /** From an import or a failed login until the next session, only the user connects this server. */
  requiresManualConnect: z.boolean().optional(),
  pollMs: pollMsSchema,
  autoReconnect: z.boolean(),
  sortIndex: sortIndexSchema,
  /** The append-only table that the namespace indexes of this server's stored nodes refer to. */
  namespaceUris: z.array(z.string()),
  /** The source of events. When absent, the Server object is used. */
  eventNotifier: storedNodeSchema.extend({ label: z.string() }).optional(),
});
export type Server = z.infer<typeof serverSchema>;
