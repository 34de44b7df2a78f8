import type { CryptoProvider } from '@/platform/crypto';
import type { TcpProvider } from '@/platform/tcp';

export interface ClientTimeouts {
  /**
   * Applies to the TCP handshake together with Hello, and then to each request. It is not a total,
   * because a small PLC needs seconds for each of the three requests that use its private key.
   */
  connectTimeoutMs: number;
  requestTimeoutMs: number;
  /** The time without received bytes after which the connection counts as lost. */
  keepAliveTimeoutMs: number;
  /** The wait for the server to confirm that it has closed the session. */
  closeTimeoutMs: number;
}

export const DEFAULT_TIMEOUTS: ClientTimeouts = {
  connectTimeoutMs: 10_000,
  requestTimeoutMs: 15_000,
  keepAliveTimeoutMs: 10_000,
  closeTimeoutMs: 2_000,
};

export interface ClientContext extends ClientTimeouts {
  tcp: TcpProvider;
  crypto: CryptoProvider;
}
