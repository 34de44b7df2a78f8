import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { AttributeId } from '@/opcua/serviceTypes';

import { createTestCredentials } from '../../../dev/simulator/testCredentials';
import {
  connectClient,
  enableFakeTimeouts,
  getConnectFailure,
  startProxy,
} from '../../support/clientFixtures';
import { type Simulator, startSimulator } from '../../support/startSimulator';
import { ENCRYPTED, readValue, SIGNED } from '../../support/testClient';
import { waitUntil } from '../../support/waitUntil';

let simulator: Simulator;

beforeAll(async () => {
  simulator = await startSimulator({
    advertisedHostName: 'plc.invalid',
    securityPolicies: ['None', 'Basic256', 'Basic256Sha256'],
    messageModes: ['None', 'Sign'],
    rejectsClientCertificates: true,
    rejectsUserCertificates: true,
    maxSessions: 1,
    operationLimits: { maxNodesPerRead: 2 },
  });
});

beforeEach(() => simulator.deleteSessions());

afterAll(() => simulator.stop());

it('keeps the entered host when the server advertises an unresolvable one', async () => {
  const { client } = await connectClient(simulator);

  expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
});

it('splits reads by the operation limit that it read while connecting', async () => {
  enableFakeTimeouts();
  const proxy = await startProxy(simulator);
  const { client } = await connectClient(proxy);
  const initialReadCount = proxy.getRequests('Read').length;

  await client.read(Array(6).fill({ nodeId: NodeIds.Server, attributeId: AttributeId.BrowseName }));

  expect(proxy.getRequests('Read')).toHaveLength(initialReadCount + 3);
});

it.each([ENCRYPTED, { ...SIGNED, securityPolicy: 'Aes256Sha256RsaPss' } as const])(
  'does not fall back when $securityPolicy with $messageMode is not offered',
  async (security) => {
    const failure = await getConnectFailure(simulator, security);

    expect(failure).toMatchObject({ stage: 'endpoint', reason: 'endpointNotOffered' });
    expect(await simulator.getSessionCount()).toBe(0);
  },
);

it('lists a deprecated policy among the offered endpoints as unsupported', async () => {
  const { offeredEndpoints } = await getConnectFailure(simulator, ENCRYPTED);

  expect(offeredEndpoints).toContainEqual(
    expect.objectContaining({
      securityPolicy: null,
      securityPolicyUri: 'http://opcfoundation.org/UA/SecurityPolicy#Basic256',
    }),
  );
});

it('reports that the server does not trust the client certificate', async () => {
  expect(await getConnectFailure(simulator, SIGNED)).toMatchObject({
    stage: 'certificate',
    reason: 'clientCertificateRejected',
    statusCode: StatusCodes.BadSecurityChecksFailed,
  });
});

it('reports an untrusted user certificate as a rejected user', async () => {
  const credentials = createTestCredentials({ commonName: 'Test user' });

  const failure = await getConnectFailure(simulator, {
    userIdentity: { authType: 'certificate', ...credentials },
  });

  expect(failure).toMatchObject({ stage: 'login', reason: 'userRejected' });
});

it('reports that the server has no session left', async () => {
  await connectClient(simulator);

  expect(await getConnectFailure(simulator)).toMatchObject({
    stage: 'login',
    reason: 'tooManySessions',
  });
});

it('needs only one session for any number of lost links', async () => {
  const proxy = await startProxy(simulator);
  const { connect, onConnectionLost } = await connectClient(proxy);

  for (let lossCount = 1; lossCount <= 5; lossCount++) {
    proxy.resetConnections();
    await waitUntil(() => onConnectionLost.mock.calls.length === lossCount);
    await connect();
  }

  expect(proxy.getRequests('CreateSession')).toHaveLength(1);
});
