import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { MAX_MESSAGE_SIZE } from '@/opcua/transport/connectionProtocol';

import {
  connectClient,
  enableFakeTimeouts,
  getConnectFailure,
  startScriptedServer,
} from '../../support/clientFixtures';
import { createDataValue } from '../../support/scriptedServer/ScriptedServer';
import { encodeErrorBody } from '../../support/scriptedServer/serverMessages';
import type { Exchange, ServerScript } from '../../support/scriptedServer/ServerScript';
import { ENCRYPTED, readValue } from '../../support/testClient';
import { waitUntil } from '../../support/waitUntil';

const SMALLEST_BUFFER_SIZE = 8_192;
const LONG_NODE_ID = `ns=1;s=${'x'.repeat(30_000)}`;

beforeEach(enableFakeTimeouts);

function sendByteString(exchange: Exchange<'Read'>, byteCount: number) {
  const value = new Uint8Array(byteCount);
  exchange.sendResponse({
    results: [createDataValue({ builtInType: BuiltInType.ByteString, value })],
  });
}

/** Returns a connected client whose next Read is answered by `handleRead`. */
async function connectWithNextRead(handleRead: (exchange: Exchange<'Read'>) => void) {
  const server = await startScriptedServer({ bufferSize: SMALLEST_BUFFER_SIZE });
  const { client } = await connectClient(server);
  server.script.handlers.Read = (exchange) => {
    delete server.script.handlers.Read;
    handleRead(exchange);
  };
  return client;
}

it('offers buffer sizes that a server may read as signed integers', async () => {
  const server = await startScriptedServer();

  await connectClient(server);

  expect(server.channels[0].hello.bufferSizes).toEqual([65_535, 65_535]);
});

it('allows enough chunks for its largest message in the smallest buffer', async () => {
  const server = await startScriptedServer();

  await connectClient(server);

  const { maxChunkCount, maxMessageSize } = server.channels[0].hello;
  expect(maxChunkCount * (SMALLEST_BUFFER_SIZE - 80)).toBeGreaterThan(maxMessageSize);
});

it('receives nearly 16 MiB in chunks of the smallest buffer size', async () => {
  const byteCount = MAX_MESSAGE_SIZE - 1_000;
  const client = await connectWithNextRead((exchange) => sendByteString(exchange, byteCount));

  const { value } = await readValue(client);

  expect((value as Uint8Array).length).toBe(byteCount);
});

it('splits a request by the buffer size in the Acknowledge', async () => {
  const server = await startScriptedServer({ ...ENCRYPTED, bufferSize: SMALLEST_BUFFER_SIZE });
  const { client } = await connectClient(server, ENCRYPTED);

  const { value } = await readValue(client, LONG_NODE_ID);

  const { requestChunkSizes } = server.getExchanges('Read')[1];
  expect(value).toBe(LONG_NODE_ID);
  expect(requestChunkSizes.slice(0, -1)).toEqual([8_192, 8_192, 8_192]);
});

it.each<[string, Partial<ServerScript>]>([
  ['maxMessageSize', { maxMessageSize: 20_000 }],
  ['maxChunkCount', { bufferSize: SMALLEST_BUFFER_SIZE, maxChunkCount: 2 }],
  [
    'maxRequestMessageSize',
    {
      handlers: {
        CreateSession: (exchange) => exchange.sendResponse({ maxRequestMessageSize: 20_000 }),
      },
    },
  ],
])('refuses a request above %s without sending it or losing the channel', async (_, script) => {
  const { client } = await connectClient(await startScriptedServer(script));
  const value = { builtInType: BuiltInType.Boolean, value: true };

  await expect(client.write({ nodeId: LONG_NODE_ID, value })).rejects.toMatchObject({
    name: 'ServiceError',
    statusCode: StatusCodes.BadRequestTooLarge,
  });
  expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
});

it('closes the channel of a server whose size limit admits no request', async () => {
  const server = await startScriptedServer({
    handlers: { CreateSession: (exchange) => exchange.sendResponse({ maxRequestMessageSize: 1 }) },
  });

  const { statusCode } = await getConnectFailure(server);

  expect(statusCode).toBe(StatusCodes.BadRequestTooLarge);
  await waitUntil(() => server.channels[1].socket.destroyed);
});

it('fails only the request whose response is aborted', async () => {
  const client = await connectWithNextRead(({ channel, requestId }) => {
    channel.sendChunk('MSGC', requestId, new Uint8Array(100));
    channel.sendChunk('MSGA', requestId, encodeErrorBody(StatusCodes.BadResponseTooLarge));
  });

  expect((await readValue(client)).statusCode).toBe(StatusCodes.BadResponseTooLarge);
  expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
});

it('fails only the request whose response exceeds 16 MiB', async () => {
  const client = await connectWithNextRead((exchange) =>
    sendByteString(exchange, MAX_MESSAGE_SIZE + 100_000),
  );

  expect((await readValue(client)).statusCode).toBe(StatusCodes.BadResponseTooLarge);
  expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
});

it('fails only the request whose response is malformed', async () => {
  const client = await connectWithNextRead(({ channel, requestId }) =>
    channel.sendChunk('MSGF', requestId, new Uint8Array(3)),
  );

  expect((await readValue(client)).statusCode).toBe(StatusCodes.BadDecodingError);
  expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
});

it('matches responses that arrive in another order than their requests', async () => {
  const server = await startScriptedServer();
  const { client } = await connectClient(server);
  const exchanges: Exchange<'Read'>[] = [];
  server.script.handlers.Read = (exchange) => exchanges.push(exchange);

  const reads = Promise.all([readValue(client, 'i=1'), readValue(client, 'i=2')]);
  await waitUntil(() => exchanges.length === 2);
  exchanges.reverse().forEach((exchange) => exchange.sendResponse());

  expect(await reads).toMatchObject([{ value: 'i=1' }, { value: 'i=2' }]);
});
