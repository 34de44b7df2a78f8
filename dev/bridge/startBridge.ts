import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocketServer } from 'ws';

import { type BridgeRequest, bridgeRequestSchema } from './bridgeProtocol';
import { relayTcp } from './relayTcp';
import { relayUdp } from './relayUdp';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

interface BridgeOptions {
  /** 0 selects an ephemeral port. */
  port: number;
  /** Any web page can open a WebSocket to loopback, so other origins are refused. */
  allowedOrigins: string[];
}

export interface Bridge {
  port: number;
  stop(): Promise<void>;
}

/** Gives the browser preview TCP, TLS and UDP sockets, on loopback only. */
export async function startBridge({ port, allowedOrigins }: BridgeOptions): Promise<Bridge> {
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port,
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });
  server.on('connection', (webSocket, { url = '' }) => {
    webSocket.on('error', () => webSocket.terminate());
    const request = parseRequest(url);
    if (!request) webSocket.close(POLICY_VIOLATION_CLOSE_CODE, 'request parameter is invalid');
    else if (request.protocol === 'tcp') void relayTcp(webSocket, request);
    else void relayUdp(webSocket, request);
  });
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.clients.forEach((webSocket) => webSocket.terminate());
      server.close();
      await once(server, 'close');
    },
  };
}

function parseRequest(url: string): BridgeRequest | null {
  try {
    const json = new URL(url, 'ws://127.0.0.1').searchParams.get('request') ?? '';
    return bridgeRequestSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
