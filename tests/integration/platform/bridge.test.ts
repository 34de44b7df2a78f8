import { once } from 'node:events';

import { WebSocket } from 'ws';

import { TcpError } from '@/platform/tcp';
import { UdpError } from '@/platform/udp';

import { startBridge } from '../../../dev/bridge/startBridge';
import { createBridgeTcp, createBridgeUdp } from '../../../dev/browser/bridgeSockets';
import { FakeNetwork } from '../../../dev/fakes/FakeNetwork';
import { nodeTcp } from '../../../dev/node/nodeTcp';
import { nodeUdp } from '../../../dev/node/nodeUdp';
import { startLoopbackListener } from '../../support/loopbackListener';
import {
  createTcpListener,
  createTcpOptions,
  createUdpListener,
  PREVIEW_ORIGIN,
  PreviewWebSocket,
} from '../../support/socketFixtures';

let bridge;
let network;

function connectThroughBridge(options, listener = createTcpListener()) {
  return createBridgeTcp(bridge.port, network).connect(createTcpOptions(options), listener);
}

beforeEach(async () => {
  globalThis.WebSocket = PreviewWebSocket;
  bridge = await startBridge({ port: 0, allowedOrigins: [PREVIEW_ORIGIN] });
  network = new FakeNetwork();
});
afterEach(() => bridge.stop());

it.each(['http://localhost:9999', undefined])('refuses the origin %s', async (origin) => {
  const [error] = await once(new WebSocket(`ws://127.0.0.1:${bridge.port}`, { origin }), 'error');

  expect(error.message).toBe('Unexpected server response: 401');
});

it('closes a WebSocket whose request is malformed', async () => {
  const webSocket = new PreviewWebSocket(`ws://127.0.0.1:${bridge.port}/?request={`);

  const [closeCode] = await once(webSocket, 'close');

  expect(closeCode).toBe(1008);
});

describe('address guards', () => {
  // The Node adapters are replaced, so a broken guard cannot open a socket.
  beforeEach(() => {
    jest.spyOn(nodeTcp, 'connect').mockRejectedValue(new TcpError('refused', 'mocked connect'));
    jest.spyOn(nodeUdp, 'open').mockRejectedValue(new UdpError('unknown', 'mocked open'));
  });
  afterEach(() => jest.restoreAllMocks());

  it.each(['192.0.2.1', '0.0.0.0', '2001:db8::1', 'plc.example', '127.0.0.1.example'])(
    'refuses the host %s',
    async (host) => {
      await expect(connectThroughBridge({ host })).rejects.toMatchObject({ reason: 'unreachable' });
    },
  );

  it('resolves localhost without DNS', async () => {
    await connectThroughBridge({ host: 'LocalHost' }).catch(() => {});

    expect(nodeTcp.connect.mock.lastCall[0].host).toBe('127.0.0.1');
  });

  it('refuses the wildcard address as a multicast group', async () => {
    const options = { port: 4840, multicastAddress: '0.0.0.0', networkInterface: null };

    await expect(
      createBridgeUdp(bridge.port, network).open(options, createUdpListener()),
    ).rejects.toMatchObject({ reason: 'joinFailed' });
  });
});

describe('with the interface unplugged', () => {
  let server;
  beforeEach(async () => (server = await startLoopbackListener(() => {})));
  afterEach(() => server.stop());

  it('aborts an open socket', async () => {
    const listener = createTcpListener();
    await connectThroughBridge({ port: server.port }, listener);

    network.unplugInterface();

    expect(listener.onClose.mock.lastCall[0].reason).toBe('unreachable');
  });

  it('rejects a connect', async () => {
    network.unplugInterface();

    await expect(connectThroughBridge({ port: server.port })).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });
});
