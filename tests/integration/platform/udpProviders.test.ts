import { startBridge } from '../../../dev/bridge/startBridge';
import { createBridgeUdp } from '../../../dev/browser/bridgeSockets';
import { FakeNetwork, LOOPBACK_INTERFACE } from '../../../dev/fakes/FakeNetwork';
import { nodeUdp } from '../../../dev/node/nodeUdp';
import {
  createUdpListener,
  findFreeUdpPort,
  PREVIEW_ORIGIN,
  PreviewWebSocket,
  sendLoopbackDatagram,
} from '../../support/socketFixtures';
import { waitUntil } from '../../support/waitUntil';

const sockets = [];
let bridge;
let port;

beforeAll(async () => {
  globalThis.WebSocket = PreviewWebSocket;
  bridge = await startBridge({ port: 0, allowedOrigins: [PREVIEW_ORIGIN] });
});
beforeEach(async () => (port = await findFreeUdpPort()));
afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));
afterAll(() => bridge.stop());

describe.each([
  ['Node', () => nodeUdp],
  ['the bridge', () => createBridgeUdp(bridge.port, new FakeNetwork())],
])('UDP on %s', (_name, getProvider) => {
  async function openSocket(multicastAddress) {
    const listener = createUdpListener();
    const options = { port, multicastAddress, networkInterface: LOOPBACK_INTERFACE };
    sockets.push(await getProvider().open(options, listener));
    return listener;
  }

  it('receives a unicast datagram with the address of its sender', async () => {
    const { onDatagram } = await openSocket(null);

    await sendLoopbackDatagram(Uint8Array.of(1, 2, 3), port);
    await waitUntil(() => onDatagram.mock.lastCall);

    expect(onDatagram.mock.calls).toEqual([[Uint8Array.of(1, 2, 3), '127.0.0.1']]);
  });

  it('keeps two groups and unicast on one port apart', async () => {
    const groups = ['239.0.0.1', '239.0.0.2', null];
    const listeners = await Promise.all(groups.map(openSocket));
    const getPayloads = () =>
      listeners.map(({ onDatagram }) => onDatagram.mock.calls.map(([bytes]) => bytes[0]));

    for (const [index, group] of groups.entries()) {
      await sendLoopbackDatagram(Uint8Array.of(index), port, group ?? '127.0.0.1');
    }
    await waitUntil(() => getPayloads().every((payloads, index) => payloads.includes(index)));

    expect(getPayloads()).toEqual([[0], [1], [2]]);
  });

  it('rejects a second unicast socket on the port', async () => {
    await openSocket(null);

    await expect(openSocket(null)).rejects.toMatchObject({ reason: 'portUnavailable' });
  });
});
