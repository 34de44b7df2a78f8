import { openMqttReceiver } from './openMqttReceiver';
import { nodeCrypto } from '../../../dev/node/nodeCrypto';
import { parseHex } from '../../../tests/support/parseHex';
import { waitUntil } from '../../../tests/support/waitUntil';

const CONNECT = 0x10;
const SUBSCRIBE = 0x82;
const DISCONNECT = 0xe0;
const CONNACK_ACCEPTED = parseHex('20 02 00 00');
/** QoS 0, remaining length 16,383, topic `t`. */
const LARGE_PUBLISH = parseHex('30 ff7f 0001 74', '00'.repeat(16_380));

/** Opens a receiver on an in-memory socket, whose broker accepts every request or answers none. */
function openReceiver({ isUnresponsive = false } = {}) {
  const connection = { packetTypes: [], close: jest.fn() };
  const socket = {
    close: connection.close,
    write([packetType, , ...body]) {
      connection.packetTypes.push(packetType);
      if (isUnresponsive) return;
      if (packetType === CONNECT) connection.sendBytes(CONNACK_ACCEPTED);
      if (packetType === SUBSCRIBE)
        connection.sendBytes(Uint8Array.of(0x90, 3, body[0], body[1], 0));
    },
  };
  const tcp = {
    async connect(_options, socketListener) {
      connection.sendBytes = socketListener.onData;
      return socket;
    },
  };
  const listener = { onMessage: jest.fn(), onMessagesDropped: jest.fn(), onError: jest.fn() };
  const controller = new AbortController();
  const options = { host: 'broker', port: 1883, topicFilter: 't', tls: { mode: 'none' } };
  const opening = openMqttReceiver(
    { tcp, crypto: nodeCrypto },
    options,
    listener,
    controller.signal,
  );
  return { opening, connection, listener, controller };
}

afterEach(() => jest.useRealTimers());

it('times out after 10 s without a response', async () => {
  jest.useFakeTimers();
  const { opening } = openReceiver({ isUnresponsive: true });
  const rejection = expect(opening).rejects.toMatchObject({ reason: 'timeout' });

  await jest.advanceTimersByTimeAsync(10_000);

  await rejection;
});

it('closes a socket that connects after the abort, without writing to it', async () => {
  const { opening, connection, controller } = openReceiver();

  controller.abort();
  await expect(opening).rejects.toMatchObject({ reason: 'aborted' });
  await waitUntil(() => connection.close.mock.calls.length > 0);

  expect(connection.packetTypes).toEqual([]);
});

it('sends DISCONNECT before it closes a subscribed connection', async () => {
  const { opening, connection, controller } = openReceiver();
  await opening;

  controller.abort();
  await waitUntil(() => connection.close.mock.calls.length > 0);

  expect(connection.packetTypes).toEqual([CONNECT, SUBSCRIBE, DISCONNECT]);
});

it('drops and counts the oldest messages of a large backlog', async () => {
  const { opening, connection, listener, controller } = openReceiver();
  await opening;
  const deliveries = listener.onMessage.mock.calls;
  const drops = listener.onMessagesDropped.mock.calls;

  // MQTT.js defers the second packet of a read, so the later reads queue up.
  const twoPackets = Buffer.concat([LARGE_PUBLISH, LARGE_PUBLISH]);
  for (let index = 0; index < 100; index++) connection.sendBytes(twoPackets);
  await waitUntil(() => deliveries.length + drops.length === 200);
  controller.abort();

  expect(deliveries.length).toBeGreaterThan(0);
  expect(drops.length).toBeGreaterThan(100);
});
