import { base64 } from '@scure/base';
import ipaddr from 'ipaddr.js';
import type { WebSocket } from 'ws';

import { TcpError } from '@/platform/tcp';

import { ABORT_CLOSE_CODE, type BridgeRequest, type TcpBridgeEvent } from './bridgeProtocol';
import { nodeTcp } from '../node/nodeTcp';

export async function relayTcp(
  webSocket: WebSocket,
  request: Extract<BridgeRequest, { protocol: 'tcp' }>,
): Promise<void> {
  const sendEvent = (event: TcpBridgeEvent): void => webSocket.send(JSON.stringify(event));
  const closeWebSocket = (error: TcpError | null): void => {
    if (error) sendEvent({ type: 'error', reason: error.reason, message: error.message });
    webSocket.close();
  };
  const abortController = new AbortController();
  webSocket.once('close', () => abortController.abort());

  try {
    const host = resolveLoopbackAddress(request.host);
    const socket = await nodeTcp.connect(
      { ...request, host, networkInterface: null, signal: abortController.signal },
      { onData: (bytes) => webSocket.send(bytes), onClose: closeWebSocket },
    );
    webSocket.on('message', (bytes: Buffer) => socket.write(bytes));
    webSocket.once('close', (code) =>
      code === ABORT_CLOSE_CODE ? socket.abort() : socket.close(),
    );
    sendEvent({
      type: 'connect',
      localAddress: socket.localAddress,
      peerCertificateBase64: socket.peerCertificateDer && base64.encode(socket.peerCertificateDer),
    });
  } catch (error) {
    closeWebSocket(error as TcpError);
  }
}

/** Returns the loopback address that `host` names, without a DNS query. Throws for other hosts. */
function resolveLoopbackAddress(host: string): string {
  if (host.toLowerCase() === 'localhost') return '127.0.0.1';
  const address = ipaddr.isValid(host) ? ipaddr.parse(host) : null;
  if (address?.range() !== 'loopback') {
    throw new TcpError('unreachable', `host ${host} is not a loopback address`);
  }
  return address.toString();
}
