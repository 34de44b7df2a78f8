import net from 'node:net';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import * as services from '@/opcua/generated/services';
import { getMessageType } from '@/opcua/transport/connectionProtocol';
import { FrameReader } from '@/opcua/transport/FrameReader';

import { type LoopbackListener, startLoopbackListener } from './loopbackListener';
import { waitUntil } from './waitUntil';

/** The offset of the identifier of the four-byte encoding id that starts an unencrypted body. */
const ENCODING_ID_OFFSET = 26;

interface ProxiedFrame {
  sender: 'client' | 'server';
  /** Counts accepted connections. Each connect opens two: one for discovery, one for the session. */
  connectionIndex: number;
  /** A service such as `Write` when the frame is not encrypted, or else a type such as `HEL`. */
  name: string;
  bytes: Uint8Array;
}

/** Calls `forward` never to drop the frame, later to delay it, or twice to replay it. */
export type FrameInterceptor = (frame: ProxiedFrame, forward: (bytes?: Uint8Array) => void) => void;

interface Link {
  clientSocket: net.Socket;
  serverSocket: net.Socket;
  /** A severed link passes neither bytes nor the closing of a socket. */
  isSevered: boolean;
}

function getFrameName(bytes: Uint8Array): string {
  const messageType = getMessageType(bytes);
  if (messageType !== 'MSG') return messageType;
  const encodingId = `i=${bytes[ENCODING_ID_OFFSET] + 256 * bytes[ENCODING_ID_OFFSET + 1]}`;
  const service = Object.values(services).find(({ requestEncodingId, responseEncodingId }) =>
    [requestEncodingId, responseEncodingId].includes(encodingId),
  );
  return service?.name ?? messageType;
}

/** An opc.tcp proxy between two loopback ports that records frames and injects link faults. */
export class FaultProxy {
  /** Every frame that arrived on a link that was not severed. */
  readonly frames: ProxiedFrame[] = [];
  interceptFrame: FrameInterceptor | null = null;
  isForwardingSingleBytes = false;

  private listener!: LoopbackListener;
  private readonly links: Link[] = [];
  private isSeveringNewLinks = false;

  static async start(serverPort: number): Promise<FaultProxy> {
    const proxy = new FaultProxy();
    proxy.listener = await startLoopbackListener((socket) => proxy.addLink(socket, serverPort));
    return proxy;
  }

  get endpointUrl(): string {
    return `opc.tcp://127.0.0.1:${this.listener.port}`;
  }

  /** The number of sockets that clients still hold open. */
  get clientSocketCount(): number {
    return this.listener.sockets.size;
  }

  getRequests(name: string): ProxiedFrame[] {
    return this.frames.filter((frame) => frame.sender === 'client' && frame.name === name);
  }

  /** Waits until the server has answered every request with `name`, and at least one. */
  waitForResponses(name: string): Promise<void> {
    return waitUntil(() => {
      const frameCount = this.frames.filter((frame) => frame.name === name).length;
      return frameCount > 0 && frameCount === 2 * this.getRequests(name).length;
    });
  }

  hasRelayedText(text: string): boolean {
    return Buffer.concat(this.frames.map(({ bytes }) => bytes)).includes(text);
  }

  /**
   * Holds back the first response that matches `isFirstStalled`, and all later ones. Resolves when
   * that response has arrived, with a function that forwards them and ends the stall.
   */
  stallResponses(isFirstStalled: (frame: ProxiedFrame) => boolean): Promise<() => void> {
    const pendingForwards: (() => void)[] = [];
    const resumeResponses = (): void => {
      this.interceptFrame = null;
      pendingForwards.forEach((forward) => forward());
    };
    return new Promise((resolve) => {
      this.interceptFrame = (frame, forward) => {
        const isStalled =
          frame.sender === 'server' && (pendingForwards.length > 0 || isFirstStalled(frame));
        if (!isStalled) return forward();
        pendingForwards.push(forward);
        resolve(resumeResponses);
      };
    });
  }

  /** Sends a TCP reset to each client. */
  resetConnections(): void {
    this.listener.sockets.forEach((socket) => socket.resetAndDestroy());
  }

  /** Discards all traffic without notice, as a pulled cable does, also of new connections. */
  dropTraffic(): void {
    this.isSeveringNewLinks = true;
    for (const link of this.links) link.isSevered = true;
  }

  /** Closes the server's side of each connection without telling the client. */
  makeConnectionsHalfOpen(): void {
    for (const link of this.links) {
      link.isSevered = true;
      link.serverSocket.destroy();
    }
  }

  /** Makes new connections work. Severed connections stay severed. */
  clearFaults(): void {
    this.interceptFrame = null;
    this.isForwardingSingleBytes = false;
    this.isSeveringNewLinks = false;
  }

  stop(): Promise<void> {
    this.links.forEach((link) => link.serverSocket.destroy());
    return this.listener.stop();
  }

  private addLink(clientSocket: net.Socket, serverPort: number): void {
    const serverSocket = net.connect({ host: '127.0.0.1', port: serverPort, noDelay: true });
    serverSocket.on('error', () => {});
    const link = { clientSocket, serverSocket, isSevered: this.isSeveringNewLinks };
    this.links.push(link);
    this.relayFrames(link, 'client', clientSocket, serverSocket);
    this.relayFrames(link, 'server', serverSocket, clientSocket);
  }

  private relayFrames(
    link: Link,
    sender: ProxiedFrame['sender'],
    source: net.Socket,
    destination: net.Socket,
  ): void {
    const connectionIndex = this.links.indexOf(link);
    let writeQueue = Promise.resolve();
    const frameReader = new FrameReader((frameBytes) => {
      if (link.isSevered) return;
      const frame = { sender, connectionIndex, name: getFrameName(frameBytes), bytes: frameBytes };
      const forward = (bytes = frameBytes): void => {
        writeQueue = writeQueue.then(() => this.writeBytes(destination, bytes));
      };
      this.frames.push(frame);
      if (this.interceptFrame) this.interceptFrame(frame, forward);
      else forward();
    });
    source.on('data', (bytes) => frameReader.pushBytes(bytes));
    source.on('close', () => {
      if (!link.isSevered) void writeQueue.then(() => destination.end());
    });
  }

  private async writeBytes(socket: net.Socket, bytes: Uint8Array): Promise<void> {
    let offset = 0;
    while (this.isForwardingSingleBytes && offset < bytes.length - 1 && socket.writable) {
      socket.write(bytes.subarray(offset, ++offset));
      await yieldToEventLoop();
    }
    if (socket.writable) socket.write(bytes.subarray(offset));
  }
}
