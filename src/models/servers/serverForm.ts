import { z } from 'zod';

import { getUserMessage } from '@/lib/UserError';
import type { CertificateBundle } from '@/models/certificates/CertificateBundle';
import { getTrustKey } from '@/models/connection/trust';
import type { ClientCertificate } from '@/models/records/certificates';
import { nameInputSchema, pollMsInputSchema } from '@/models/records/common';
import type { Server } from '@/models/records/server';
import { AUTH_TYPES, SECURITY_POLICIES } from '@/opcua/connectionTypes';
import { completeEndpointUrl } from '@/opcua/endpointUrl';

const endpointUrlInputSchema = z.string().transform((text, context) => {
  try {
    return completeEndpointUrl(text);
  } catch (error) {
    context.addIssue(getUserMessage(error, 'Enter an address such as opc.tcp://192.168.0.1:4840'));
    return z.NEVER;
  }
});

export const serverFormSchema = z
  .object({
    endpointUrl: endpointUrlInputSchema,
    name: nameInputSchema,
    securityPolicy: z.enum(SECURITY_POLICIES),
    /** Ignored with policy None. */
    messageMode: z.enum(['Sign', 'SignAndEncrypt']),
    authType: z.enum(AUTH_TYPES),
    username: z.string().trim(),
    /** Empty keeps the password that is saved for this address. */
    password: z.string(),
    allowUnencryptedPassword: z.boolean(),
    /** The saved certificate, or one that was imported in this form. */
    userCertificate: z.custom<ClientCertificate | CertificateBundle | null>(),
    pollMs: pollMsInputSchema,
    autoReconnect: z.boolean(),
  })
  .refine(({ authType, username }) => authType !== 'username' || username !== '', {
    path: ['username'],
    error: 'Enter a username',
    // Reported together with the errors of other fields.
    when: () => true,
  });

export type ServerFormValues = z.input<typeof serverFormSchema>;
export type ServerFormOutput = z.output<typeof serverFormSchema>;

/** A new server starts with the encrypted endpoint that nearly every PLC offers. */
export function createServerFormValues(
  server: Server | undefined,
  defaultPollMs: number,
): ServerFormValues {
  return {
    endpointUrl: server?.endpointUrl ?? '',
    name: server?.name ?? '',
    securityPolicy: server?.securityPolicy ?? 'Basic256Sha256',
    messageMode: server?.messageMode === 'Sign' ? 'Sign' : 'SignAndEncrypt',
    authType: server?.authType ?? 'anonymous',
    username: server?.username ?? '',
    password: '',
    allowUnencryptedPassword: server?.allowUnencryptedPassword ?? false,
    userCertificate: server?.userCertificate ?? null,
    pollMs: String(server?.pollMs ?? defaultPollMs),
    autoReconnect: server?.autoReconnect ?? true,
  };
}

function hasAddress(server: Server, endpointUrl: string): boolean {
  return getTrustKey(server.endpointUrl) === getTrustKey(endpointUrl);
}

/** A saved password is never sent to another address, which may be a mistyped one. */
export function hasPasswordForAddress(server: Server | undefined, endpointUrl: string): boolean {
  return server?.passwordRef !== undefined && hasAddress(server, endpointUrl);
}

/** The consent to send the password unencrypted ends when the address changes. */
export function hasConsentForAddress(server: Server | undefined, endpointUrl: string): boolean {
  return server?.allowUnencryptedPassword === true && hasAddress(server, endpointUrl);
}
