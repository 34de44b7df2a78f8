import { screen } from '@testing-library/react-native';

import { formatThumbprint } from '@/models/certificates/formatThumbprint';

import { FakeOpcUaServer } from '../../dev/fakes/FakeOpcUaServer';
import { createServerPlatform, createTestTrustedServer } from '../support/connectionFixtures';
import { pressControl, renderApp } from '../support/renderApp';
import { readStoredSettings } from '../support/storedRecords';

const CONNECTION_URL = '/server/server-1/connection';
const TRUSTED_SERVERS_URL = '/settings/trusted-servers';

function getThumbprint({ certificate }: FakeOpcUaServer) {
  return certificate?.thumbprintSha1 ?? '';
}

function createTrustingPlatform() {
  return createServerPlatform({}, { trustedServers: [createTestTrustedServer()] });
}

it('acceptance 7: saves the thumbprint when the user trusts a new server', async () => {
  const { platform, opcUaServer } = await renderApp({
    url: CONNECTION_URL,
    platform: createServerPlatform(),
  });

  await pressControl('Connect');
  await pressControl('Trust');

  expect(screen.getByText('Connected without security')).toBeVisible();
  expect(readStoredSettings(platform).trustedServers).toMatchObject([
    { thumbprintSha1: getThumbprint(opcUaServer) },
  ]);
});

it('acceptance 7: rejects a replaced certificate and shows both thumbprints', async () => {
  const { opcUaServer } = await renderApp({
    url: CONNECTION_URL,
    platform: createServerPlatform(),
  });
  const trustedThumbprint = getThumbprint(opcUaServer);
  await pressControl('Connect');
  await pressControl('Trust');
  await pressControl('Disconnect');

  opcUaServer.replaceCertificate();
  await pressControl('Connect');

  expect(screen.getAllByText('Rejected')[0]).toBeVisible();
  expect(screen.getByText(formatThumbprint(trustedThumbprint))).toBeVisible();
  expect(screen.getByText(formatThumbprint(getThumbprint(opcUaServer)))).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Trust' })).toBeNull();
});

it('shows the thumbprint, subject, application URI and validity before trusting', async () => {
  const { opcUaServer } = await renderApp({
    url: CONNECTION_URL,
    platform: createServerPlatform(),
  });

  await pressControl('Connect');

  expect(screen.getByText(formatThumbprint(getThumbprint(opcUaServer)))).toBeVisible();
  expect(screen.getByText(/O=Example Machines GmbH/)).toBeVisible();
  expect(screen.getByText(opcUaServer.certificate?.applicationUri ?? '')).toBeVisible();
  expect(screen.getByText(/ 202[34] to .* 204[34]$/)).toBeVisible();
});

it('flags an expired certificate and still lets the user trust it', async () => {
  const opcUaServer = new FakeOpcUaServer();
  opcUaServer.replaceCertificate({ validToMs: new Date(2024, 5, 1).getTime() });
  await renderApp({ url: CONNECTION_URL, platform: createServerPlatform(), opcUaServer });

  await pressControl('Connect');
  expect(screen.getByText(/^Expired on 1 Jun 2024/)).toBeVisible();
  await pressControl('Trust');

  expect(opcUaServer.getSessionCount()).toBe(1);
});

it('asks on the screen that started the connection', async () => {
  const { getPathname, opcUaServer } = await renderApp({
    url: '/table/table-1',
    platform: createServerPlatform(),
  });

  await pressControl('Trust');

  expect(getPathname()).toBe('/table/table-1');
  expect(opcUaServer.getSessionCount()).toBe(1);
});

it('asks again after the entry of a rejected server is deleted', async () => {
  await renderApp({ url: CONNECTION_URL, platform: createTrustingPlatform() });
  await pressControl('Connect');

  await pressControl('Open Trusted Servers');
  await pressControl(/^Filler PLC, /);
  await pressControl('Delete trust entry');
  await pressControl('Delete');
  await pressControl('Back');
  await pressControl('Connect');

  expect(screen.getByText('Trust this certificate?')).toBeVisible();
});

it('shows the thumbprint of a trusted server', async () => {
  await renderApp({ url: TRUSTED_SERVERS_URL, platform: createTrustingPlatform() });

  await pressControl(/^Filler PLC, /);

  expect(screen.getByText('3F9A 11C4 7B02 E8D5 6A40 91BE 2C77 D013 5F68 A4E9')).toBeVisible();
});
