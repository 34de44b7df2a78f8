import { z } from 'zod';

import { BUILT_IN_TYPE_NAMES } from '@/opcua/builtInTypes';

import { idSchema, secretRefSchema, thresholdsSchema } from './common';

/** The field order of a DataSetWriter that sends RawData, which carries neither types nor names. */
const rawDataLayoutSchema = z.object({
  /** The MQTT topic or UDP sender when the messages have no PublisherId. */
  publisherId: z.string(),
  writerGroupId: z.int().nullable(),
  dataSetWriterId: z.int(),
  /** Which NetworkMessage of a group without payload headers holds the writer. Defaults to 1. */
  networkMessageNumber: z.int().positive().optional(),
  /** The byte length to which the publisher pads each DataSetMessage. */
  configuredSize: z.int().positive().optional(),
  /** The layout does not apply to messages with another version. */
  majorVersion: z.int().optional(),
  fields: z.array(
    z.object({
      name: z.string(),
      builtInType: z.enum(BUILT_IN_TYPE_NAMES),
      /** Absent for a scalar. The length to which an array is padded, or 0 without padding. */
      maxArrayLength: z.int().nonnegative().optional(),
      maxStringLength: z.int().nonnegative().optional(),
    }),
  ),
});
export type RawDataLayout = z.infer<typeof rawDataLayoutSchema>;

const baseSourceSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  encoding: z.enum(['uadp', 'json']),
  /** Refers to the keys of signed or encrypted UADP messages. */
  securityKeysRef: secretRefSchema.optional(),
  layouts: z.array(rawDataLayoutSchema).optional(),
  /** Set by an import: this source stays stopped until the user has started it once. */
  requiresManualConnect: z.boolean().optional(),
});

const udpSourceSchema = baseSourceSchema.extend({
  transport: z.literal('udp'),
  /** A multicast group is joined. With any other IP address, the source receives unicast. */
  address: z.string(),
  port: z.int().min(1).max(65_535),
  /** `type` finds the interface again when replugging or another phone changes its `name`. */
  interface: z
    .object({ name: z.string(), type: z.enum(['ethernet', 'wifi', 'cellular', 'other']) })
    .optional(),
});
export type UdpSource = z.infer<typeof udpSourceSchema>;

const mqttSourceSchema = baseSourceSchema.extend({
  transport: z.literal('mqtt'),
  /** `mqtt://host:port`, or `mqtts://host:port` with `tls`. */
  brokerUrl: z.string(),
  topic: z.string(),
  username: z.string().optional(),
  passwordRef: secretRefSchema.optional(),
  /** The user's consent for the current `brokerUrl`. Never exported. */
  allowUnencryptedPassword: z.boolean().optional(),
  tls: z.boolean(),
  /** Trusts the broker's certificate on first use instead of verifying its chain and host name. */
  pinCertificate: z.boolean().optional(),
});
export type MqttSource = z.infer<typeof mqttSourceSchema>;

export const pubSubSourceSchema = z.discriminatedUnion('transport', [
  udpSourceSchema,
  mqttSourceSchema,
]);
export type PubSubSource = z.infer<typeof pubSubSourceSchema>;

/** A field that the user named, gave thresholds or bound to a widget. Other fields are not stored. */
export const pubSubFieldSchema = thresholdsSchema.extend({
  id: idSchema,
  sourceId: idSchema,
  /** The MQTT topic or UDP sender when the messages have no PublisherId. */
  publisherId: z.string(),
  writerGroupId: z.int().nullable(),
  dataSetWriterId: z.union([z.int(), z.string()]).nullable(),
  /**
   * The index (UADP) or name (JSON) of the field in its DataSetMessage, or `null` while the
   * publisher's metadata no longer lists `metadataName`.
   */
  payloadKey: z.union([z.int(), z.string()]).nullable(),
  /** The version of the DataSet for which `payloadKey` is valid. */
  majorVersion: z.int().optional(),
  /** The publisher's name for a UADP field, which finds its index after a version change. */
  metadataName: z.string().optional(),
  name: z.string(),
});
export type PubSubField = z.infer<typeof pubSubFieldSchema>;
