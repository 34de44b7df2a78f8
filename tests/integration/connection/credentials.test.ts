import type { CertificateImport } from '@/models/certificates/CertificateImport';
import { storeCertificateKey } from '@/services/certificates/storedCertificates';
import { importCertificate } from '@/services/certificates/x509/importCertificate';
import { saveTrust } from '@/services/connection/saveTrust';
import { updateServerRecord } from '@/services/connection/updateServerRecord';

import { setUpRealConnections } from './setUpRealConnections';
import { nodeCrypto } from '../../../dev/node/nodeCrypto';
import { TEST_LOGIN } from '../../../dev/simulator/logins';
import {
  createTestCredentials,
  type TestCredentials,
} from '../../../dev/simulator/testCredentials';
import { createTestTrustedServer, USERNAME_LOGIN } from '../../support/connectionFixtures';
import { ENCRYPTED, SECURITY_PAIRS } from '../../support/testClient';

const AUTHORITY = createTestCredentials({ commonName: 'Plant CA', isAuthority: true });

const startApp = setUpRealConnections();

async function importPem(
  purpose: CertificateImport['purpose'],
  commonName: string,
  issuer?: TestCredentials,
) {
  const { certificatePem, privateKeyPem } = createTestCredentials({
    commonName,
    applicationUri: 'urn:example:client',
    issuer,
  });
  const text = certificatePem + (issuer?.certificatePem ?? '') + privateKeyPem;
  const files = [{ fileName: 'hmi.pem', bytes: new TextEncoder().encode(text) }];
  const outcome = await importCertificate(nodeCrypto, { purpose, files, passphrase: '' });
  if (outcome.status !== 'complete') throw new Error(`status is ${outcome.status}`);
  return outcome.bundle;
}

it.each(SECURITY_PAIRS.filter(({ messageMode }) => messageMode === 'SignAndEncrypt'))(
  'generates a client certificate that the server accepts with $securityPolicy',
  async (security) => {
    const app = await startApp(security);

    await app.connectUntil('connected');

    expect(app.getConnection().lastError).toBeNull();
  },
);

it('sends the application URI of an imported client certificate', async () => {
  const app = await startApp({ securityPolicy: 'Basic256Sha256', messageMode: 'Sign' });
  await app.clientCertificateManager.replaceCertificate(
    await importPem('application', 'Test client'),
  );

  await app.connectUntil('connected');

  // The URI appears in the certificate, and length-prefixed in the ApplicationDescription.
  expect(app.proxy.hasRelayedText('\x12\0\0\0urn:example:client')).toBe(true);
});

it('connects with a client certificate that is followed by its issuer', async () => {
  const app = await startApp(ENCRYPTED);
  await app.clientCertificateManager.replaceCertificate(
    await importPem('application', 'Test client', AUTHORITY),
  );

  await app.connectUntil('connected');

  expect(app.getConnection().lastError).toBeNull();
});

it.each([
  ['is self-signed', undefined],
  ['is followed by its issuer', AUTHORITY],
])('logs in with a user certificate that %s', async (_, issuer) => {
  const app = await startApp({ ...ENCRYPTED, authType: 'certificate' });
  const userCertificate = await storeCertificateKey(
    app.platform,
    await importPem('user', 'Test user', issuer),
  );
  updateServerRecord(app.workspaceRepository, app.server, { userCertificate });

  await app.connectUntil('connected');

  expect(app.getConnection().lastError).toBeNull();
});

it('sends a wrong password once and keeps it out of the error', async () => {
  const app = await startApp(USERNAME_LOGIN);
  app.platform.secrets.entries.set(USERNAME_LOGIN.passwordRef, 'mistyped-password');

  await app.connectUntil('error');

  expect(app.proxy.getRequests('ActivateSession')).toHaveLength(1);
  expect(JSON.stringify(app.getConnection().lastError)).not.toContain('mistyped-password');
});

it('sends no login to a server whose certificate changed', async () => {
  const app = await startApp(USERNAME_LOGIN, { securityMode: 'secure' });
  app.platform.secrets.entries.set(USERNAME_LOGIN.passwordRef, TEST_LOGIN.password);
  saveTrust(
    app.settingsRepository,
    createTestTrustedServer({ endpointUrl: app.proxy.endpointUrl }),
  );

  await app.connectUntil('rejected');

  expect(app.proxy.getRequests('ActivateSession')).toEqual([]);
});
