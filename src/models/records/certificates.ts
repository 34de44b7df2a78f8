import { z } from 'zod';

import { secretRefSchema, thumbprintSchema, timestampSchema } from './common';

export const clientCertificateSchema = z.object({
  /** The leaf certificate, optionally followed by its issuers. */
  certPem: z.string(),
  keyRef: secretRefSchema,
  thumbprint: thumbprintSchema,
  validTo: timestampSchema,
  /** The subjectAltName URI, which a user certificate may lack. */
  applicationUri: z.string().nullable(),
});
export type ClientCertificate = z.infer<typeof clientCertificateSchema>;

/** The pinned certificate of an OPC UA server or an MQTT broker. */
export const trustedServerSchema = z.object({
  /** Normalised, and unique among trusted servers. A broker's URL starts with `mqtts://`. */
  endpointUrl: z.string(),
  /** Empty for a broker. */
  applicationUri: z.string(),
  thumbprintSha1: thumbprintSchema,
  firstSeen: timestampSchema,
});
export type TrustedServer = z.infer<typeof trustedServerSchema>;
