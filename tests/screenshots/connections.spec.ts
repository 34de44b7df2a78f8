import type { Page } from '@playwright/test';

import { UserTokenType } from '@/opcua/generated/enumerations';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { FAKE_ETHERNET_INTERFACE } from '../../dev/fakes/FakeNetwork';
import { TEST_LOGIN } from '../../dev/simulator/logins';
import { captureScreenshots } from '../e2e/support/captureScreenshots';
import { fillField, pressButton, seedServer } from '../e2e/support/connections';
import { expect, test } from '../e2e/support/fixtures';
import { FIXTURE_PASSPHRASE, getCertificateFixturePath } from '../support/certificateFixtures';
import { createTestTrustedServer, USERNAME_LOGIN } from '../support/connectionFixtures';
import { FaultProxy } from '../support/FaultProxy';
import { ScriptedServer } from '../support/scriptedServer/ScriptedServer';
import { startSimulator } from '../support/startSimulator';
import { ENCRYPTED } from '../support/testClient';

const CONNECTION_URL = '/server/server-1/connection';

async function captureState(page: Page, stateName: string, expectedText: string) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshots(page, `connections/${stateName}`);
}

async function chooseFixture(page: Page, fileName: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await fileChooser).setFiles(getCertificateFixturePath(fileName));
}

test('new server', async ({ page, preview, simulator }) => {
  await seedServer(preview, { endpointUrl: simulator.endpointUrl });
  await page.goto('/server/new');
  await captureState(page, 'server-new', 'Get endpoints');
  await fillField(page, 'Endpoint URL', 'opc.tcp://127.0.0.1:70000');
  await pressButton(page, 'Save');
  await captureState(page, 'server-invalid', 'Enter a name');

  await fillField(page, 'Endpoint URL', simulator.endpointUrl);
  await fillField(page, 'Name', 'Filler PLC');
  await pressButton(page, 'Get endpoints');
  await captureState(page, 'server-endpoints', 'Choose an endpoint');
  await pressButton(page, 'Use endpoint');
  await page.getByRole('radio', { name: 'Username' }).click();
  await fillField(page, 'Username', TEST_LOGIN.username);
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureState(page, 'server-username', 'Password');

  await pressButton(page, 'Save and connect');
  await captureState(page, 'prompt-password', 'Log in as');
  await fillField(page, 'Password', TEST_LOGIN.password);
  await pressButton(page, 'Log in');
  await captureState(page, 'prompt-trust', 'Trust this certificate?');
  await pressButton(page, 'Trust');
  await captureState(page, 'connected', 'Connected to a trusted server');

  await preview.unplugNetwork();
  await captureState(page, 'no-interface', 'No network interface');
  await preview.setInterfaces([{ ...FAKE_ETHERNET_INTERFACE, addresses: [] }]);
  await captureState(page, 'no-address', 'The adapter has no address');
});

test('imported server', async ({ page, preview, simulator }) => {
  const proxy = await FaultProxy.start(simulator.port);
  try {
    proxy.dropTraffic();
    await seedServer(preview, { endpointUrl: proxy.endpointUrl, requiresManualConnect: true });
    await page.goto('/server/server-1/browser');
    await captureState(page, 'placeholder-imported', 'This server was imported');
    await pressButton(page, 'Connect');
    await captureState(page, 'placeholder-connecting', 'Connecting');
    await page.goto('/table/table-1');
    await captureState(page, 'banner-timeout', 'The server stopped answering');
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
  await captureState(page, 'placeholder-rejected', 'Server certificate changed');
  await pressButton(page, 'Connection details');
  await captureState(page, 'rejected', 'Presented now');

  await pressButton(page, 'Open Trusted Servers');
  await captureState(page, 'trusted-servers', 'MQTT broker');
  await pressButton(page, /^Filler PLC, /);
  await captureState(page, 'trusted-server', 'Delete trust entry');
  await pressButton(page, 'Delete trust entry');
  await captureState(page, 'trusted-server-delete', 'Stop trusting');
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
    await captureState(page, 'disconnected', 'Not connected');
    await pressButton(page, 'Connect');
    await captureState(page, 'prompt-trust-warnings', 'Expired on');
    await pressButton(page, 'Trust');
    await captureState(page, 'client-untrusted', 'does not trust this app yet');

    await pressButton(page, 'Edit Filler PLC');
    await pressButton(page, 'Get endpoints');
    await page.getByRole('radio', { name: /^None/ }).click();
    await captureState(page, 'server-endpoints-deprecated', 'deprecated');
    await pressButton(page, 'Use endpoint');
    await captureState(page, 'server-none', 'Neither encrypted nor verified');
    await pressButton(page, 'Save');
    await captureState(page, 'connected-none', 'Connected without security');
  } finally {
    await simulator.stop();
  }
  await captureState(page, 'port-refused', 'refused the connection');
  await pressButton(page, 'Edit server');
  await pressButton(page, 'Get endpoints');
  await captureState(page, 'server-endpoints-failure', 'refused the connection');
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
    await pressButton(page, 'Connect');
    await pressButton(page, 'Trust');
    await captureState(page, 'prompt-unencrypted-password', 'Send unencrypted');
    await pressButton(page, 'Send unencrypted');
    await captureState(page, 'wrong-clock', "The PLC's clock is wrong");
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
  await pressButton(page, 'Connect');
  await captureState(page, 'wrong-password', 'Wrong username or password');

  await pressButton(page, 'Edit server');
  await page.getByRole('radio', { name: 'Certificate' }).click();
  await pressButton(page, /^Import user certificate/);
  await chooseFixture(page, 'user.crt');
  await chooseFixture(page, 'client.key');
  await captureState(page, 'import-key-mismatch', 'does not belong');
  await chooseFixture(page, 'user.key');
  await pressButton(page, 'Import');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureState(page, 'server-user-certificate', 'Valid until');
});

test('client certificate', async ({ page }) => {
  await page.goto('/settings');
  await pressButton(page, /^Trusted Servers/);
  await captureState(page, 'trusted-servers-empty', 'No trusted servers');
  await pressButton(page, 'Go back');
  await pressButton(page, /^Client certificate/);
  await captureState(page, 'certificate-empty', 'No client certificate yet');
  await pressButton(page, 'Generate certificate');
  await captureState(page, 'certificate', 'CN=PanelProbe');
  await pressButton(page, /^Regenerate/);
  await captureState(page, 'certificate-regenerate', 'Replace certificate');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Import from file/);
  await captureState(page, 'import', 'Choose file');
  await chooseFixture(page, 'client.p12');
  await fillField(page, 'Passphrase', 'line-2');
  await pressButton(page, 'Unlock');
  await captureState(page, 'import-wrong-passphrase', 'The passphrase is wrong');
  await fillField(page, 'Passphrase', FIXTURE_PASSPHRASE);
  await pressButton(page, 'Unlock');
  await captureState(page, 'import-complete', 'CN=Plant CA');
});
