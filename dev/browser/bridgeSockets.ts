import { base64 } from '@scure/base';

import { createTcpProvider } from '@/platform/createTcpProvider';
import type { NetworkInterface } from '@/platform/network';
import { TcpError, type TcpProvider } from '@/platform/tcp';
import { UdpError, type UdpProvider } from '@/platform/udp';

import {
  ABORT_CLOSE_CODE,
  type BridgeRequest,
  type TcpBridgeEvent,
  type UdpBridgeEvent,
} from '../bridge/bridgeProtocol';
import { type FakeNetwork, LOOPBACK_INTERFACE } from '../fakes/FakeNetwork';

function openWebSocket(bridgePort: number, request: BridgeRequest): WebSocket {
  const query = new URLSearchParams({ request: JSON.stringify(request) });
  const webSocket = new WebSocket(`ws://127.0.0.1:${bridgePort}/?${query}`);
  webSocket.binaryType = 'arraybuffer';
  return webSocket;
}

function isLinkDown(network: FakeNetwork, networkInterface: NetworkInterface | null): boolean {
  return network.isUnplugged((networkInterface ?? LOOPBACK_INTERFACE).name);
}

/** TCP and TLS through the bridge. Unplugging a socket's interface aborts it, as on Android. */
export function createBridgeTcp(bridgePort: number, network: FakeNetwork): TcpProvider {
  return createTcpProvider(({ host, port, timeoutMs, tlsMode, networkInterface }, listener) => {
    const failIfLinkIsDown = (): void => {
      if (isLinkDown(network, networkInterface)) {
        listener.onClose(new TcpError('unreachable', 'networkInterface is unplugged'));
      }
    };
    const handleEvent = (event: TcpBridgeEvent): void => {
      if (event.type === 'error') {
        listener.onClose(new TcpError(event.reason, event.message));
        return;
      }
      const { localAddress, peerCertificateBase64 } = event;
      listener.onConnect({
        localAddress,
        peerCertificateDer: peerCertificateBase64 ? base64.decode(peerCertificateBase64) : null,
      });
    };

    const unsubscribe = network.subscribeToChanges(failIfLinkIsDown);
    const request = { protocol: 'tcp', host, port, timeoutMs, tlsMode } as const;
    const webSocket = openWebSocket(bridgePort, request);
    webSocket.onopen = failIfLinkIsDown;
    webSocket.onmessage = ({ data }) => {
      if (typeof data === 'string') handleEvent(JSON.parse(data));
      else listener.onData(new Uint8Array(data));
    };
    webSocket.onerror = () =>
      listener.onClose(new TcpError('unknown', `WebSocket to bridgePort ${bridgePort} failed`));
    webSocket.onclose = () => listener.onClose(null);

    return {
      write(bytes, onFlushed) {
        webSocket.send(bytes);
        onFlushed();
      },
      destroy() {
        unsubscribe();
        webSocket.close();
      },
      resetAndDestroy() {
        unsubscribe();
        webSocket.close(ABORT_CLOSE_CODE);
      },
    };
  });
}

/** UDP receive through the bridge. Nothing arrives while the socket's interface is unplugged. */
export function createBridgeUdp(bridgePort: number, network: FakeNetwork): UdpProvider {
  return {
    open: ({ port, multicastAddress, networkInterface }, listener) =>
      new Promise((resolve, reject) => {
        const webSocket = openWebSocket(bridgePort, { protocol: 'udp', port, multicastAddress });
        let isOpen = false;
        const close = (): void => {
          webSocket.onmessage = null;
          webSocket.onclose = null;
          webSocket.close();
        };
        const closeWithError = (error: UdpError): void => {
          close();
          if (isOpen) listener.onError(error);
          else reject(error);
        };

        webSocket.onmessage = ({ data }) => {
          const event: UdpBridgeEvent = JSON.parse(data);
          if (event.type === 'open') {
            isOpen = true;
            resolve({ close });
          } else if (event.type === 'error') {
            closeWithError(new UdpError(event.reason, event.message));
          } else if (!isLinkDown(network, networkInterface)) {
            listener.onDatagram(base64.decode(event.payloadBase64), event.senderAddress);
          }
        };
        webSocket.onclose = () =>
          closeWithError(new UdpError('unknown', `WebSocket to bridgePort ${bridgePort} closed`));
      }),
  };
}
