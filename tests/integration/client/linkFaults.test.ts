import { BuiltInType } from '@/opcua/builtInTypes';
import { NotConnectedError } from '@/opcua/errors';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import type { OpcUaClient } from '@/opcua/OpcUaClient';

import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import {
  connectClient,
  enableFakeTimeouts,
  getFailureDetails,
  prepareClient,
  startProxy,
} from '../../support/clientFixtures';
import { type Simulator, startSimulator } from '../../support/startSimulator';
import { ENCRYPTED, readValue, SIGNED } from '../../support/testClient';
import { waitUntil } from '../../support/waitUntil';

const COMMANDS: Record<string, (client: OpcUaClient) => Promise<unknown>> = {
  Write: (client) =>
    client.write({
      nodeId: LineNodeIds.inletValveOpen,
      value: { builtInType: BuiltInType.Boolean, value: true },
    }),
  Call: (client) =>
    client.call({
      objectId: LineNodeIds.filler,
      methodId: LineNodeIds.resetCounters,
      inputArguments: [],
    }),
};

let simulator: Simulator;

beforeAll(async () => {
  simulator = await startSimulator();
});

beforeEach(enableFakeTimeouts);

afterAll(() => simulator.stop());

async function connectThroughProxy(security: typeof SIGNED | typeof ENCRYPTED = SIGNED) {
  const proxy = await startProxy(simulator);
  return { proxy, ...(await connectClient(proxy, security)) };
}

describe.each([SIGNED, ENCRYPTED])('in mode $messageMode', (security) => {
  it('closes the channel when a byte of a response is changed', async () => {
    const { client, proxy, onConnectionLost } = await connectThroughProxy(security);
    proxy.interceptFrame = ({ sender, bytes }, forward) =>
      forward(sender === 'server' ? bytes.with(60, bytes[60] ^ 1) : bytes);

    await expect(readValue(client)).rejects.toMatchObject({ reason: 'connectionLost' });

    expect(onConnectionLost.mock.calls[0][0].message).toBe('chunk signature is invalid');
    await waitUntil(() => proxy.clientSocketCount === 0);
  });

  it('closes the channel when a response is replayed', async () => {
    const { client, proxy, onConnectionLost } = await connectThroughProxy(security);
    const previousResponse = proxy.frames.at(-1)!;
    proxy.interceptFrame = ({ sender, bytes }, forward) =>
      forward(sender === 'server' ? previousResponse.bytes : bytes);

    await expect(readValue(client)).rejects.toMatchObject({ reason: 'connectionLost' });

    expect(onConnectionLost.mock.calls[0][0].message).toMatch(/^sequenceNumber/);
    await waitUntil(() => proxy.clientSocketCount === 0);
  });
});

it('reports a reset once and refuses further requests', async () => {
  const { client, proxy, onConnectionLost } = await connectThroughProxy();

  proxy.resetConnections();
  await waitUntil(() => onConnectionLost.mock.calls.length > 0);

  await expect(readValue(client)).rejects.toThrow(NotConnectedError);
  expect(onConnectionLost).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

describe.each(['dropTraffic', 'makeConnectionsHalfOpen'] as const)('after %s', (faultName) => {
  it('reports the lost link within 10 s although nothing is polled', async () => {
    const { proxy, onConnectionLost } = await connectThroughProxy();

    proxy[faultName]();
    jest.advanceTimersByTime(10_000);

    expect(onConnectionLost.mock.calls).toMatchObject([[{ reason: 'timeout' }]]);
  });

  it('fails a pending poll within 10 s', async () => {
    const { client, proxy } = await connectThroughProxy();
    proxy[faultName]();

    const outcome = readValue(client).catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toMatchObject({ reason: 'connectionLost' });
  });

  it('resumes the same session', async () => {
    const { client, connect, proxy } = await connectThroughProxy();
    proxy[faultName]();
    jest.advanceTimersByTime(10_000);
    proxy.clearFaults();

    await connect();

    expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
    expect(proxy.getRequests('CreateSession')).toHaveLength(1);
  });
});

it('connects and reads when every byte arrives separately', async () => {
  const proxy = await startProxy(simulator);
  proxy.isForwardingSingleBytes = true;

  const { client } = await connectClient(proxy, ENCRYPTED);

  expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
});

it('connects to one server while another is unreachable', async () => {
  const proxy = await startProxy(simulator);
  proxy.dropTraffic();
  const stalledFailure = getFailureDetails(prepareClient(proxy).connect());

  await expect(connectClient(simulator)).resolves.toBeDefined();

  jest.advanceTimersByTime(10_000);
  expect(await stalledFailure).toMatchObject({ reason: 'timeout' });
});

describe.each(Object.entries(COMMANDS))('a %s', (serviceName, sendCommand) => {
  /** Resolves once the server has executed the command and the proxy holds back its response. */
  async function sendUnansweredCommand() {
    const fixture = await connectThroughProxy();
    const stall = fixture.proxy.stallResponses(({ name }) => name === serviceName);
    const outcome = sendCommand(fixture.client).catch((error) => error);
    return { ...fixture, outcome, resumeResponses: await stall };
  }

  it('is not sent again after a reset', async () => {
    const { connect, outcome, proxy } = await sendUnansweredCommand();

    proxy.resetConnections();
    expect(await outcome).toMatchObject({ name: 'ResponseMissingError', reason: 'connectionLost' });
    proxy.clearFaults();
    await connect();

    expect(proxy.getRequests(serviceName)).toHaveLength(1);
  });

  it('times out after 15 s and is not sent again', async () => {
    const { client, outcome, proxy, resumeResponses } = await sendUnansweredCommand();

    jest.advanceTimersByTime(15_000);
    expect(await outcome).toMatchObject({ name: 'ResponseMissingError', reason: 'timeout' });
    resumeResponses();
    await readValue(client);

    expect(proxy.getRequests(serviceName)).toHaveLength(1);
  });

  it('keeps the link while it blocks the server for 14 s', async () => {
    const { onConnectionLost, outcome, resumeResponses } = await sendUnansweredCommand();

    jest.advanceTimersByTime(14_000);
    resumeResponses();

    expect(await outcome).not.toBeInstanceOf(Error);
    expect(onConnectionLost).not.toHaveBeenCalled();
  });

  it('is not queued while the link is down', async () => {
    const { client, connect, proxy } = await connectThroughProxy();
    client.suspend();

    await expect(sendCommand(client)).rejects.toThrow(NotConnectedError);
    await connect();

    expect(proxy.getRequests(serviceName)).toEqual([]);
  });
});

it('reports a session that the server has discarded as a lost connection', async () => {
  const { onConnectionLost } = await connectThroughProxy();
  await simulator.deleteSessions();

  jest.advanceTimersByTime(3_000);
  await waitUntil(() => onConnectionLost.mock.calls.length > 0);

  const statusCode = StatusCodes.BadSessionIdInvalid;
  expect(onConnectionLost.mock.calls).toMatchObject([[{ statusCode }]]);
});

it('creates a new session after a server restart', async () => {
  const { client, connect, onConnectionLost } = await connectClient(simulator, ENCRYPTED);

  await simulator.restart();
  expect(onConnectionLost).toHaveBeenCalledTimes(1);
  await connect();

  expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
  expect(await simulator.getSessionCount()).toBe(1);
});
