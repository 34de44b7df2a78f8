import { StatusCodes } from '@/opcua/generated/StatusCodes';
import type { OpcUaClient } from '@/opcua/OpcUaClient';

import { TEST_LOGIN } from '../../../dev/simulator/logins';
import {
  connectClient,
  enableFakeTimeouts,
  getFailureDetails,
  prepareClient,
  startProxy,
} from '../../support/clientFixtures';
import type { FaultProxy } from '../../support/FaultProxy';
import { type Simulator, startSimulator } from '../../support/startSimulator';
import { readValue, SIGNED } from '../../support/testClient';
import { waitUntil } from '../../support/waitUntil';

const CONNECT_STEPS = [
  { connectionIndex: 0, name: 'ACK', stage: 'endpoint' },
  { connectionIndex: 0, name: 'OPN', stage: 'endpoint' },
  { connectionIndex: 0, name: 'GetEndpoints', stage: 'endpoint' },
  { connectionIndex: 1, name: 'ACK', stage: 'endpoint' },
  { connectionIndex: 1, name: 'OPN', stage: 'certificate' },
  { connectionIndex: 1, name: 'CreateSession', stage: 'login' },
  { connectionIndex: 1, name: 'ActivateSession', stage: 'login' },
  { connectionIndex: 1, name: 'Read', stage: 'login' },
];

let simulator: Simulator;
let proxy: FaultProxy;

beforeAll(async () => {
  simulator = await startSimulator();
});

beforeEach(async () => {
  enableFakeTimeouts();
  await simulator.deleteSessions();
  proxy = await startProxy(simulator);
});

afterAll(() => simulator.stop());

async function expectNoSocketOrTimer() {
  await waitUntil(() => proxy.clientSocketCount === 0);
  expect(jest.getTimerCount()).toBe(0);
}

async function expectNoResources() {
  await expectNoSocketOrTimer();
  expect(await simulator.getSessionCount()).toBe(0);
}

/** Advances the timers while a disconnect waits for a server that does not answer. */
async function disconnectUnanswered(client: OpcUaClient) {
  const disconnecting = client.disconnect();
  await jest.advanceTimersByTimeAsync(4_000);
  await disconnecting;
}

describe.each(CONNECT_STEPS)('a stall at $name on connection $connectionIndex', (step) => {
  async function connectUntilStalled() {
    const { client, connect, onConnectionLost } = prepareClient(proxy, SIGNED);
    const stall = proxy.stallResponses(
      ({ connectionIndex, name }) => connectionIndex === step.connectionIndex && name === step.name,
    );
    const failure = getFailureDetails(connect());
    return { client, failure, onConnectionLost, resumeResponses: await stall };
  }

  it(`times out after 10 s at stage ${step.stage}`, async () => {
    const { failure, onConnectionLost } = await connectUntilStalled();

    jest.advanceTimersByTime(10_000);

    expect(await failure).toMatchObject({ stage: step.stage, reason: 'timeout' });
    expect(onConnectionLost).not.toHaveBeenCalled();
  });

  it('leaves no socket or timer after a disconnect', async () => {
    const { client, failure } = await connectUntilStalled();

    await disconnectUnanswered(client);

    expect(await failure).toMatchObject({ reason: 'aborted' });
    await expectNoSocketOrTimer();
  });

  it('leaves no session when it ends during the disconnect', async () => {
    const { client, failure, resumeResponses } = await connectUntilStalled();

    const disconnecting = client.disconnect();
    resumeResponses();
    await disconnecting;

    expect(await failure).toMatchObject({ reason: 'aborted' });
    await expectNoResources();
  });
});

describe('disconnect leaves no socket, timer or session', () => {
  it('before the socket is open', async () => {
    const { client, connect } = prepareClient(proxy, SIGNED);
    const failure = getFailureDetails(connect());

    await client.disconnect();

    expect(await failure).toMatchObject({ reason: 'aborted' });
    await expectNoResources();
  });

  it('while connected', async () => {
    const { client, onConnectionLost } = await connectClient(proxy, SIGNED);

    await client.disconnect();

    await expectNoResources();
    expect(onConnectionLost).not.toHaveBeenCalled();
  });

  it('while suspended', async () => {
    const { client, onConnectionLost } = await connectClient(proxy, SIGNED);
    client.suspend();

    await client.disconnect();

    await expectNoResources();
    expect(onConnectionLost).not.toHaveBeenCalled();
  });

  it('after a reset', async () => {
    const { client, onConnectionLost } = await connectClient(proxy, SIGNED);
    proxy.resetConnections();
    await waitUntil(() => onConnectionLost.mock.calls.length > 0);

    await client.disconnect();

    await expectNoResources();
  });

  it('on a half-open connection', async () => {
    const { client } = await connectClient(proxy, SIGNED);
    proxy.makeConnectionsHalfOpen();

    const disconnecting = client.disconnect();
    await jest.advanceTimersByTimeAsync(2_000);
    await disconnecting;

    await expectNoResources();
  });

  it('while the session is being reactivated', async () => {
    const { client, connect } = await connectClient(proxy, SIGNED);
    const stall = proxy.stallResponses(({ name }) => name === 'ActivateSession');
    const failure = getFailureDetails(connect());
    const resumeResponses = await stall;

    const disconnecting = client.disconnect();
    resumeResponses();
    await Promise.all([disconnecting, failure]);

    await expectNoResources();
  });
});

it('disconnects from an unreachable server within 4 s', async () => {
  const { client } = await connectClient(proxy, SIGNED);
  proxy.dropTraffic();

  await disconnectUnanswered(client);

  await expectNoSocketOrTimer();
});

it('closes the session that a rejected login created', async () => {
  const userIdentity = { authType: 'username', ...TEST_LOGIN, password: 'wrong' } as const;

  await getFailureDetails(prepareClient(proxy, { ...SIGNED, userIdentity }).connect());

  await expectNoResources();
});

it('keeps only the session while suspended', async () => {
  const { client } = await connectClient(proxy, SIGNED);

  client.suspend();

  await expectNoSocketOrTimer();
  expect(await simulator.getSessionCount()).toBe(1);
});

it('aborts a pending connect when connect is called again', async () => {
  const { client, connect } = prepareClient(proxy, SIGNED);

  const [failure] = await Promise.all([getFailureDetails(connect()), connect()]);

  expect(failure).toMatchObject({ reason: 'aborted' });
  expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
});

it('does not reactivate the session of another user', async () => {
  const { connect } = await connectClient(proxy, SIGNED);

  await connect({ userIdentity: { authType: 'username', ...TEST_LOGIN } });

  expect(proxy.getRequests('CreateSession')).toHaveLength(2);
  expect(proxy.getRequests('ActivateSession')).toHaveLength(2);
});
