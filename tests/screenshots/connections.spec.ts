import type { Page } from '@playwright/test';

import { UserTokenType } from '@/opcua/generated/enumerations';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { FAKE_ETHERNET_INTERFACE } from '../../dev/fakes/FakeNetwork';
import { TEST_LOGIN } from '../../dev/simulator/logins';
import { captureState } from '../e2e/support/captureScreenshots';
import { test } from '../e2e/support/fixtures';
import { chooseFile, clickButtons, fillField } from '../e2e/support/pageActions';
import { seedServer } from '../e2e/support/seedRecords';
import { FIXTURE_PASSPHRASE, getCertificateFixturePath } from '../support/certificateFixtures';
import { createTestTrustedServer, USERNAME_LOGIN } from '../support/connectionFixtures';
import { FaultProxy } from '../support/FaultProxy';
import { ScriptedServer } from '../support/scriptedServer/ScriptedServer';
import { startSimulator } from '../support/startSimulator';
import { ENCRYPTED } from '../support/testClient';

const CONNECTION_URL = '/server/server-1/connection';

function chooseFixture(page: Page, fileName: string) {
  return chooseFile(page, 'Choose file', getCertificateFixturePath(fileName));
}

test('new server', async ({ page, preview, simulator }) => {
  await seedServer(preview, { endpointUrl: simulator.endpointUrl });
  await page.goto('/server/new');
  await captureState(page, 'connections/server-new', 'Get endpoints');
  await fillField(page, 'Endpoint URL', 'opc.tcp://127.0.0.1:70000');
  await clickButtons(page, 'Save');
  await captureState(page, 'connections/server-invalid', 'Enter a name');

  await fillField(page, 'Endpoint URL', simulator.endpointUrl);
  await fillField(page, 'Name', 'Filler PLC');
  await clickButtons(page, 'Get endpoints');
  await captureState(page, 'connections/server-endpoints', 'Choose an endpoint');
  await clickButtons(page, 'Use endpoint');
  await page.getByRole('radio', { name: 'Username' }).click();
  await fillField(page, 'Username', TEST_LOGIN.username);
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureState(page, 'connections/server-username', 'Password');

  await clickButtons(page, 'Save and connect');
  await captureState(page, 'connections/prompt-password', 'Log in as');
  await fillField(page, 'Password', TEST_LOGIN.password);
  await clickButtons(page, 'Log in');
  await captureState(page, 'connections/prompt-trust', 'Trust this certificate?');
  await clickButtons(page, 'Trust');
  await captureState(page, 'connections/connected', 'Connected to a trusted server');

  await preview.unplugNetwork();
  await captureState(page, 'connections/no-interface', 'No network interface');
  await preview.setInterfaces([{ ...FAKE_ETHERNET_INTERFACE, addresses: [] }]);
  await captureState(page, 'connections/no-address', 'The adapter has no address');
});

test('imported server', async ({ page, preview, simulator }) => {
  const proxy = await FaultProxy.start(simulator.port);
  try {
    proxy.dropTraffic();
    await seedServer(preview, { endpointUrl: proxy.endpointUrl, requiresManualConnect: true });
    await page.goto('/server/server-1/browser');
    await captureState(page, 'connections/placeholder-imported', 'This server was imported');
    await clickButtons(page, 'Connect');
    await captureState(page, 'connections/placeholder-connecting', 'Connecting');
    await page.goto('/table/table-1');
    await clickButtons(page, 'Connect');
    await captureState(page, 'connections/banner-timeout', 'The server stopped answering');
  } finally {
    await proxy.stop();
  }
});

test('changed certificate', async ({ page, preview, simulator: { endpointUrl } }) => {
  const trustedServers = [
    createTestTrustedServer({ endpointUrl }),
    createTestTrustedServer({
      endpointUrl: 'mqtts://broker.line-1.example:8883',
      applicationUri: '',
    }),
    createTestTrustedServer({
      endpointUrl: 'opc.tcp://palletizer.line-1.example:53530/OPCUA/RobotController',
    }),
  ];
  await seedServer(preview, { endpointUrl, ...ENCRYPTED, ...USERNAME_LOGIN }, { trustedServers });
  await page.goto('/server/server-1/browser');
  await captureState(page, 'connections/placeholder-rejected', 'Server certificate changed');
  await clickButtons(page, 'Connection details');
  await captureState(page, 'connections/rejected', 'Presented now');

  await clickButtons(page, 'Open Trusted Servers');
  await captureState(page, 'connections/trusted-servers', 'MQTT broker');
  await clickButtons(page, /^Filler PLC, /);
  await captureState(page, 'connections/trusted-server', 'Delete trust entry');
  await clickButtons(page, 'Delete trust entry');
  await captureState(page, 'connections/trusted-server-delete', 'Stop trusting');
});

