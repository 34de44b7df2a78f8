import net from 'node:net';
import tls from 'node:tls';

const MESSAGES_BY_ERROR_CODE = {
  android: {
    ECONNREFUSED:
      'failed to connect to /127.0.0.1 (port 4840) from /:: (port 40000): connect failed: ECONNREFUSED (Connection refused)',
    ECONNRESET: 'Connection reset',
    DEPTH_ZERO_SELF_SIGNED_CERT:
      'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  },
  ios: {
    ECONNREFUSED: 'Connection refused',
    ECONNRESET: 'Connection reset by peer',
    DEPTH_ZERO_SELF_SIGNED_CERT:
      'The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9807.)',
  },
};

/**
 * The native half of the patched react-native-tcp-socket on Node's sockets. It sends the events
 * that the library's Java or Objective-C source sends, in the same order.
 */
export class MockTcpSocketsModule {
  private readonly sockets = new Map<number, net.Socket>();
  private readonly pendingTlsOptions = new Map<number, tls.ConnectionOptions>();
  private readonly zeroLingerIds = new Set<number>();

  constructor(
    private readonly platform: { OS: 'android' | 'ios' },
    private readonly sendEvent: (eventName: string, event: object) => void,
  ) {}

  startTLS(id: number, tlsOptions: tls.ConnectionOptions) {
    this.pendingTlsOptions.set(id, tlsOptions);
  }

  connect(id: number, host: string, port: number) {
    const tlsOptions = this.pendingTlsOptions.get(id);
    const socket = tlsOptions ? tls.connect(port, host, tlsOptions) : net.connect(port, host);
    this.sockets.set(id, socket);

    socket.on(tlsOptions ? 'secureConnect' : 'connect', () => {
      const { localAddress } = socket;
      const peerCertificateBase64 = this.getPeerCertificateBase64(socket, tlsOptions);
      this.sendEvent('connect', { id, connection: { localAddress, peerCertificateBase64 } });
    });
    socket.on('data', (chunk) => this.sendEvent('data', { id, data: chunk.toString('base64') }));
    socket.on('end', () => (this.isIos() ? this.end(id) : this.sendEvent('end', { id })));
    socket.on('error', ({ code }) => {
      this.sendEvent('error', { id, error: MESSAGES_BY_ERROR_CODE[this.platform.OS][code] });
      if (this.isIos()) this.end(id);
    });
  }

  write(id: number, base64: string, msgId: number) {
    this.findSocket(id)?.write(base64, 'base64', () => this.sendEvent('written', { id, msgId }));
  }

  setNoDelay(id: number, isEnabled: boolean) {
    this.findSocket(id)?.setNoDelay(isEnabled);
  }

  setZeroLinger(id: number) {
    this.zeroLingerIds.add(id);
  }

  /** Discards unsent data, as on Android. */
  end(id: number) {
    const socket = this.isIos() ? this.findSocket(id) : this.sockets.get(id);
    if (!socket) return;
    this.sockets.delete(id);
    if (this.zeroLingerIds.delete(id)) socket.resetAndDestroy();
    else socket.destroy();
    this.sendEvent('close', { id });
  }

  destroy(id: number) {
    this.end(id);
  }

  private findSocket(id: number) {
    if (!this.sockets.has(id)) this.sendEvent('error', { id, error: `No socket with id ${id}` });
    return this.sockets.get(id);
  }

  private getPeerCertificateBase64(socket, tlsOptions) {
    if (this.isIos() && tlsOptions?.rejectUnauthorized !== false) return '';
    return tlsOptions && socket.getPeerCertificate().raw.toString('base64');
  }

  private isIos() {
    return this.platform.OS === 'ios';
  }
}
