import { createRepositories } from '@/services/storage/createRepositories';

import { ClientCertificateManager } from './ClientCertificateManager';
import { createSelfSignedCertificate } from './x509/createSelfSignedCertificate';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';

async function startManager(platform = createFakePlatform()) {
  const { settingsRepository, recordStorage } = await createRepositories(platform);
  const manager = new ClientCertificateManager({ platform, settingsRepository });
  const getCertificate = () => settingsRepository.store.getState().clientCertificate;
  return { platform, manager, recordStorage, getCertificate };
}

it('generates one certificate for concurrent first connections', async () => {
  const { manager } = await startManager();

  const [first, second] = await Promise.all([manager.loadCredentials(), manager.loadCredentials()]);

  expect(first?.applicationUri).toMatch(/^urn:panelprobe:/);
  expect(second).toEqual(first);
});

it('presents the same certificate after a restart', async () => {
  const { manager, platform, recordStorage } = await startManager();
  const credentials = await manager.loadCredentials();
  await recordStorage.flushWrites();

  const restarted = await startManager(platform);

  expect(await restarted.manager.loadCredentials()).toEqual(credentials);
});

it('keeps the private key out of the record storage', async () => {
  const { manager, platform, recordStorage } = await startManager();

  await manager.generateCertificate();
  await recordStorage.flushWrites();

  const storedText = [...platform.storage.entries.values()].join();
  expect(storedText).toContain('BEGIN CERTIFICATE');
  expect(storedText).not.toContain('PRIVATE KEY');
});

it('deletes the previous key when it regenerates', async () => {
  const { manager, platform, recordStorage } = await startManager();
  await manager.generateCertificate();

  const { keyRef } = await manager.generateCertificate();
  await recordStorage.flushWrites();

  expect([...platform.secrets.entries.keys()]).toEqual([keyRef]);
});

it('does not replace a certificate whose key is missing', async () => {
  const { manager, platform, getCertificate } = await startManager();
  const certificate = await manager.generateCertificate();
  platform.secrets.entries.clear();

  expect(await manager.loadCredentials()).toBeNull();
  expect(getCertificate()).toBe(certificate);
});

it('keeps the certificate when the new key cannot be stored', async () => {
  const { manager, platform, getCertificate } = await startManager();
  const certificate = await manager.generateCertificate();
  platform.secrets.shouldFailWrites = true;

  await expect(manager.generateCertificate()).rejects.toThrow('write rejected');
  expect(getCertificate()).toBe(certificate);
});

it('keeps a certificate that was imported during a generation', async () => {
  const { manager, platform, getCertificate } = await startManager();
  const importedBundle = await createSelfSignedCertificate(platform.crypto);

  await Promise.all([manager.generateCertificate(), manager.replaceCertificate(importedBundle)]);

  expect(getCertificate()?.thumbprint).toBe(importedBundle.thumbprint);
});
