import type { NetworkInterface } from '@/platform/network';
import type { TcpErrorReason } from '@/platform/tcp';
import type { UdpErrorReason, UdpOpenOptions } from '@/platform/udp';

export interface UdpReceiveOptions extends UdpOpenOptions {
  transport: 'udp';
}

/**
 * - `verified`: the system checks the certificate chain and the host name.
 * - `pinned`: `isBrokerTrusted` decides, before any MQTT packet is sent.
 */
export type BrokerTls =
  | { mode: 'none' }
  | { mode: 'verified' }
  | { mode: 'pinned'; isBrokerTrusted(thumbprintSha1: string): boolean };

export interface MqttReceiveOptions {
  transport: 'mqtt';
  host: string;
  port: number;
  /** `null` uses the system's route. */
  networkInterface: NetworkInterface | null;
  /** May contain wildcards. The matching metadata topic is subscribed as well. */
  topicFilter: string;
  tls: BrokerTls;
  username?: string;
  password?: string;
}

export type ReceiveOptions = UdpReceiveOptions | MqttReceiveOptions;

export interface ReceivedMessage {
  bytes: Uint8Array;
  /** The MQTT topic or the address of the UDP sender. */
  origin: string;
  /** Whether the broker stored the message before the subscription, so that its age is unknown. */
  isRetained: boolean;
}

export interface ReceiveListener {
  /** May be called before `openReceiver` resolves. */
  onMessage(message: ReceivedMessage): void;
  onMessagesDropped(droppedCount: number): void;
  /** Called at most once, after `openReceiver` has resolved. The receiver is closed by then. */
  onError(error: PubSubTransportError): void;
}

export interface PubSubTransport {
  /**
   * Resolves once messages can arrive, or rejects with a `PubSubTransportError`. Aborting `signal`
   * closes the receiver at any stage, and `listener` is not called afterwards.
   */
  openReceiver(
    options: ReceiveOptions,
    listener: ReceiveListener,
    signal: AbortSignal,
  ): Promise<void>;
}

export type PubSubTransportErrorReason =
  | TcpErrorReason
  | UdpErrorReason
  | 'brokerUntrusted'
  | 'loginRejected'
  | 'subscriptionRejected'
  | 'protocolViolation'
  | 'backlogExceeded';

export class PubSubTransportError extends Error {
  override readonly name = 'PubSubTransportError';

  constructor(
    readonly reason: PubSubTransportErrorReason,
    message: string,
  ) {
    super(message);
  }
}
