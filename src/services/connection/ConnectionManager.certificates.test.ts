import { storeCertificateKey } from '@/services/certificates/storedCertificates';
import { createSelfSignedCertificate } from '@/services/certificates/x509/createSelfSignedCertificate';

import { computeOpenSslThumbprint } from '../../../tests/support/certificateFixtures';
import { flushPromises, setUpConnectionTests } from '../../../tests/support/setUpConnectionTests';
import { SIGNED } from '../../../tests/support/testClient';

const startApp = setUpConnectionTests();

it('generates no client certificate for an anonymous login with policy None', async () => {
  const app = await startApp();

  await app.requestConnection();

  expect(app.getSettings().clientCertificate).toBeNull();
});

it('connects again with a regenerated client certificate', async () => {
  const app = await startApp(SIGNED);
  await app.requestConnection();

  const { applicationUri } = await app.clientCertificateManager.generateCertificate();
  await flushPromises();

  expect(app.opcUaServer.requests.connect[1].applicationCredentials).toMatchObject({
    applicationUri,
  });
});

it('reports a client certificate whose key is missing', async () => {
  const app = await startApp(SIGNED);
  await app.clientCertificateManager.generateCertificate();
  app.platform.secrets.entries.clear();

  await app.requestConnection();

  expect(app.getConnection()).toMatchObject({
    state: 'error',
    lastError: { reason: 'clientKeyMissing' },
  });
});

it('logs in with the user certificate instead of the client certificate', async () => {
  const app = await startApp({ ...SIGNED, authType: 'certificate' });
  const bundle = await createSelfSignedCertificate(app.platform.crypto);
  await app.updateServer({ userCertificate: await storeCertificateKey(app.platform, bundle) });

  await app.requestConnection();

  const [{ userIdentity }] = app.opcUaServer.requests.connect;
  const certificateDer = 'certificateDer' in userIdentity ? userIdentity.certificateDer : '';
  expect(computeOpenSslThumbprint(certificateDer)).toBe(bundle.thumbprint);
});
