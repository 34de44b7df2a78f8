import type { NetworkInterface } from './network';

/**
 * - `verified`: the system checks the certificate chain and the host name.
 * - `unverified`: nothing is checked; the caller must pin `peerCertificateDer` before it writes.
 */
export type TlsMode = 'verified' | 'unverified';

export interface TcpConnectOptions {
  /** A host name, an IPv4 address or an IPv6 address without brackets. */
  host: string;
  port: number;
  /** `null` uses the system's route. */
  networkInterface: NetworkInterface | null;
  /** Covers name resolution, the TCP handshake and the TLS handshake. */
  timeoutMs: number;
  tlsMode?: TlsMode;
  /** Cancels the pending connect. Has no effect on an open socket. */
  signal?: AbortSignal;
}

export interface TcpSocketListener {
  /** The listener owns `bytes`: the adapter never reuses that memory. */
  onData(bytes: Uint8Array): void;
  /** Called at most once, never after `close()` or `abort()`. `error` is `null` after an EOF. */
  onClose(error: TcpError | null): void;
}

export interface TcpSocket {
  readonly localAddress: string | null;
  /** The peer's leaf certificate. `null` without TLS, and on iOS with `verified` TLS. */
  readonly peerCertificateDer: Uint8Array | null;
  /** Queues `bytes`, which the caller must not modify afterwards. Ignored on a closed socket. */
  write(bytes: Uint8Array): void;
  /** Flushes queued writes within a short timeout, then releases the socket. Idempotent. */
  close(): void;
  /**
   * Discards unsent bytes and resets the connection. After `close()`, the kernel would still
   * deliver them when a lost link returns. Ignored after `close()`.
   */
  abort(): void;
}

export interface TcpProvider {
  /** Rejects with a `TcpError`. */
  connect(options: TcpConnectOptions, listener: TcpSocketListener): Promise<TcpSocket>;
}

export type TcpErrorReason =
  | 'refused'
  | 'timeout'
  | 'unreachable'
  | 'hostNotFound'
  | 'reset'
  | 'tlsVerificationFailed'
  | 'aborted'
  | 'unknown';

export class TcpError extends Error {
  override readonly name = 'TcpError';

  constructor(
    readonly reason: TcpErrorReason,
    message: string,
  ) {
    super(message);
  }
}
