import { readFile } from 'node:fs/promises';

import { formatThumbprint } from '@/models/certificates/formatThumbprint';

import { expect, test } from './support/fixtures';
import { clickButtons, fillField } from './support/pageActions';
import { seedServer } from './support/seedRecords';
import { TEST_LOGIN } from '../../dev/simulator/logins';
import { computeOpenSslThumbprint } from '../support/certificateFixtures';
import { ENCRYPTED } from '../support/testClient';

test('acceptance 7: trusts a new server and rejects its replaced certificate', async ({
  page,
  preview,
  simulator,
}) => {
  const trustedThumbprint = formatThumbprint(simulator.thumbprintSha1);
  await seedServer(preview, { endpointUrl: simulator.endpointUrl, ...ENCRYPTED });
  await page.goto('/server/server-1/connection');
  await clickButtons(page, 'Connect');
  await expect(page.getByRole('dialog').getByText(trustedThumbprint)).toBeVisible();
  await clickButtons(page, 'Trust');
  await expect(page.getByText('Connected to a trusted server')).toBeVisible();

  await page.reload();
  await simulator.replaceCertificate();
  await clickButtons(page, 'Connect');

  await expect(page.getByText('Rejected').first()).toBeVisible();
  await expect(page.getByText(trustedThumbprint)).toBeVisible();
  await expect(page.getByText(formatThumbprint(simulator.thumbprintSha1))).toBeVisible();
  expect(await simulator.getRequestCount('ActivateSession')).toBe(0);
});

test('acceptance 11: shows stale values while unplugged and resumes after replugging', async ({
  page,
  preview,
  simulator,
}) => {
  await seedServer(preview, { endpointUrl: simulator.endpointUrl });
  await page.goto('/table/table-1');
  await clickButtons(page, 'Trust');
  await expect(page.getByText(/^Good/).first()).toBeVisible();

  await preview.unplugNetwork();
  await expect(page.getByText('Stale')).toBeVisible();
  await expect(page.getByText(/^Retrying in \d+ s$/)).toBeVisible();

  await preview.replugNetwork();
  await expect(page.getByText('Stale')).toBeHidden({ timeout: 30_000 });
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});

test('adds a server with a username and connects to its strongest endpoint', async ({
  page,
  preview,
  simulator,
}) => {
  await seedServer(preview, { endpointUrl: simulator.endpointUrl });
  await page.goto('/server/new');

  await fillField(page, 'Endpoint URL', `127.0.0.1:${simulator.port}`);
  await clickButtons(page, 'Get endpoints');
  await clickButtons(page, 'Use endpoint');
  await page.getByRole('radio', { name: 'Username' }).click();
  await fillField(page, 'Username', TEST_LOGIN.username);
  await fillField(page, 'Password', TEST_LOGIN.password);
  await clickButtons(page, 'Save and connect');
  await clickButtons(page, 'Trust');

  await expect(page.getByText('Connected to a trusted server')).toBeVisible();
  await expect(page.getByText('Aes256Sha256RsaPss · Sign and encrypt')).toBeVisible();
});

test('shares the client certificate that it shows', async ({ page }) => {
  await page.goto('/settings/certificate');
  await clickButtons(page, 'Generate certificate');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButtons(page, 'Share certificate'),
  ]);

  const thumbprint = computeOpenSslThumbprint(await readFile(await download.path()));
  await expect(page.getByText(formatThumbprint(thumbprint))).toBeVisible();
});