test('refusals', async ({ page, preview }) => {
  const simulator = await startSimulator({
    rejectsClientCertificates: true,
    securityPolicies: ['None', 'Basic256Sha256', 'Basic128Rsa15'],
    certificate: { hostNames: ['filler-plc'], validToMs: Date.UTC(2025, 5, 1) },
  });
  try {
    await seedServer(preview, { endpointUrl: simulator.endpointUrl, ...ENCRYPTED });
    await page.goto(CONNECTION_URL);
    await captureState(page, 'connections/disconnected', 'Not connected');
    await clickButtons(page, 'Connect');
    await captureState(page, 'connections/prompt-trust-warnings', 'Expired on');
    await clickButtons(page, 'Trust');
    await captureState(page, 'connections/client-untrusted', 'does not trust this app yet');

    await clickButtons(page, 'Edit Filler PLC');
    await clickButtons(page, 'Get endpoints');
    await page.getByRole('radio', { name: /^None/ }).click();
    await captureState(page, 'connections/server-endpoints-deprecated', 'deprecated');
    await clickButtons(page, 'Use endpoint');
    await captureState(page, 'connections/server-none', 'Neither encrypted nor verified');
    await clickButtons(page, 'Save');
    await captureState(page, 'connections/connected-none', 'Connected without security');
  } finally {
    await simulator.stop();
  }
  await captureState(page, 'connections/port-refused', 'refused the connection');
  await clickButtons(page, 'Edit server');
  await clickButtons(page, 'Get endpoints');
  await captureState(page, 'connections/server-endpoints-failure', 'refused the connection');
});

test('unencrypted password and wrong clock', async ({ page, preview }) => {
  const server = await ScriptedServer.start({
    userTokenPolicies: [
      { policyId: 'plain', tokenType: UserTokenType.UserName, securityPolicyUri: null },
    ],
    clockOffsetMs: Date.UTC(2012, 0, 1) - Date.now(),
    handlers: {
      CreateSession: ({ sendFault }) => sendFault(StatusCodes.BadCertificateTimeInvalid),
    },
  });
  try {
    await seedServer(preview, { endpointUrl: server.endpointUrl, ...USERNAME_LOGIN });
    await page.goto(CONNECTION_URL);
    await clickButtons(page, 'Connect');
    await clickButtons(page, 'Trust');
    await captureState(page, 'connections/prompt-unencrypted-password', 'Send unencrypted');
    await clickButtons(page, 'Send unencrypted');
    await captureState(page, 'connections/wrong-clock', 'The PLC’s clock is wrong');
  } finally {
    await server.stop();
  }
});

test('wrong login', async ({ page, preview, simulator: { endpointUrl } }) => {
  const name = 'Bottling hall north, filler and capper controller 2';
  await seedServer(
    preview,
    { name, endpointUrl, ...USERNAME_LOGIN, username: 'operator' },
    { securityMode: 'development' },
  );
  await page.goto(CONNECTION_URL);
  await clickButtons(page, 'Connect');
  await captureState(page, 'connections/wrong-password', 'Wrong username or password');

  await clickButtons(page, 'Edit server');
  await page.getByRole('radio', { name: 'Certificate' }).click();
  await clickButtons(page, /^Import user certificate/);
  await chooseFixture(page, 'user.crt');
  await chooseFixture(page, 'client.key');
  await captureState(page, 'connections/import-key-mismatch', 'does not belong');
  await chooseFixture(page, 'user.key');
  await clickButtons(page, 'Import');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureState(page, 'connections/server-user-certificate', 'Valid until');
});

test('client certificate', async ({ page }) => {
  await page.goto('/settings');
  await clickButtons(page, /^Trusted Servers/);
  await captureState(page, 'connections/trusted-servers-empty', 'No trusted servers');
  await clickButtons(page, 'Go back');
  await clickButtons(page, /^Client certificate/);
  await captureState(page, 'connections/certificate-empty', 'No client certificate yet');
  await clickButtons(page, 'Generate certificate');
  await captureState(page, 'connections/certificate', 'CN=PanelProbe');
  await clickButtons(page, /^Regenerate/);
  await captureState(page, 'connections/certificate-regenerate', 'Replace certificate');
  await clickButtons(page, 'Cancel');

  await clickButtons(page, /^Import from file/);
  await captureState(page, 'connections/import', 'Choose file');
  await chooseFixture(page, 'client.p12');
  await fillField(page, 'Passphrase', 'line-2');
  await clickButtons(page, 'Unlock');
  await captureState(page, 'connections/import-wrong-passphrase', 'The passphrase is wrong');
  await fillField(page, 'Passphrase', FIXTURE_PASSPHRASE);
  await clickButtons(page, 'Unlock');
  await captureState(page, 'connections/import-complete', 'CN=Plant CA');
});
