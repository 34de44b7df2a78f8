import net from 'node:net';
import tls from 'node:tls';

import { createTcpProvider } from '@/platform/createTcpProvider';
import {
  type TcpConnectOptions,
  TcpError,
  type TcpErrorReason,
  type TcpProvider,
} from '@/platform/tcp';

const REASONS_BY_ERROR_CODE: Record<string, TcpErrorReason> = {
  ECONNREFUSED: 'refused',
  ETIMEDOUT: 'timeout',
  EHOSTUNREACH: 'unreachable',
  ENETUNREACH: 'unreachable',
  ENOTFOUND: 'hostNotFound',
  EAI_AGAIN: 'hostNotFound',
  ECONNRESET: 'reset',
  EPIPE: 'reset',
};

/**
 * TCP and TLS on Node. The system's route is used whatever `networkInterface` is. `verified` TLS
 * trusts the PEM certificates in `extraCaPems` in addition to Node's root certificates.
 */
export function createNodeTcp(extraCaPems: string[]): TcpProvider {
  return createTcpProvider((options, listener) => {
    const socket = openSocket(options, extraCaPems).setNoDelay(true);
    socket.once(options.tlsMode ? 'secureConnect' : 'connect', () => {
      listener.onConnect({
        localAddress: socket.localAddress ?? null,
        peerCertificateDer:
          socket instanceof tls.TLSSocket ? new Uint8Array(socket.getPeerCertificate().raw) : null,
      });
    });
    // Viewed as a plain Uint8Array, as on the phone: Buffer overrides `slice` to share memory.
    socket.on('data', (chunk) =>
      listener.onData(new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.byteLength)),
    );
    socket.on('end', () => listener.onClose(null));
    socket.on('error', (error) => {
      listener.onClose(new TcpError(getErrorReason(socket, error), error.message));
    });
    return {
      write: (bytes, onFlushed) => socket.write(bytes, onFlushed),
      destroy: () => socket.destroy(),
      // Node cannot reset a TLSSocket.
      resetAndDestroy: () => (options.tlsMode ? socket.destroy() : socket.resetAndDestroy()),
    };
  });
}

export const nodeTcp = createNodeTcp([]);

function openSocket({ host, port, tlsMode }: TcpConnectOptions, extraCaPems: string[]): net.Socket {
  if (!tlsMode) return net.connect({ host, port });
  return tls.connect({
    host,
    port,
    // RFC 6066 does not permit an IP address as the server name.
    servername: net.isIP(host) ? undefined : host,
    rejectUnauthorized: tlsMode === 'verified',
    ca: [...tls.rootCertificates, ...extraCaPems],
  });
}

function getErrorReason(socket: net.Socket, error: NodeJS.ErrnoException): TcpErrorReason {
  const systemReason = REASONS_BY_ERROR_CODE[error.code ?? ''];
  if (systemReason) return systemReason;
  const isUnauthorized = socket instanceof tls.TLSSocket && socket.authorizationError;
  return isUnauthorized ? 'tlsVerificationFailed' : 'unknown';
}
