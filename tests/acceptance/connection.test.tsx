import { act, screen } from '@testing-library/react-native';

import type { Server } from '@/models/records/server';

import { TEST_LOGIN } from '../../dev/simulator/logins';
import { SERVER_DESCRIPTION } from '../../dev/simulator/serverIdentity';
import { computeOpenSslThumbprint } from '../support/certificateFixtures';
import { createServerPlatform } from '../support/connectionFixtures';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';
import { readStoredSettings } from '../support/storedRecords';

const NO_INTERFACE_TEXT = 'No network interface; plug in adapter or join Wi-Fi';
const LOGIN_WITHOUT_PASSWORD = { authType: 'username', username: TEST_LOGIN.username } as const;

function renderConnection(server: Partial<Server> = {}, url = '/server/server-1/connection') {
  return renderApp({
    url,
    platform: createServerPlatform(server, { securityMode: 'development' }),
  });
}

afterEach(() => jest.restoreAllMocks());

it('shows the interface, local IP, product and clock offset of a session', async () => {
  const { opcUaServer } = await renderConnection();
  opcUaServer.clockOffsetMs = 7_200_000;

  await pressControl('Connect');

  expect(screen.getByText('Ethernet via adapter')).toBeVisible();
  expect(screen.getByText('192.168.0.50')).toBeVisible();
  expect(screen.getByText(SERVER_DESCRIPTION.productName, { exact: false })).toBeVisible();
  expect(screen.getByText('2 hours ahead of this phone')).toBeVisible();
});

it('says that there is no network interface', async () => {
  const { platform } = await renderConnection();
  await act(async () => platform.network.unplugInterface());

  await pressControl('Connect');

  expect(screen.getByText(NO_INTERFACE_TEXT)).toBeVisible();
});

it('shows the failed stage and its cause', async () => {
  const { opcUaServer } = await renderConnection();
  opcUaServer.reachability = 'portRefused';

  await pressControl('Connect');

  expect(screen.getByLabelText('Failed stage: TCP')).toBeVisible();
  expect(screen.getByText('Port 4840 refused the connection')).toBeVisible();
});

it('focuses the password when the server is edited after a refused login', async () => {
  await renderConnection({ ...LOGIN_WITHOUT_PASSWORD, allowUnencryptedPassword: true });
  await pressControl('Connect');
  await enterText('Password', 'incorrect');
  await pressControl('Log in');

  await pressControl('Edit server');

  expect(screen.getByLabelText('Password')).toHaveProp('autoFocus', true);
});

it('counts down to the next attempt', async () => {
  const { opcUaServer } = await renderConnection();
  opcUaServer.reachability = 'portRefused';
  await pressControl('Connect');

  await advanceTime(7_000);
  expect(screen.getByText('Retrying in 8 s')).toBeVisible();
  await advanceTime(3_000);

  expect(screen.getByText('Retrying in 5 s')).toBeVisible();
});

it('shares the client certificate when the server does not trust it', async () => {
  const { platform, opcUaServer } = await renderConnection({
    securityPolicy: 'Basic256Sha256',
    messageMode: 'Sign',
  });
  opcUaServer.rejectsClientCertificates = true;
  await pressControl('Connect');

  await pressControl('Share client certificate');

  expect(computeOpenSslThumbprint(platform.files.sharedFiles[0].content)).toBe(
    readStoredSettings(platform).clientCertificate?.thumbprint,
  );
});

it('keeps a prompted password out of the record storage and the console', async () => {
  const consoleSpies = (['debug', 'info', 'log', 'warn', 'error'] as const).map((level) =>
    jest.spyOn(console, level),
  );
  const { platform, opcUaServer } = await renderConnection(LOGIN_WITHOUT_PASSWORD);
  await pressControl('Connect');

  await enterText('Password', TEST_LOGIN.password);
  await pressControl('Log in');

  expect(opcUaServer.getSessionCount()).toBe(1);
  expect([...platform.storage.entries.values()].join()).not.toContain(TEST_LOGIN.password);
  expect(JSON.stringify(consoleSpies.map((spy) => spy.mock.calls))).not.toContain(
    TEST_LOGIN.password,
  );
});

it('logs in with an unencrypted password only after the user agrees', async () => {
  const { opcUaServer } = await renderConnection({
    ...LOGIN_WITHOUT_PASSWORD,
    passwordRef: 'password-1',
  });
  opcUaServer.encryptsPasswords = false;

  await pressControl('Connect');
  expect(opcUaServer.getSessionCount()).toBe(0);
  await pressControl('Send unencrypted');

  expect(opcUaServer.getSessionCount()).toBe(1);
});

it('connects an imported server only when the user asks', async () => {
  const { opcUaServer } = await renderConnection(
    { requiresManualConnect: true },
    '/server/server-1/browser',
  );
  expect(opcUaServer.requests.connect).toEqual([]);

  await pressControl('Connect');

  expect(opcUaServer.getSessionCount()).toBe(1);
});
