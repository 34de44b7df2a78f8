import { base64 } from '@scure/base';
import ipaddr from 'ipaddr.js';
import type { WebSocket } from 'ws';

import { UdpError } from '@/platform/udp';

import type { BridgeRequest, UdpBridgeEvent } from './bridgeProtocol';
import { LOOPBACK_INTERFACE } from '../fakes/FakeNetwork';
import { nodeUdp } from '../node/nodeUdp';

export async function relayUdp(
  webSocket: WebSocket,
  { port, multicastAddress }: Extract<BridgeRequest, { protocol: 'udp' }>,
): Promise<void> {
  const sendEvent = (event: UdpBridgeEvent): void => webSocket.send(JSON.stringify(event));
  const closeWebSocket = ({ reason, message }: UdpError): void => {
    sendEvent({ type: 'error', reason, message });
    webSocket.close();
  };
  const webSocketClosed = new Promise((resolve) => webSocket.once('close', resolve));

  try {
    if (multicastAddress !== null) assertMulticastAddress(multicastAddress);
    const socket = await nodeUdp.open(
      { port, multicastAddress, networkInterface: LOOPBACK_INTERFACE },
      {
        onDatagram: (bytes, senderAddress) =>
          sendEvent({ type: 'datagram', payloadBase64: base64.encode(bytes), senderAddress }),
        onDatagramsDropped: () => {},
        onError: closeWebSocket,
      },
    );
    sendEvent({ type: 'open' });
    await webSocketClosed;
    socket.close();
  } catch (error) {
    closeWebSocket(error as UdpError);
  }
}

/** The group is also the bind address, so any other value could listen beyond loopback. */
function assertMulticastAddress(address: string): void {
  const isMulticast =
    ipaddr.IPv4.isValidFourPartDecimal(address) && ipaddr.parse(address).range() === 'multicast';
  if (!isMulticast) {
    throw new UdpError('joinFailed', `multicastAddress ${address} is not an IPv4 multicast group`);
  }
}
