import { NativeUdp } from './NativeUdp';
import { FAKE_ETHERNET_INTERFACE as ETHERNET } from '../../../dev/fakes/FakeNetwork';
import { createUdpListener } from '../../../tests/support/socketFixtures';

jest.mock('react-native', () =>
  jest.requireActual('../../../tests/support/native/reactNativeMock'),
);

const MULTICAST = { multicastAddress: '239.0.0.1', networkInterface: ETHERNET };
const DATAGRAM = { payloadBase64: 'AQID', senderAddress: '192.168.0.10' };
const EMPTY_BATCH = { datagrams: [], droppedCount: 0, errorMessage: '' };

let localNetwork;
let udp;
let listener;

function openSocket(options = {}) {
  return udp.open(
    { port: 4840, multicastAddress: null, networkInterface: null, ...options },
    listener,
  );
}

/** Fills the native queue of the first socket and sends its event. */
function receiveBatch(batch) {
  localNetwork.drainUdpSocket.mockReturnValueOnce({ ...EMPTY_BATCH, ...batch });
  localNetwork.addListener.mock.lastCall[1]({ socketId: 1 });
}

beforeEach(() => {
  localNetwork = {
    openUdpSocket: jest.fn(async () => {}),
    joinMulticastGroup: jest.fn(async () => {}),
    drainUdpSocket: jest.fn(() => EMPTY_BATCH),
    closeUdpSocket: jest.fn(),
    addListener: jest.fn(),
  };
  udp = new NativeUdp(localNetwork);
  listener = createUdpListener();
});

it.each([
  ['unicast on every interface', '0.0.0.0', {}],
  ['unicast on one interface', '192.168.0.50', { networkInterface: ETHERNET }],
  ['multicast', '239.0.0.1', MULTICAST],
])('binds %s to %s', async (_title, expectedAddress, options) => {
  await openSocket(options);

  expect(localNetwork.openUdpSocket).toHaveBeenCalledWith(1, expectedAddress, 4840);
});

it('joins the group on the chosen interface', async () => {
  await openSocket(MULTICAST);

  expect(localNetwork.joinMulticastGroup).toHaveBeenCalledWith(1, '239.0.0.1', '192.168.0.50');
});

it('closes the socket when the join fails', async () => {
  localNetwork.joinMulticastGroup.mockRejectedValue(new Error('ENODEV'));

  await expect(openSocket(MULTICAST)).rejects.toMatchObject({ reason: 'joinFailed' });
  expect(localNetwork.closeUdpSocket).toHaveBeenCalledWith(1);
});

it('does not join on an interface without an IPv4 address', async () => {
  const options = { ...MULTICAST, networkInterface: { ...ETHERNET, addresses: [] } };

  await expect(openSocket(options)).rejects.toMatchObject({ reason: 'joinFailed' });
});

it('reports a failed bind as portUnavailable', async () => {
  localNetwork.openUdpSocket.mockRejectedValue(new Error('EADDRINUSE'));

  await expect(openSocket()).rejects.toMatchObject({ reason: 'portUnavailable' });
});

it('rejects a unicast socket that would take the datagrams of another', async () => {
  await openSocket();

  await expect(openSocket({ networkInterface: ETHERNET })).rejects.toMatchObject({
    reason: 'portUnavailable',
  });
});

it('opens unicast and multicast sockets on one port', async () => {
  await Promise.all([openSocket(MULTICAST), openSocket(), openSocket(MULTICAST)]);

  expect(localNetwork.closeUdpSocket).not.toHaveBeenCalled();
});

it('delivers a datagram that arrived while the socket was opening', async () => {
  const opening = openSocket();
  receiveBatch({ datagrams: [DATAGRAM] });
  await opening;

  expect(listener.onDatagram.mock.calls).toEqual([[Uint8Array.of(1, 2, 3), '192.168.0.10']]);
});

it('reports the datagrams that the native queue discarded', async () => {
  await openSocket();

  receiveBatch({ datagrams: [DATAGRAM], droppedCount: 12 });

  expect(listener.onDatagramsDropped.mock.calls).toEqual([[12]]);
});

it('stops a batch when the listener closes the socket', async () => {
  const socket = await openSocket();
  listener.onDatagram.mockImplementation(socket.close);

  receiveBatch({ datagrams: [DATAGRAM, DATAGRAM] });

  expect(listener.onDatagram).toHaveBeenCalledTimes(1);
});

it('does not drain a closed socket, for which the native module throws', async () => {
  (await openSocket()).close();
  localNetwork.drainUdpSocket.mockClear();

  receiveBatch({ datagrams: [DATAGRAM] });

  expect(localNetwork.drainUdpSocket).not.toHaveBeenCalled();
});

it('closes the socket and reports a receive error', async () => {
  await openSocket();

  receiveBatch({ errorMessage: 'recvfrom failed with errno 57' });

  expect(localNetwork.closeUdpSocket).toHaveBeenCalledWith(1);
  expect(listener.onError.mock.lastCall[0].message).toBe('recvfrom failed with errno 57');
});
