import { z } from 'zod';

import { UserError } from '@/lib/UserError';
import { nameInputSchema } from '@/models/records/common';
import type { PubSubSource, UdpSource } from '@/models/records/pubSub';
import { isValidTopicFilter } from '@/pubsub/mqttTopics';

import { createUInt16InputSchema } from './integerInput';
import {
  hasTlsScheme,
  isMulticastAddress,
  normalizeBrokerUrl,
  parseUdpAddress,
  WILDCARD_ADDRESS,
} from './sourceAddress';

const DEFAULT_UDP_PORT = 4840;
const MAX_TOPIC_LENGTH = 1_024;

/** The accepted numbers of hex digits. */
const KEY_LENGTHS = { signingKey: [64], encryptingKey: [32, 64], keyNonce: [8] };

/** Accepts a text unless `parse` throws a `UserError`, whose message becomes the issue. */
function createAddressSchema(parse: (text: string) => unknown): z.ZodString {
  return z.string().superRefine((text, context) => {
    try {
      parse(text);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      context.addIssue(error.message);
    }
  });
}

const udpInputSchema = z
  .object({
    transport: z.literal('udp'),
    address: createAddressSchema((text) => parseUdpAddress(text, DEFAULT_UDP_PORT)),
    port: createUInt16InputSchema(1n),
    interface: z.custom<NonNullable<UdpSource['interface']>>().nullable(),
  })
  .transform((values, context) => {
    const endpoint = parseUdpAddress(values.address, values.port);
    if (isMulticastAddress(endpoint.address) && values.interface === null) {
      const message = 'Choose the network on which to join this multicast group';
      context.addIssue({ code: 'custom', path: ['interface'], message });
    }
    return { transport: values.transport, ...endpoint, interface: values.interface ?? undefined };
  });

const mqttInputSchema = z
  .object({
    transport: z.literal('mqtt'),
    brokerUrl: createAddressSchema((text) => normalizeBrokerUrl(text, false)),
    topic: z
      .string()
      .trim()
      .min(1, 'Enter a topic, such as opcua/#')
      .max(MAX_TOPIC_LENGTH, `Use at most ${MAX_TOPIC_LENGTH} characters`)
      .refine(
        isValidTopicFilter,
        '+ and # must stand alone between slashes, and # only at the end',
      ),
    username: z.string().trim(),
    tls: z.boolean(),
    pinCertificate: z.boolean(),
  })
  .transform((values) => {
    const tls = values.tls || hasTlsScheme(values.brokerUrl);
    return {
      ...values,
      brokerUrl: normalizeBrokerUrl(values.brokerUrl, tls),
      username: values.username || undefined,
      tls,
      pinCertificate: (tls && values.pinCertificate) || undefined,
    };
  });

/** Tools print keys with spaces, colons, commas or `0x` between the bytes. */
const hexInputSchema = z.string().transform((text) => text.replace(/0x|[\s:,-]/gi, ''));

const keysInputSchema = z.object({
  signingKey: hexInputSchema,
  encryptingKey: hexInputSchema,
  keyNonce: hexInputSchema,
});

/** `securityKeys` is `null` without security, and `'unchanged'` when the stored keys remain. */
const securityInputSchema = keysInputSchema
  .extend({
    encoding: z.enum(['uadp', 'json']),
    isSecured: z.boolean(),
    hasStoredKeys: z.boolean(),
  })
  .transform(({ encoding, isSecured, hasStoredKeys, ...keys }, context) => {
    if (!isSecured || encoding !== 'uadp') return { encoding, securityKeys: null };
    const isEncrypted = keys.encryptingKey !== '' || keys.keyNonce !== '';
    if (hasStoredKeys && !isEncrypted && keys.signingKey === '') {
      return { encoding, securityKeys: 'unchanged' as const };
    }
    const requiredNames = isEncrypted ? keysInputSchema.keyof().options : (['signingKey'] as const);
    for (const name of requiredNames) {
      if (!KEY_LENGTHS[name].includes(keys[name].length) || /[^\da-f]/i.test(keys[name])) {
        const message = `Enter ${KEY_LENGTHS[name].join(' or ')} hex digits (0–9, A–F)`;
        context.addIssue({ code: 'custom', path: [name], message });
      }
    }
    return { encoding, securityKeys: keys };
  });

/** The form keeps the inputs of both transports, so that switching between them loses no text. */
type ConnectionInputs = Pick<PubSubSource, 'transport'> &
  Omit<z.input<typeof udpInputSchema>, 'transport'> &
  Omit<z.input<typeof mqttInputSchema>, 'transport'>;

export const sourceFormSchema = z.object({
  name: nameInputSchema,
  connection: z.preprocess(
    (inputs: ConnectionInputs) => inputs,
    z.discriminatedUnion('transport', [udpInputSchema, mqttInputSchema]),
  ),
  /** Empty keeps a stored password. */
  password: z.string(),
  messages: securityInputSchema,
});
export type SourceFormValues = z.input<typeof sourceFormSchema>;
export type SourceFormResult = z.output<typeof sourceFormSchema>;

export function createSourceFormValues(source: PubSubSource | undefined): SourceFormValues {
  const udpSource = source?.transport === 'udp' ? source : undefined;
  const mqttSource = source?.transport === 'mqtt' ? source : undefined;
  const hasStoredKeys = source?.securityKeysRef !== undefined;
  return {
    name: source?.name ?? '',
    connection: {
      transport: source?.transport ?? 'udp',
      address: udpSource && udpSource.address !== WILDCARD_ADDRESS ? udpSource.address : '',
      port: String(udpSource?.port ?? DEFAULT_UDP_PORT),
      interface: udpSource?.interface ?? null,
      brokerUrl: mqttSource?.brokerUrl ?? '',
      topic: mqttSource?.topic ?? '',
      username: mqttSource?.username ?? '',
      tls: mqttSource?.tls ?? false,
      pinCertificate: mqttSource?.pinCertificate ?? false,
    },
    password: '',
    messages: {
      encoding: source?.encoding ?? 'uadp',
      isSecured: hasStoredKeys,
      hasStoredKeys,
      signingKey: '',
      encryptingKey: '',
      keyNonce: '',
    },
  };
}
