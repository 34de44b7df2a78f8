import forge from 'node-forge';

import { UserTokenType } from '@/opcua/generated/enumerations';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { getSecurityPolicyUri } from '@/opcua/security/securityPolicies';

import {
  connectClient,
  getConnectFailure,
  startProxy,
  startScriptedServer,
} from '../../support/clientFixtures';
import type { ScriptedServer } from '../../support/scriptedServer/ScriptedServer';
import { ENCRYPTED, SIGNED } from '../../support/testClient';

const PASSWORD = 'pässword-密码';
const userIdentity = { authType: 'username', username: 'operator', password: PASSWORD } as const;

/** Each policyId is the name of its policy. `null` leaves the securityPolicyUri empty. */
function offerPasswordPolicies(...policyNames: (string | null)[]) {
  const userTokenPolicies = policyNames.map((policyName) => ({
    policyId: policyName,
    tokenType: UserTokenType.UserName,
    securityPolicyUri: policyName && getSecurityPolicyUri(policyName),
  }));
  return { userTokenPolicies };
}

function getLastToken(server: ScriptedServer) {
  return server.getExchanges('ActivateSession').at(-1)!.request;
}

/** Decrypts with node-forge, which shares no code with the client's encryption. */
function decryptLastSecret(server: ScriptedServer, scheme: forge.pki.rsa.EncryptionScheme) {
  const privateKey = forge.pki.privateKeyFromPem(server.script.credentials.privateKeyPem);
  const ciphertext = Buffer.from(getLastToken(server).password!).toString('binary');
  const secret = Buffer.from(privateKey.decrypt(ciphertext, scheme), 'binary');
  expect(secret.readUInt32LE()).toBe(secret.length - 4);
  return {
    password: secret.subarray(4, -32).toString(),
    serverNonce: new Uint8Array(secret.subarray(-32)),
  };
}

it("copies the anonymous policyId from the server's endpoint", async () => {
  const userTokenPolicies = [
    { policyId: 'vendor-0', tokenType: UserTokenType.Anonymous, securityPolicyUri: null },
  ];
  const server = await startScriptedServer({ userTokenPolicies });

  await connectClient(server);

  expect(getLastToken(server).policyId).toBe('vendor-0');
});

it.each([
  ['Basic128Rsa15', 'RSAES-PKCS1-V1_5', 'http://www.w3.org/2001/04/xmlenc#rsa-1_5'],
  ['Basic256', 'RSA-OAEP', 'http://www.w3.org/2001/04/xmlenc#rsa-oaep'],
  ['Basic256Sha256', 'RSA-OAEP', 'http://www.w3.org/2001/04/xmlenc#rsa-oaep'],
] as const)(
  'encrypts the password by token policy %s on a None channel',
  async (name, scheme, uri) => {
    const server = await startScriptedServer(offerPasswordPolicies(name));

    await connectClient(server, { userIdentity });

    const { serverNonce } = server.getExchanges('CreateSession')[0].response;
    expect(getLastToken(server).encryptionAlgorithm).toBe(uri);
    expect(decryptLastSecret(server, scheme)).toEqual({ password: PASSWORD, serverNonce });
  },
);

it("encrypts the password by the endpoint's policy when the token policy is empty", async () => {
  const server = await startScriptedServer({ ...SIGNED, ...offerPasswordPolicies(null) });

  await connectClient(server, { ...SIGNED, userIdentity });

  expect(decryptLastSecret(server, 'RSA-OAEP').password).toBe(PASSWORD);
});

it('selects the strongest token policy', async () => {
  const policies = offerPasswordPolicies('None', 'Basic128Rsa15', 'Basic256Sha256', 'ECC_nistP256');
  const server = await startScriptedServer(policies);

  await connectClient(server, { userIdentity, allowUnencryptedPassword: true });

  expect(getLastToken(server).policyId).toBe('Basic256Sha256');
});

