import { z } from 'zod';

import type { TcpErrorReason } from '@/platform/tcp';
import type { UdpErrorReason } from '@/platform/udp';

export const DEFAULT_BRIDGE_PORT = 8091;
/** The WebSocket close code with which the preview aborts its TCP socket. */
export const ABORT_CLOSE_CODE = 4000;

const portSchema = z.int().min(1).max(65_535);

/** One WebSocket carries one socket, described as JSON in the `request` query parameter. */
export const bridgeRequestSchema = z.discriminatedUnion('protocol', [
  z.object({
    protocol: z.literal('tcp'),
    host: z.string(),
    port: portSchema,
    timeoutMs: z.number(),
    tlsMode: z.enum(['verified', 'unverified']).optional(),
  }),
  z.object({
    protocol: z.literal('udp'),
    port: portSchema,
    multicastAddress: z.string().nullable(),
  }),
]);

export type BridgeRequest = z.infer<typeof bridgeRequestSchema>;

/** The bridge's text frames for TCP. Binary frames carry the stream, and a close frame is EOF. */
export type TcpBridgeEvent =
  | { type: 'connect'; localAddress: string | null; peerCertificateBase64: string | null }
  | { type: 'error'; reason: TcpErrorReason; message: string };

/** The bridge's text frames for UDP. */
export type UdpBridgeEvent =
  | { type: 'open' }
  | { type: 'datagram'; payloadBase64: string; senderAddress: string }
  | { type: 'error'; reason: UdpErrorReason; message: string };
