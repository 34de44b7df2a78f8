import type { TcpConnectOptions, TcpProvider, TcpSocket } from '@/platform/tcp';

import { ChannelError } from '../errors';
import {
  decodeAcknowledge,
  decodeErrorBody,
  encodeHello,
  getMessageType,
  MESSAGE_HEADER_SIZE,
  type RequestLimits,
} from './connectionProtocol';
import { FrameReader } from './FrameReader';

interface TransportListener {
  /** An exception closes the connection. */
  onChunk(chunk: Uint8Array): void;
  /** Called exactly once, also for `close` and `reset`. */
  onClose(error: Error): void;
}

interface PendingHello {
  timer: ReturnType<typeof setTimeout>;
  resolve(limits: RequestLimits): void;
  reject(error: Error): void;
}

/** One socket that carries the OPC UA Connection Protocol (OPC 10000-6 §7.1). */
export class TransportConnection {
  receivedByteCount = 0;
  /** The reason why the connection ended, or `null` until it does. */
  closeError: Error | null = null;

  private socket: TcpSocket | null = null;
  private pendingHello: PendingHello | null = null;
  private readonly connectController = new AbortController();
  private readonly frameReader = new FrameReader((frame) => this.handleFrame(frame));

  constructor(private readonly listener: TransportListener) {}

  get localAddress(): string | null {
    return this.socket?.localAddress ?? null;
  }

  async connect(tcp: TcpProvider, options: TcpConnectOptions): Promise<void> {
    const socket = await tcp.connect(
      { ...options, signal: this.connectController.signal },
      {
        onData: (bytes) => this.handleData(bytes),
        onClose: (error) =>
          this.reset(
            new ChannelError('connectionClosed', error?.message ?? 'server closed the socket'),
          ),
      },
    );
    if (this.closeError) socket.close();
    else this.socket = socket;
  }

  exchangeHello(endpointUrl: string, timeoutMs: number): Promise<RequestLimits> {
    return new Promise((resolve, reject) => {
      if (this.closeError) throw this.closeError;
      const timer = setTimeout(
        () => this.reset(new ChannelError('timeout', `Hello exceeded timeoutMs ${timeoutMs}`)),
        timeoutMs,
      );
      this.pendingHello = { timer, resolve, reject };
      this.writeFrame(encodeHello(endpointUrl));
    });
  }

  writeFrame(frame: Uint8Array): void {
    this.socket?.write(frame);
  }

  /** Delivers the written frames, then closes. Only the first `error` is reported. */
  close(error: Error): void {
    this.socket?.close();
    this.reportClose(error);
  }

  /** Like `close`, but discards the frames that have not reached the server. */
  reset(error: Error): void {
    this.socket?.abort();
    this.reportClose(error);
  }

  private reportClose(error: Error): void {
    if (this.closeError) return;
    this.closeError = error;
    this.connectController.abort();
    this.takePendingHello()?.reject(error);
    this.listener.onClose(error);
  }

  private takePendingHello(): PendingHello | null {
    const { pendingHello } = this;
    clearTimeout(pendingHello?.timer);
    this.pendingHello = null;
    return pendingHello;
  }

  private handleData(bytes: Uint8Array): void {
    this.receivedByteCount += bytes.length;
    try {
      this.frameReader.pushBytes(bytes);
    } catch (error) {
      this.reset(error as Error);
    }
  }

  private handleFrame(frame: Uint8Array): void {
    if (this.closeError) return;
    const messageType = getMessageType(frame);
    if (messageType === 'ERR') {
      const { statusCode, description } = decodeErrorBody(frame.subarray(MESSAGE_HEADER_SIZE));
      throw new ChannelError('connectionClosed', `server sent Error ${description}`, statusCode);
    }
    if (messageType === 'ACK' && this.pendingHello) {
      const limits = decodeAcknowledge(frame.subarray(MESSAGE_HEADER_SIZE));
      this.takePendingHello()?.resolve(limits);
    } else {
      this.listener.onChunk(frame);
    }
  }
}