it('encrypts with the latest server nonce when it reactivates the session', async () => {
  const server = await startScriptedServer(offerPasswordPolicies('Basic256Sha256'));
  const { connect } = await connectClient(server, { userIdentity });

  await connect();

  const { serverNonce } = server.getExchanges('ActivateSession')[0].response;
  expect(decryptLastSecret(server, 'RSA-OAEP').serverNonce).toEqual(serverNonce);
});

it('does not blame the password when ActivateSession rejects the client certificate', async () => {
  const server = await startScriptedServer({ ...SIGNED, ...offerPasswordPolicies(null) });
  server.script.handlers.ActivateSession = (exchange) =>
    exchange.sendFault(StatusCodes.BadCertificateUntrusted);

  const failure = await getConnectFailure(server, { ...SIGNED, userIdentity });

  expect(failure).toMatchObject({ stage: 'certificate', reason: 'clientCertificateRejected' });
});

it.each([[[]], [['ECC_nistP256']]])('finds no usable token policy in %j', async (policyNames) => {
  const server = await startScriptedServer(offerPasswordPolicies(...policyNames));

  const failure = await getConnectFailure(server, { userIdentity, allowUnencryptedPassword: true });

  expect(failure).toMatchObject({ stage: 'endpoint', reason: 'authTypeNotOffered' });
});

it('sends no password when its encryption needs a certificate that is missing', async () => {
  const server = await startScriptedServer({
    ...offerPasswordPolicies('Basic256Sha256'),
    endpoint: { serverCertificate: null },
  });

  const failure = await getConnectFailure(server, { userIdentity, allowUnencryptedPassword: true });

  expect(failure).toMatchObject({ reason: 'serverCertificateInvalid' });
  expect(server.getExchanges('ActivateSession')).toEqual([]);
});

describe('a server that returns its certificate only to a client that sends one', () => {
  function startServer() {
    return startScriptedServer({
      ...offerPasswordPolicies('Basic256Sha256'),
      handlers: {
        CreateSession: ({ request, sendResponse }) =>
          sendResponse(request.clientCertificate ? {} : { serverCertificate: null }),
      },
    });
  }

  it('receives an encrypted password on a None channel', async () => {
    const server = await startServer();

    await connectClient(server, { userIdentity });

    expect(decryptLastSecret(server, 'RSA-OAEP').password).toBe(PASSWORD);
  });

  it('receives no password while it omits its certificate', async () => {
    const server = await startServer();

    const failure = await getConnectFailure(server, { userIdentity, applicationCredentials: null });

    expect(failure).toMatchObject({ reason: 'serverIdentityMismatch' });
    expect(server.getExchanges('ActivateSession')).toEqual([]);
  });
});

describe('with token policy None', () => {
  it.each([{ messageMode: 'None' } as const, SIGNED])(
    'keeps the password off the wire in mode $messageMode without consent',
    async (security) => {
      const server = await startScriptedServer({ ...security, ...offerPasswordPolicies('None') });
      const proxy = await startProxy(server);

      const failure = await getConnectFailure(proxy, { ...security, userIdentity });

      expect(failure).toMatchObject({ stage: 'login', reason: 'passwordUnencrypted' });
      expect(proxy.hasRelayedText(PASSWORD)).toBe(false);
    },
  );

  it('sends the plain password with consent', async () => {
    const proxy = await startProxy(await startScriptedServer(offerPasswordPolicies('None')));

    await connectClient(proxy, { userIdentity, allowUnencryptedPassword: true });

    expect(proxy.hasRelayedText(PASSWORD)).toBe(true);
  });

  it('needs no consent when the channel encrypts', async () => {
    const server = await startScriptedServer({ ...ENCRYPTED, ...offerPasswordPolicies('None') });
    const proxy = await startProxy(server);

    await connectClient(proxy, { ...ENCRYPTED, userIdentity });

    expect(proxy.hasRelayedText(PASSWORD)).toBe(false);
  });
});
