import { concatBytes } from '@/lib/bytes';
import type { EndpointDescription } from '@/opcua/generated/types';
import { getSecurityPolicyUri } from '@/opcua/security/securityPolicies';

import { nodeCrypto } from '../../../dev/node/nodeCrypto';
import { createTestCredentials } from '../../../dev/simulator/testCredentials';
import {
  connectClient,
  getConnectFailure,
  startScriptedServer,
} from '../../support/clientFixtures';
import type { ResponseOf } from '../../support/scriptedServer/serverMessages';
import type { Exchange } from '../../support/scriptedServer/ServerScript';
import { SIGNED } from '../../support/testClient';
import { waitUntil } from '../../support/waitUntil';

type SessionChange = (exchange: Exchange<'CreateSession'>) => Partial<ResponseOf<'CreateSession'>>;

const AUTHORITY = createTestCredentials({ commonName: 'Plant CA', isAuthority: true });
const OTHER_SERVER = createTestCredentials({ commonName: 'Other server' });

function signWithOtherKey(data: Uint8Array) {
  return nodeCrypto
    .importPrivateKey(OTHER_SERVER.privateKeyPem)
    .createSignature('pkcs1Sha256', data);
}

function createChain(commonName: string) {
  const leaf = createTestCredentials({ commonName, issuer: AUTHORITY });
  return { ...leaf, certificateDer: concatBytes([leaf.certificateDer, AUTHORITY.certificateDer]) };
}

function startWithSessionChange(getChange: SessionChange, security: object = SIGNED) {
  return startScriptedServer({
    ...security,
    handlers: { CreateSession: (exchange) => exchange.sendResponse(getChange(exchange)) },
  });
}

function changeEndpoints(
  getEndpoints: (endpoint: EndpointDescription) => EndpointDescription[],
): SessionChange {
  return ({ response }) => ({ serverEndpoints: getEndpoints(response.serverEndpoints[0]) });
}

describe('an OpenSecureChannel response', () => {
  it.each<[string, string, (exchange: Exchange<'OpenSecureChannel'>) => void]>([
    [
      'the trusted certificate but the signature of another key',
      'serverIdentityMismatch',
      (exchange) => {
        exchange.channel.security.asymmetricCipher!.outgoing.createSignature = signWithOtherKey;
        exchange.sendResponse();
      },
    ],
    [
      'another certificate',
      'serverIdentityMismatch',
      (exchange) => {
        exchange.channel.security.asymmetricHeader.senderCertificate = OTHER_SERVER.certificateDer;
        exchange.sendResponse();
      },
    ],
    [
      'policy None',
      'protocolViolation',
      (exchange) => {
        exchange.channel.security.asymmetricHeader.securityPolicyUri = getSecurityPolicyUri('None');
        exchange.channel.security.asymmetricCipher = null;
        exchange.sendResponse();
      },
    ],
    [
      'a short nonce',
      'protocolViolation',
      (exchange) => exchange.sendResponse({ serverNonce: new Uint8Array(16) }),
    ],
    [
      "the client's own nonce",
      'protocolViolation',
      (exchange) => exchange.sendResponse({ serverNonce: exchange.request.clientNonce }),
    ],
  ])('with %s fails with %s', async (_, reason, sendResponse) => {
    const server = await startScriptedServer(SIGNED);
    server.script.handlers.OpenSecureChannel = (exchange) =>
      exchange.channel === server.channels[0] ? exchange.sendResponse() : sendResponse(exchange);

    expect(await getConnectFailure(server, SIGNED)).toMatchObject({ stage: 'certificate', reason });
    expect(server.getExchanges('CreateSession')).toEqual([]);
  });
});

