import type { NetworkInterface } from './network';

export interface UdpOpenOptions {
  port: number;
  /** The group to join, or `null` to receive unicast datagrams. */
  multicastAddress: string | null;
  /** Required for multicast. For unicast, `null` receives on every interface. */
  networkInterface: NetworkInterface | null;
}

export interface UdpSocketListener {
  /** The listener owns `bytes`: the adapter never reuses that memory. */
  onDatagram(bytes: Uint8Array, senderAddress: string): void;
  /** Reports datagrams discarded because the JavaScript thread did not consume them in time. */
  onDatagramsDropped(droppedCount: number): void;
  /** The socket is closed after this call. */
  onError(error: UdpError): void;
}

export interface UdpSocket {
  /** Idempotent. The listener is not called afterwards. */
  close(): void;
}

export interface UdpProvider {
  /**
   * Opens a receive-only socket. Sockets may share a port: each receives only the datagrams of its
   * own group, or only unicast datagrams. Rejects with a `UdpError`.
   */
  open(options: UdpOpenOptions, listener: UdpSocketListener): Promise<UdpSocket>;
}

export type UdpErrorReason = 'portUnavailable' | 'joinFailed' | 'unknown';

export class UdpError extends Error {
  override readonly name = 'UdpError';

  constructor(
    readonly reason: UdpErrorReason,
    message: string,
  ) {
    super(message);
  }
}
