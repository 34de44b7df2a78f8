import dgram from 'node:dgram';
import { once } from 'node:events';

import { WebSocket } from 'ws';

export const PREVIEW_ORIGIN = 'http://localhost:8081';

/** Replaces the browser's WebSocket, which sends the origin of its page. */
export class PreviewWebSocket extends WebSocket {
  constructor(url: string) {
    super(url, { origin: PREVIEW_ORIGIN });
  }
}

export function createTcpOptions(overrides = {}) {
  return { host: '127.0.0.1', port: 4840, networkInterface: null, timeoutMs: 20_000, ...overrides };
}

export function createTcpListener() {
  return { onData: jest.fn(), onClose: jest.fn() };
}

export function createUdpListener() {
  return { onDatagram: jest.fn(), onDatagramsDropped: jest.fn(), onError: jest.fn() };
}

async function bindLoopbackUdpSocket() {
  const socket = dgram.createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  return socket;
}

export async function findFreeUdpPort() {
  const socket = await bindLoopbackUdpSocket();
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** Sends on the loopback interface, also when `address` is a multicast group. */
export async function sendLoopbackDatagram(bytes: Uint8Array, port: number, address = '127.0.0.1') {
  const socket = await bindLoopbackUdpSocket();
  socket.setMulticastInterface('127.0.0.1');
  await new Promise((resolve) => socket.send(bytes, port, address, resolve));
  socket.close();
}
