import { BuiltInType } from '@/opcua/builtInTypes';
import type { UserIdentity } from '@/opcua/connectionTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { nodeCrypto } from '../../../dev/node/nodeCrypto';
import { TEST_LOGIN } from '../../../dev/simulator/logins';
import {
  LARGE_BYTE_STRING_LENGTH,
  NamespaceUris,
  TestNodeIds,
} from '../../../dev/simulator/model/nodeIds';
import { SERVER_DESCRIPTION } from '../../../dev/simulator/serverIdentity';
import { createTestCredentials } from '../../../dev/simulator/testCredentials';
import {
  connectClient,
  enableFakeTimeouts,
  getConnectFailure,
  startProxy,
} from '../../support/clientFixtures';
import { type Simulator, startSimulator } from '../../support/startSimulator';
import { createTestClient, ENCRYPTED, readValue, SECURITY_PAIRS } from '../../support/testClient';

const TOKEN_LIFETIME_MS = 60_000;
const LARGE_KEY_CREDENTIALS = createTestCredentials({ commonName: 'Test client', keySize: 4096 });
const PASSWORD_IDENTITY = { authType: 'username', ...TEST_LOGIN } as const;
const USER_IDENTITIES: UserIdentity[] = [
  { authType: 'anonymous' },
  PASSWORD_IDENTITY,
  { authType: 'certificate', ...createTestCredentials({ commonName: 'Test user' }) },
];

let simulator: Simulator;

beforeAll(async () => {
  simulator = await startSimulator({
    tokenLifetimeMs: TOKEN_LIFETIME_MS,
    testNodes: ['largeByteString'],
  });
});

afterAll(() => simulator.stop());

describe.each(SECURITY_PAIRS)('$securityPolicy with mode $messageMode', (security) => {
  it.each(USER_IDENTITIES)('reads with authType $authType', async (userIdentity) => {
    const { client } = await connectClient(simulator, { ...security, userIdentity });

    expect(await readValue(client)).toMatchObject({ statusCode: StatusCodes.Good, value: 0 });
  });

  it('reads with a 4096-bit client key', async () => {
    const options = { ...security, applicationCredentials: LARGE_KEY_CREDENTIALS };
    const { client } = await connectClient(simulator, options);

    expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
  });

  it('splits and reassembles a 1 MB value', async () => {
    const { client } = await connectClient(simulator, security);
    const bytes = nodeCrypto.getRandomBytes(LARGE_BYTE_STRING_LENGTH);

    await client.write({
      nodeId: TestNodeIds.largeByteString,
      value: { builtInType: BuiltInType.ByteString, value: bytes },
    });
    const { value } = await readValue(client, TestNodeIds.largeByteString);

    expect(Buffer.compare(value as Uint8Array, bytes)).toBe(0);
  });

  it('renews the token while requests are pending', async () => {
    enableFakeTimeouts();
    const proxy = await startProxy(simulator);
    const { client, onConnectionLost } = await connectClient(proxy, security);
    const initialRequestCount = proxy.getRequests('OPN').length;

    for (let elapsedMs = 0; elapsedMs < 2 * TOKEN_LIFETIME_MS; elapsedMs += 3_000) {
      const pendingRead = readValue(client);
      jest.advanceTimersByTime(3_000);
      await Promise.all([pendingRead, readValue(client)]);
      await proxy.waitForResponses('OPN');
    }

    expect(proxy.getRequests('OPN')).toHaveLength(initialRequestCount + 2);
    expect(onConnectionLost).not.toHaveBeenCalled();
  });

  it('never puts the password on the wire', async () => {
    const proxy = await startProxy(simulator);

    await connectClient(proxy, { ...security, userIdentity: PASSWORD_IDENTITY });

    expect(proxy.hasRelayedText(TEST_LOGIN.password)).toBe(false);
  });
});

it('lists the endpoints with their token types and certificate', async () => {
  const address = { endpointUrl: simulator.endpointUrl, networkInterface: null };

  const endpoints = await createTestClient().getEndpoints(address);

  expect(endpoints).toHaveLength(SECURITY_PAIRS.length);
  for (const security of SECURITY_PAIRS) {
    expect(endpoints).toContainEqual(
      expect.objectContaining({
        ...security,
        authTypes: ['anonymous', 'username', 'certificate'],
        serverCertificate: expect.objectContaining({ thumbprintSha1: simulator.thumbprintSha1 }),
      }),
    );
  }
});

it('describes the server after connecting', async () => {
  const { sessionInfo } = await connectClient(simulator, ENCRYPTED);

  expect(sessionInfo).toMatchObject({
    namespaceUris: expect.arrayContaining([NamespaceUris.standard, NamespaceUris.line]),
    serverCertificate: { applicationUri: NamespaceUris.application },
    localAddress: '127.0.0.1',
    productName: SERVER_DESCRIPTION.productName,
    softwareVersion: SERVER_DESCRIPTION.softwareVersion,
  });
});

it('reports a wrong password as a rejected user', async () => {
  const userIdentity = { ...PASSWORD_IDENTITY, password: 'wrong' };

  expect(await getConnectFailure(simulator, { ...ENCRYPTED, userIdentity })).toMatchObject({
    stage: 'login',
    reason: 'userRejected',
    statusCode: StatusCodes.BadUserAccessDenied,
  });
});

describe('an imported application certificate', () => {
  const credentials = createTestCredentials({
    commonName: 'Test client',
    applicationUri: 'urn:plant:tablet-7',
  });

  it('is accepted with its own applicationUri', async () => {
    const options = { ...ENCRYPTED, applicationCredentials: credentials };

    await expect(connectClient(simulator, options)).resolves.toBeDefined();
  });

  it('is reported as rejected with another applicationUri', async () => {
    const applicationCredentials = { ...credentials, applicationUri: 'urn:other' };

    const failure = await getConnectFailure(simulator, { ...ENCRYPTED, applicationCredentials });

    expect(failure).toMatchObject({
      stage: 'certificate',
      reason: 'clientCertificateRejected',
      statusCode: StatusCodes.BadCertificateUriInvalid,
    });
  });
});
