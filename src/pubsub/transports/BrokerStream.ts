import { Duplex } from 'readable-stream';

import { concatBytes } from '@/lib/bytes';
import type { Platform } from '@/platform/Platform';
import type { TcpSocket, TlsMode } from '@/platform/tcp';

import { MAX_MQTT_BACKLOG_BYTE_LENGTH } from '../limits';
import { type BrokerTls, type MqttReceiveOptions, PubSubTransportError } from '../PubSubTransport';

export const BROKER_TIMEOUT_MS = 10_000;

const TLS_MODES: Record<BrokerTls['mode'], TlsMode | undefined> = {
  none: undefined,
  verified: 'verified',
  pinned: 'unverified',
};

/** Presents a `TcpSocket` as the Node.js stream that MQTT.js requires. */
export class BrokerStream extends Duplex {
  private tcpSocket: TcpSocket | null = null;
  private backlogByteLength = 0;

  /** `onFailure` reports a closed connection or an exceeded backlog. */
  constructor(private readonly onFailure: (error: Error) => void) {
    super();
  }

  /** Opens the socket and checks a pinned certificate. Nothing is written before this resolves. */
  async connect(
    { tcp, crypto }: Pick<Platform, 'tcp' | 'crypto'>,
    { host, port, networkInterface, tls }: MqttReceiveOptions,
    signal: AbortSignal,
  ): Promise<void> {
    const tlsMode = TLS_MODES[tls.mode];
    this.tcpSocket = await tcp.connect(
      { host, port, networkInterface, tlsMode, signal, timeoutMs: BROKER_TIMEOUT_MS },
      {
        onData: (bytes) => this.receiveBytes(bytes),
        onClose: (error) =>
          this.onFailure(error ?? new PubSubTransportError('reset', `${host}:${port} sent EOF`)),
      },
    );
    if (this.destroyed) this.tcpSocket.close();
    if (tls.mode !== 'pinned') return;

    const { peerCertificateDer } = this.tcpSocket;
    const thumbprint = peerCertificateDer && (await crypto.computeThumbprint(peerCertificateDer));
    if (thumbprint === null || !tls.isBrokerTrusted(thumbprint)) {
      throw new PubSubTransportError('brokerUntrusted', `thumbprint ${thumbprint} is not trusted`);
    }
  }

  /** Called for each parsed packet, after which only the buffered bytes count as backlog. */
  resetBacklog(): void {
    this.backlogByteLength = this.readableLength;
  }

  /** MQTT 3.1.1 cannot announce a maximum packet size, and the socket cannot be paused. */
  private receiveBytes(bytes: Uint8Array): void {
    this.backlogByteLength += bytes.length;
    if (this.backlogByteLength <= MAX_MQTT_BACKLOG_BYTE_LENGTH) {
      this.push(bytes);
      return;
    }
    const message = `backlogByteLength ${this.backlogByteLength} exceeds ${MAX_MQTT_BACKLOG_BYTE_LENGTH}`;
    this.onFailure(new PubSubTransportError('backlogExceeded', message));
  }

  override _read(): void {}

  /** MQTT.js writes each packet in fragments, which this joins into one socket write. */
  override _writev(fragments: { chunk: Uint8Array }[], callback: () => void): void {
    this.tcpSocket?.write(concatBytes(fragments.map(({ chunk }) => chunk)));
    callback();
  }

  override _final(callback: () => void): void {
    callback();
    this.destroy();
  }

  override _destroy(error: Error | null, callback: (error: Error | null) => void): void {
    this.tcpSocket?.close();
    callback(error);
  }
}
