import { hex } from '@scure/base';
import { z } from 'zod';

import type { SecurityKeys } from '@/pubsub/uadp/messageSecurity';

const hexBytesSchema = z.hex().transform((text) => hex.decode(text));

/** The secret that `securityKeysRef` refers to is this object as JSON. */
const storedKeysSchema = z.object({
  signingKey: hexBytesSchema,
  encryptingKey: hexBytesSchema,
  keyNonce: hexBytesSchema,
});

export function parseSecurityKeys(secret: string): SecurityKeys {
  return storedKeysSchema.parse(JSON.parse(secret));
}
