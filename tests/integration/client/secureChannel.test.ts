import { StatusCodes } from '@/opcua/generated/StatusCodes';

import {
  connectClient,
  enableFakeTimeouts,
  startScriptedServer,
} from '../../support/clientFixtures';
import type { Exchange, ServerScript } from '../../support/scriptedServer/ServerScript';
import { ENCRYPTED, readValue } from '../../support/testClient';
import { waitUntil } from '../../support/waitUntil';

const TOKEN_LIFETIME_MS = 2_000;
const RENEWAL_DELAY_MS = 1_500;
const YEAR_MS = 365 * 24 * 3_600_000;

beforeEach(enableFakeTimeouts);

afterEach(() => jest.restoreAllMocks());

async function connectEncrypted(script: Partial<ServerScript> = {}) {
  // Tokens expire by this clock, which a slow machine must not advance.
  jest.spyOn(performance, 'now').mockReturnValue(0);
  const server = await startScriptedServer({
    ...ENCRYPTED,
    tokenLifetimeMs: TOKEN_LIFETIME_MS,
    ...script,
  });
  const fixture = await connectClient(server, ENCRYPTED);
  return { ...fixture, server, channel: server.channels[1] };
}

describe.each([-20 * YEAR_MS, YEAR_MS])('with a server clock offset of %d ms', (clockOffsetMs) => {
  it('renews the token at 75% of its lifetime from receipt', async () => {
    const { client, channel } = await connectEncrypted({ clockOffsetMs });
    const getTokenCountAfter = async (delayMs: number) => {
      jest.advanceTimersByTime(delayMs);
      await readValue(client);
      return channel.symmetricCiphers.length - 1;
    };

    expect(await getTokenCountAfter(RENEWAL_DELAY_MS - 1)).toBe(1);
    expect(await getTokenCountAfter(1)).toBe(2);
  });

  it('reports the offset', async () => {
    const { sessionInfo } = await connectEncrypted({ clockOffsetMs });

    expect(Math.abs(sessionInfo.clockOffsetMs! - clockOffsetMs)).toBeLessThan(60_000);
  });
});

describe('after a token renewal', () => {
  it('sends with the new token and continues its sequence numbers from 1', async () => {
    const { client, channel } = await connectEncrypted();

    jest.advanceTimersByTime(RENEWAL_DELAY_MS);
    await readValue(client);
    await readValue(client);

    expect(channel.tokenId).toBe(2);
    expect(channel.receivedSequenceNumbers).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it('accepts the old token although the server has already used the new one', async () => {
    const { client, channel, server } = await connectEncrypted();
    jest.advanceTimersByTime(RENEWAL_DELAY_MS);
    await readValue(client);
    await readValue(client);

    server.script.handlers.Read = (exchange) => {
      channel.tokenId = 1;
      exchange.sendResponse();
    };

    expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
  });

  it('accepts the new token in the same TCP segment as the renewal', async () => {
    const { client, channel, server } = await connectEncrypted();
    let readExchange: Exchange<'Read'>;
    server.script.handlers.Read = (exchange) => (readExchange = exchange);
    server.script.handlers.OpenSecureChannel = (exchange) => {
      channel.socket.cork();
      exchange.sendResponse();
      channel.tokenId = exchange.response.tokenId;
      readExchange.sendResponse();
      channel.socket.uncork();
    };

    const pendingRead = readValue(client);
    await waitUntil(() => readExchange);
    jest.advanceTimersByTime(RENEWAL_DELAY_MS);

    expect((await pendingRead).statusCode).toBe(StatusCodes.Good);
  });
});

it('reports a lost connection when the server refuses the renewal', async () => {
  const { server, onConnectionLost } = await connectEncrypted();
  const statusCode = StatusCodes.BadSecurityChecksFailed;
  server.script.handlers.OpenSecureChannel = (exchange) => exchange.sendFault(statusCode);

  jest.advanceTimersByTime(RENEWAL_DELAY_MS);
  await waitUntil(() => onConnectionLost.mock.calls.length > 0);

  expect(onConnectionLost.mock.calls).toMatchObject([[{ statusCode }]]);
});

describe('a sequence number that wraps', () => {
  /** `lastNumber` is that of the last of the four responses that connecting takes. */
  function connectWithLastNumber(lastNumber: number) {
    return connectEncrypted({
      handlers: {
        OpenSecureChannel(exchange) {
          exchange.channel.nextSequenceNumber = lastNumber - 3;
          exchange.sendResponse();
        },
      },
    });
  }

  it.each([
    [4_294_966_272, 1_023],
    [4_294_967_295, 0],
  ])('is accepted from %d to %d', async (lastNumber, nextNumber) => {
    const { client, channel } = await connectWithLastNumber(lastNumber);

    channel.nextSequenceNumber = nextNumber;

    expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
  });

  it.each([
    [4_294_966_271, 1],
    [4_294_967_295, 1_024],
  ])('closes the channel from %d to %d', async (lastNumber, nextNumber) => {
    const { client, channel } = await connectWithLastNumber(lastNumber);

    channel.nextSequenceNumber = nextNumber;

    await expect(readValue(client)).rejects.toMatchObject({ reason: 'connectionLost' });
  });
});