describe('a CreateSession response', () => {
  it.each<[string, SessionChange]>([
    ['another certificate', () => ({ serverCertificate: OTHER_SERVER.certificateDer })],
    ['no certificate', () => ({ serverCertificate: null })],
    ['no signature', () => ({ serverSignature: { algorithm: null, signature: null } })],
    [
      'the signature of another key',
      ({ request: { clientCertificate, clientNonce } }) => {
        const signature = signWithOtherKey(concatBytes([clientCertificate!, clientNonce!]));
        return { serverSignature: { algorithm: null, signature } };
      },
    ],
    ['another securityLevel', changeEndpoints((endpoint) => [{ ...endpoint, securityLevel: 9 }])],
    [
      'other token policies',
      changeEndpoints((endpoint) => [{ ...endpoint, userIdentityTokens: [] }]),
    ],
    [
      'another applicationUri',
      changeEndpoints((endpoint) => [
        { ...endpoint, server: { ...endpoint.server, applicationUri: 'urn:other' } },
      ]),
    ],
    [
      'an endpoint that discovery omitted',
      changeEndpoints((endpoint) => [
        endpoint,
        { ...endpoint, securityPolicyUri: getSecurityPolicyUri('Aes256Sha256RsaPss') },
      ]),
    ],
  ])('with %s is followed by CloseSession, not ActivateSession', async (_, getChange) => {
    const server = await startWithSessionChange(getChange);

    const failure = await getConnectFailure(server, SIGNED);
    await waitUntil(() => server.getExchanges('CloseSession').length === 1);

    expect(failure).toMatchObject({ stage: 'certificate', reason: 'serverIdentityMismatch' });
    expect(server.getExchanges('ActivateSession')).toEqual([]);
  });

  it('with a short nonce is not signed', async () => {
    const server = await startWithSessionChange(() => ({ serverNonce: new Uint8Array(31) }));

    expect(await getConnectFailure(server, SIGNED)).toMatchObject({ reason: 'protocolViolation' });
    expect(server.getExchanges('ActivateSession')).toEqual([]);
  });

  it.each<[string, SessionChange]>([
    [
      'null in the endpoint fields that need no verification',
      changeEndpoints((endpoint) => {
        const applicationName = { locale: null, text: null };
        const server = { ...endpoint.server, applicationUri: null, applicationName };
        return [{ ...endpoint, server, serverCertificate: null }];
      }),
    ],
    [
      'another host name in the endpointUrl',
      changeEndpoints((endpoint) => [{ ...endpoint, endpointUrl: 'opc.tcp://plc.invalid:4840/' }]),
    ],
    ['no endpoints', changeEndpoints(() => [])],
  ])('with %s is accepted', async (_, getChange) => {
    const server = await startWithSessionChange(getChange);

    await expect(connectClient(server, SIGNED)).resolves.toBeDefined();
  });

  it('may repeat an unusable endpoint that has policy None with mode Sign', async () => {
    const addUnusableEndpoint = (endpoint: EndpointDescription) => [
      endpoint,
      { ...endpoint, securityPolicyUri: getSecurityPolicyUri('None') },
    ];
    const server = await startWithSessionChange(changeEndpoints(addUnusableEndpoint));
    server.script.handlers.GetEndpoints = ({ response, sendResponse }) =>
      sendResponse({ endpoints: addUnusableEndpoint(response.endpoints[0]) });

    await expect(connectClient(server, SIGNED)).resolves.toBeDefined();
  });

  it('may omit the certificate when neither the channel nor the user token uses it', async () => {
    const server = await startWithSessionChange(() => ({ serverCertificate: null }), {});

    await expect(connectClient(server)).resolves.toBeDefined();
  });
});

describe('certificate chains', () => {
  it("asks for trust in the server's leaf certificate only", async () => {
    const credentials = createChain('Scripted server');
    const server = await startScriptedServer({ ...SIGNED, credentials });
    const isServerTrusted = jest.fn(() => true);

    await connectClient(server, { ...SIGNED, isServerTrusted });

    const { thumbprintSha1 } = credentials;
    expect(isServerTrusted.mock.calls).toMatchObject([[{ thumbprintSha1 }]]);
  });

  it.each<[string, SessionChange]>([
    ['leaf', () => ({})],
    [
      'whole chain',
      ({ channel, request: { clientCertificate, clientNonce } }) => {
        const data = concatBytes([clientCertificate!, clientNonce!]);
        const signature = channel.security.asymmetricCipher!.outgoing.createSignature(data);
        return { serverSignature: { algorithm: null, signature } };
      },
    ],
  ])("accepts a server signature over the client's %s", async (_, getChange) => {
    const server = await startWithSessionChange(getChange);
    const options = { ...SIGNED, applicationCredentials: createChain('Test client') };

    await expect(connectClient(server, options)).resolves.toBeDefined();
  });
});

it('leaves the decision about an expired certificate to isServerTrusted', async () => {
  const credentials = createTestCredentials({
    commonName: 'Scripted server',
    validToMs: Date.UTC(2024, 1, 1),
  });
  const server = await startScriptedServer({ ...SIGNED, credentials });

  await expect(connectClient(server, SIGNED)).resolves.toBeDefined();
});
