import {
  type TcpConnectOptions,
  TcpError,
  type TcpProvider,
  type TcpSocket,
  type TcpSocketListener,
} from './tcp';

const FLUSH_TIMEOUT_MS = 1_000;

type TcpConnectionDetails = Pick<TcpSocket, 'localAddress' | 'peerCertificateDer'>;

/** A driver may repeat `onClose` and may report events after `destroy()`; those are ignored. */
interface TcpDriverListener extends TcpSocketListener {
  /** Called once the TCP handshake and, with `tlsMode`, the TLS handshake have completed. */
  onConnect(details: TcpConnectionDetails): void;
}

interface TcpDriverSocket {
  /** Calls `onFlushed` once the operating system has accepted `bytes`. */
  write(bytes: Uint8Array, onFlushed: () => void): void;
  destroy(): void;
  /** Destroys the socket with SO_LINGER 0, which discards the kernel's send buffer. */
  resetAndDestroy(): void;
}

/** Connects with one socket library. It may throw, but never calls `listener` synchronously. */
type TcpDriver = (options: TcpConnectOptions, listener: TcpDriverListener) => TcpDriverSocket;

/** Adds the connect timeout, cancellation and close guarantees of `TcpProvider` to `driver`. */
export function createTcpProvider(driver: TcpDriver): TcpProvider {
  return {
    connect: (options, listener) => new ManagedTcpSocket(listener).connect(driver, options),
  };
}

class ManagedTcpSocket implements TcpSocket {
  localAddress: string | null = null;
  peerCertificateDer: Uint8Array | null = null;

  private state: 'connecting' | 'open' | 'flushing' | 'closed' = 'connecting';
  private driverSocket: TcpDriverSocket | null = null;
  private pendingWriteCount = 0;
  private flushTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listener: TcpSocketListener) {}

  connect(driver: TcpDriver, options: TcpConnectOptions): Promise<TcpSocket> {
    const { host, port, timeoutMs, signal } = options;
    const operation = `connect to host ${host} port ${port}`;

    return new Promise((resolve, reject) => {
      const settleConnect = (error: TcpError | null): void => {
        clearTimeout(connectTimer);
        signal?.removeEventListener('abort', abortConnect);
        if (error) {
          this.destroy();
          reject(error);
        } else {
          this.state = 'open';
          resolve(this);
        }
      };
      const abortConnect = (): void => {
        settleConnect(new TcpError('aborted', `${operation} was aborted`));
      };
      const connectTimer = setTimeout(() => {
        settleConnect(new TcpError('timeout', `${operation} exceeded timeoutMs ${timeoutMs}`));
      }, timeoutMs);

      if (signal?.aborted) {
        abortConnect();
        return;
      }
      signal?.addEventListener('abort', abortConnect);
      try {
        this.driverSocket = driver(options, this.createDriverListener(settleConnect));
      } catch (error) {
        settleConnect(error instanceof TcpError ? error : new TcpError('unknown', String(error)));
      }
    });
  }

  write(bytes: Uint8Array): void {
    if (this.state !== 'open' || bytes.length === 0) return;
    this.pendingWriteCount += 1;
    this.driverSocket?.write(bytes, () => {
      this.pendingWriteCount -= 1;
      if (this.state === 'flushing' && this.pendingWriteCount === 0) this.destroy();
    });
  }

  close(): void {
    if (this.state !== 'open') return;
    if (this.pendingWriteCount === 0) {
      this.destroy();
      return;
    }
    this.state = 'flushing';
    this.flushTimer = setTimeout(() => this.destroy(), FLUSH_TIMEOUT_MS);
  }

  abort(): void {
    if (this.state !== 'open') return;
    this.state = 'closed';
    this.driverSocket?.resetAndDestroy();
  }

  private createDriverListener(settleConnect: (error: TcpError | null) => void): TcpDriverListener {
    return {
      onConnect: (details) => {
        if (this.state !== 'connecting') return;
        this.localAddress = details.localAddress;
        this.peerCertificateDer = details.peerCertificateDer;
        settleConnect(null);
      },
      onData: (bytes) => {
        if (this.state === 'connecting' || this.state === 'open') this.listener.onData(bytes);
      },
      onClose: (error) => {
        if (this.state === 'connecting') {
          settleConnect(error ?? new TcpError('reset', 'peer closed the socket during connect'));
          return;
        }
        const wasOpen = this.state === 'open';
        this.destroy();
        if (wasOpen) this.listener.onClose(error);
      },
    };
  }

  private destroy(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    clearTimeout(this.flushTimer);
    this.driverSocket?.destroy();
  }
}
