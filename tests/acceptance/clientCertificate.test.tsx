import { screen } from '@testing-library/react-native';

import { formatThumbprint } from '@/models/certificates/formatThumbprint';

import {
  computeOpenSslThumbprint,
  FIXTURE_PASSPHRASE,
  readCertificateFixture,
} from '../support/certificateFixtures';
import { createServerPlatform } from '../support/connectionFixtures';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { readStoredSettings } from '../support/storedRecords';

const DER_SEQUENCE_TAG = 0x30;
const FIXTURE_THUMBPRINT = computeOpenSslThumbprint(readCertificateFixture('client.crt'));

async function renderCertificateScreen(platform = createServerPlatform()) {
  await renderApp({ url: '/settings/certificate', platform });
  return {
    platform,
    getSavedThumbprint: () => readStoredSettings(platform).clientCertificate?.thumbprint,
  };
}

/** Opens the import sheet and chooses each fixture in turn. */
async function chooseFixtures(...fileNames: string[]) {
  const app = await renderCertificateScreen();
  await pressControl('Import from file');
  for (const fileName of fileNames) {
    app.platform.files.queuePickedFile(fileName, readCertificateFixture(fileName));
    await pressControl('Choose file');
  }
  return app;
}

it('shares the generated certificate that it shows as DER', async () => {
  const { platform } = await renderCertificateScreen();

  await pressControl('Generate certificate');
  await pressControl('Share certificate');

  const [{ content }] = platform.files.sharedFiles;
  expect(content[0]).toBe(DER_SEQUENCE_TAG);
  expect(screen.getByText(formatThumbprint(computeOpenSslThumbprint(content)))).toBeVisible();
});

it('regenerates after saying that servers must trust the new certificate', async () => {
  const { getSavedThumbprint } = await renderCertificateScreen();
  await pressControl('Generate certificate');
  const previousThumbprint = getSavedThumbprint();

  await pressControl('Regenerate');
  expect(screen.getByText(/Every server must trust the new one/)).toBeVisible();
  await pressControl('Replace certificate');

  expect(getSavedThumbprint()).not.toBe(previousThumbprint);
});

it('imports PKCS#12 with its passphrase', async () => {
  const { getSavedThumbprint } = await chooseFixtures('client.p12');

  await enterText('Passphrase', FIXTURE_PASSPHRASE);
  await pressControl('Unlock');
  await pressControl('Import');

  expect(getSavedThumbprint()).toBe(FIXTURE_THUMBPRINT);
});

it('says that a passphrase is wrong', async () => {
  await chooseFixtures('client.p12');

  await enterText('Passphrase', 'line-2');
  await pressControl('Unlock');

  expect(screen.getByText('The passphrase is wrong.')).toBeVisible();
});

it('says that a key does not match', async () => {
  await chooseFixtures('client.crt', 'user.key');

  expect(screen.getByText(/does not belong to the certificate/)).toBeVisible();
});

it('keeps the chosen certificate after a key that does not match', async () => {
  const { getSavedThumbprint } = await chooseFixtures('client.crt', 'user.key', 'client.key');

  await pressControl('Import');

  expect(getSavedThumbprint()).toBe(FIXTURE_THUMBPRINT);
});

it('refuses an oversized file', async () => {
  const { platform } = await chooseFixtures();
  platform.files.queuePickedFile('project.zip', new Uint8Array(100_001));

  await pressControl('Choose file');

  expect(screen.getByText(/larger than 100 kB/)).toBeVisible();
});

it('reports a private key that is missing after a restart', async () => {
  const { platform } = await renderCertificateScreen();
  await pressControl('Generate certificate');
  screen.unmount();

  platform.secrets.entries.clear();
  await renderCertificateScreen(platform);

  expect(await screen.findByText('The private key is missing')).toBeVisible();
});
