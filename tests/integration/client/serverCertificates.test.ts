import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { TEST_LOGIN } from '../../../dev/simulator/logins';
import { createTestCredentials } from '../../../dev/simulator/testCredentials';
import { connectClient, getFailureDetails } from '../../support/clientFixtures';
import { type Simulator, startSimulator } from '../../support/startSimulator';
import { ENCRYPTED, readValue, SECURITY_PAIRS } from '../../support/testClient';

const ENCRYPTED_PAIRS = SECURITY_PAIRS.filter((pair) => pair.messageMode === 'SignAndEncrypt');
const userIdentity = { authType: 'username', ...TEST_LOGIN } as const;

let simulator: Simulator;

beforeAll(async () => {
  simulator = await startSimulator({ certificate: { keySize: 4096 }, hasCertificateChain: true });
});

afterAll(() => simulator.stop());

describe.each([2048, 4096] as const)('a 4096-bit server and a %i-bit client', (keySize) => {
  const applicationCredentials = createTestCredentials({ commonName: 'Test client', keySize });

  it.each(ENCRYPTED_PAIRS)('communicate with $securityPolicy', async (security) => {
    const options = { ...security, applicationCredentials, userIdentity };

    const { client } = await connectClient(simulator, options);

    expect((await readValue(client)).statusCode).toBe(StatusCodes.Good);
  });
});

it('identifies a server that sends a chain by the thumbprint of its leaf', async () => {
  const { sessionInfo } = await connectClient(simulator, ENCRYPTED);

  expect(sessionInfo.serverCertificate?.thumbprintSha1).toBe(simulator.thumbprintSha1);
});

it('sends no session request after the certificate has changed', async () => {
  const trustedThumbprint = simulator.thumbprintSha1;
  const { connect } = await connectClient(simulator, {
    ...ENCRYPTED,
    userIdentity,
    isServerTrusted: (certificate) => certificate?.thumbprintSha1 === trustedThumbprint,
  });

  await simulator.replaceCertificate();

  expect(await getFailureDetails(connect())).toMatchObject({
    stage: 'certificate',
    reason: 'serverCertificateUntrusted',
    serverCertificate: { thumbprintSha1: simulator.thumbprintSha1 },
  });
  expect(await simulator.getRequestCount('CreateSession')).toBe(0);
  expect(await simulator.getRequestCount('ActivateSession')).toBe(0);
});
