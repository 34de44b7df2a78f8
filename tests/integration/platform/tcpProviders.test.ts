import { randomBytes } from 'node:crypto';
import tls from 'node:tls';

import { nativeTcp } from '@/platform/native/nativeTcp';

import { startBridge } from '../../../dev/bridge/startBridge';
import { createBridgeTcp } from '../../../dev/browser/bridgeSockets';
import { FakeNetwork } from '../../../dev/fakes/FakeNetwork';
import { createNodeTcp, nodeTcp } from '../../../dev/node/nodeTcp';
import { createTestCredentials } from '../../../dev/simulator/testCredentials';
import { startLoopbackListener } from '../../support/loopbackListener';
import { deviceEvents, Platform } from '../../support/native/reactNativeMock';
import {
  createTcpListener,
  createTcpOptions,
  PREVIEW_ORIGIN,
  PreviewWebSocket,
} from '../../support/socketFixtures';
import { waitUntil } from '../../support/waitUntil';

jest.mock('react-native', () => jest.requireActual('../../support/native/reactNativeMock'));

const credentials = createTestCredentials({ commonName: 'TLS echo', hostNames: ['127.0.0.1'] });

let bridge;
let server;

function echoBytes(socket) {
  socket.on('error', () => {}).pipe(socket);
}

function createTlsEcho({ privateKeyPem: key, certificatePem: cert } = credentials) {
  return (socket) => echoBytes(new tls.TLSSocket(socket, { isServer: true, key, cert }));
}

async function connectToServer(provider, onSocket, options = {}) {
  server = await startLoopbackListener(onSocket);
  const listener = createTcpListener();
  const connectOptions = createTcpOptions({ port: server.port, ...options });
  const socket = await provider.connect(connectOptions, listener);
  const getReceivedBytes = () => Buffer.concat(listener.onData.mock.calls.flat());
  return { socket, listener, getReceivedBytes };
}

function getNativeTcp(operatingSystem) {
  Platform.OS = operatingSystem;
  return nativeTcp;
}

beforeAll(async () => {
  globalThis.WebSocket = PreviewWebSocket;
  bridge = await startBridge({ port: 0, allowedOrigins: [PREVIEW_ORIGIN] });
});
afterEach(() => server.stop());
afterAll(() => bridge.stop());

describe.each([
  ['Node', () => nodeTcp],
  ['the bridge', () => createBridgeTcp(bridge.port, new FakeNetwork())],
  ['Android', () => getNativeTcp('android')],
  ['iOS', () => getNativeTcp('ios')],
])('TCP on %s', (_name, getProvider) => {
  it('carries 1 MB in both directions', async () => {
    const { socket, getReceivedBytes } = await connectToServer(getProvider(), echoBytes);
    const bytes = new Uint8Array(randomBytes(1_000_000));

    socket.write(bytes.subarray(0, 7));
    socket.write(bytes.subarray(7));
    await waitUntil(() => getReceivedBytes().length >= bytes.length);

    expect(getReceivedBytes().equals(bytes)).toBe(true);
  });

  it('reports the local address and no certificate without TLS', async () => {
    const { socket } = await connectToServer(getProvider(), echoBytes);

    expect(socket).toMatchObject({ localAddress: '127.0.0.1', peerCertificateDer: null });
  });

  it('flushes a queued write before it closes', async () => {
    const onServerData = jest.fn();
    const { socket } = await connectToServer(getProvider(), (peer) =>
      peer.on('data', onServerData),
    );

    socket.write(Uint8Array.of(1, 2, 3));
    socket.close();
    await waitUntil(() => onServerData.mock.lastCall && server.sockets.size === 0);

    expect([...onServerData.mock.lastCall[0]]).toEqual([1, 2, 3]);
  });

  it('resets the connection when it aborts', async () => {
    const onServerError = jest.fn();
    const { socket } = await connectToServer(getProvider(), (peer) =>
      peer.on('error', onServerError).resume(),
    );
    await waitUntil(() => server.sockets.size === 1);

    socket.abort();
    await waitUntil(() => server.sockets.size === 0);

    expect(onServerError).toHaveBeenCalledWith(expect.objectContaining({ code: 'ECONNRESET' }));
  });

  it.each([
    ['end', null],
    ['resetAndDestroy', expect.objectContaining({ reason: 'reset' })],
  ])("reports the peer's %s once", async (closeMethod, expectedError) => {
    const { socket, listener } = await connectToServer(getProvider(), (peer) =>
      peer.on('data', () => peer[closeMethod]()),
    );

    socket.write(Uint8Array.of(1));
    await waitUntil(() => listener.onClose.mock.lastCall && server.sockets.size === 0);

    expect(listener.onClose.mock.calls).toEqual([[expectedError]]);
  });

  it('rejects a closed port as refused', async () => {
    server = await startLoopbackListener(echoBytes);
    await server.stop();

    await expect(
      getProvider().connect(createTcpOptions({ port: server.port }), createTcpListener()),
    ).rejects.toMatchObject({ reason: 'refused' });
  });

  it('returns the leaf certificate of an unverified TLS peer', async () => {
    const options = { tlsMode: 'unverified' };

    const { socket } = await connectToServer(getProvider(), createTlsEcho(), options);

    expect(socket.peerCertificateDer).toEqual(credentials.certificateDer);
  });

  it('delivers TLS data once', async () => {
    const options = { tlsMode: 'unverified' };
    const { socket, listener } = await connectToServer(getProvider(), createTlsEcho(), options);

    socket.write(Uint8Array.of(7));
    await waitUntil(() => listener.onData.mock.lastCall);

    expect(listener.onData.mock.calls).toEqual([[Uint8Array.of(7)]]);
  });

  it('rejects a self-signed certificate with verified TLS', async () => {
    await expect(
      connectToServer(getProvider(), createTlsEcho(), { tlsMode: 'verified' }),
    ).rejects.toMatchObject({ reason: 'tlsVerificationFailed' });
  });
});

it.each(['android', 'ios'])(
  'removes the event listeners of a closed TLS socket on %s',
  async (os) => {
    const options = { tlsMode: 'unverified' };
    const { socket } = await connectToServer(getNativeTcp(os), createTlsEcho(), options);

    socket.close();
    await waitUntil(() => deviceEvents.listenerCount('close') === 0);

    expect(deviceEvents.eventNames()).toEqual([]);
  },
);

describe('verified TLS on Node with an extra authority', () => {
  const issuer = createTestCredentials({ commonName: 'TLS echo authority', isAuthority: true });

  function connectWithHostNames(hostNames) {
    const tlsEcho = createTlsEcho(
      createTestCredentials({ commonName: 'TLS echo', hostNames, issuer }),
    );
    return connectToServer(createNodeTcp([issuer.certificatePem]), tlsEcho, {
      tlsMode: 'verified',
    });
  }

  it('accepts a certificate for the host', async () => {
    const { socket } = await connectWithHostNames(['127.0.0.1']);

    expect(socket.peerCertificateDer).not.toBeNull();
  });

  it('rejects a certificate for another host', async () => {
    await expect(connectWithHostNames(['broker.example'])).rejects.toMatchObject({
      reason: 'tlsVerificationFailed',
    });
  });
});
