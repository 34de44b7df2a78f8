import { BuiltInType } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { FakeOpcUaClient } from './FakeOpcUaClient';
import { FakeOpcUaServer } from './FakeOpcUaServer';
import { createConnectOptions, readValue } from '../../tests/support/testClient';
import { TEST_LOGIN } from '../simulator/logins';
import { LineNodeIds } from '../simulator/model/nodeIds';

// tests/integration/contract covers what the fake shares with the real client.

const SETPOINT_WRITE = {
  nodeId: LineNodeIds.speedSetpoint,
  value: { builtInType: BuiltInType.Int16, value: 900 },
};

let server: FakeOpcUaServer;
let client: FakeOpcUaClient;

function connectClient(overrides = {}) {
  return client.connect(createConnectOptions('opc.tcp://192.168.0.1:4840', overrides));
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeOpcUaServer();
  client = new FakeOpcUaClient(server);
});

afterEach(() => jest.useRealTimers());

describe('connect', () => {
  it.each([
    ['portRefused', 'tcp'],
    ['hostUnreachable', 'network'],
    ['timeout', 'tcp'],
  ])('fails with reachability %s at stage %s', async (reachability, stage) => {
    server.reachability = reachability;

    const failure = connectClient().catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await failure).toMatchObject({ details: { stage, reason: reachability } });
  });

  it('leaves no timer when a pending connect is aborted', async () => {
    server.reachability = 'timeout';
    const failure = connectClient().catch((error) => error);

    await client.disconnect();

    expect(await failure).toMatchObject({ details: { reason: 'aborted' } });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('refuses an anonymous user when the server requires a login', async () => {
    server.authTypes = ['username'];

    await expect(connectClient()).rejects.toMatchObject({
      details: { reason: 'authTypeNotOffered' },
    });
  });

  it('withholds a password that the server does not encrypt', async () => {
    server.encryptsPasswords = false;

    const connecting = connectClient({ userIdentity: { authType: 'username', ...TEST_LOGIN } });

    await expect(connecting).rejects.toMatchObject({ details: { reason: 'passwordUnencrypted' } });
  });

  it('presents another thumbprint after replaceCertificate', async () => {
    const oldThumbprint = server.certificate.thumbprintSha1;

    server.replaceCertificate();

    expect((await connectClient()).serverCertificate.thumbprintSha1).not.toBe(oldThumbprint);
  });
});

describe('with a session', () => {
  beforeEach(() => connectClient());

  it('changes a simulated value with the fake clock', async () => {
    jest.setSystemTime(Date.UTC(2026, 0, 1));

    jest.advanceTimersByTime(1_000);

    expect(await readValue(client, LineNodeIds.bottlesFilled)).toMatchObject({ value: 5 });
  });

  it('executes a held request when it is released', async () => {
    const releaseRequest = server.holdNextRequest('write');
    const writing = client.write(SETPOINT_WRITE);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(server.getValue(LineNodeIds.speedSetpoint)).toBe(1200);

    releaseRequest();

    expect(await writing).toBe(StatusCodes.Good);
    expect(server.getValue(LineNodeIds.speedSetpoint)).toBe(900);
  });

  it('times out a held request after 15 s', async () => {
    server.holdNextRequest('write');

    const failure = client.write(SETPOINT_WRITE).catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await failure).toMatchObject({ name: 'ResponseMissingError', reason: 'timeout' });
  });

  it('fails a held request when the link is lost', async () => {
    server.holdNextRequest('write');
    const writing = client.write(SETPOINT_WRITE);

    server.dropConnections();

    await expect(writing).rejects.toMatchObject({ reason: 'connectionLost' });
  });

  it('refuses only the next request', async () => {
    server.refuseNextRequest('write', StatusCodes.BadOutOfRange);

    expect(await client.write(SETPOINT_WRITE)).toBe(StatusCodes.BadOutOfRange);
    expect(await client.write(SETPOINT_WRITE)).toBe(StatusCodes.Good);
  });

  it('records a request that fails', async () => {
    const error = new Error('injected failure');
    server.failNextRequest('write', error);

    await expect(client.write(SETPOINT_WRITE)).rejects.toBe(error);

    expect(server.requests.write).toEqual([SETPOINT_WRITE]);
  });

  it('ends a subscription with its link', async () => {
    const listener = { onRefreshStart: jest.fn(), onRefreshEnd: jest.fn() };
    await client.subscribeToEvents(NodeIds.Server, listener);

    server.dropConnections();

    expect(server.getSubscriptionCount()).toBe(0);
  });

  it('removes a node together with its components', async () => {
    server.addressSpace.removeNode(LineNodeIds.capper);

    const [{ references }] = await client.browse([{ nodeId: LineNodeIds.line }]);
    expect(references.map(({ displayName }) => displayName)).toEqual(['Filler']);
    expect(await readValue(client, LineNodeIds.hopperLevel)).toMatchObject({
      statusCode: StatusCodes.BadNodeIdUnknown,
    });
  });
});
