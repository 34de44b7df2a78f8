import { ConnectError } from '@/opcua/errors';

import { TEST_LOGIN } from '../../../dev/simulator/logins';
import { USERNAME_LOGIN } from '../../../tests/support/connectionFixtures';
import {
  flushPromises,
  SERVER_ID,
  setUpConnectionTests,
} from '../../../tests/support/setUpConnectionTests';
import { startConnectionServices } from '../../../tests/support/startConnectionServices';

const startApp = setUpConnectionTests();
type App = Awaited<ReturnType<typeof startApp>>;

describe('a wrong password', () => {
  async function startRefusedApp() {
    const app = await startApp(USERNAME_LOGIN);
    app.platform.secrets.entries.set(USERNAME_LOGIN.passwordRef, 'wrong');
    await app.requestConnection();
    return app;
  }

  it.each<[string, (app: App) => Promise<unknown>]>([
    ['time passes', () => jest.advanceTimersByTimeAsync(120_000)],
    ['another screen opens', (app) => app.requestConnection()],
    ['the server is renamed', (app) => app.updateServer({ name: 'Capper' })],
    ['the security mode changes', (app) => app.updateSettings({ securityMode: 'secure' })],
    [
      'the adapter is plugged in again',
      async ({ platform }) => {
        platform.network.unplugInterface();
        await flushPromises();
        platform.network.replugInterface();
      },
    ],
    [
      'the app returns to the foreground',
      async ({ platform }) => {
        platform.appState.setForeground(false);
        platform.appState.setForeground(true);
      },
    ],
    [
      'its workspace is opened again',
      async (app) => {
        await app.updateSettings({ activeWorkspaceId: null });
        await app.updateSettings({ activeWorkspaceId: 'workspace-1' });
        await app.requestConnection();
      },
    ],
  ])('is not sent again when %s', async (_event, causeEvent) => {
    const app = await startRefusedApp();

    await causeEvent(app);
    await flushPromises();

    expect(app.getConnectCount()).toBe(1);
  });

  it('is not sent again after the app restarts', async () => {
    const app = await startRefusedApp();
    app.stop();
    const { connectionManager, opcUaServer } = await startConnectionServices(app.platform);

    connectionManager.requestConnection(SERVER_ID);
    await flushPromises();

    expect(opcUaServer.requests.connect).toEqual([]);
  });

  it('is replaced by an edit, which connects', async () => {
    const app = await startRefusedApp();

    app.platform.secrets.entries.set('password-2', TEST_LOGIN.password);
    await app.updateServer({ passwordRef: 'password-2' });

    expect(app.getConnection().state).toBe('connected');
  });
});

describe('a password that the server does not confirm', () => {
  function failNextLogin({ opcUaServer }: App) {
    const details = { stage: 'login', reason: 'passwordUnconfirmed' } as const;
    opcUaServer.failNextRequest('connect', new ConnectError(details, 'server closed the socket'));
  }

  async function startConnectedApp() {
    const app = await startApp(USERNAME_LOGIN);
    await app.requestConnection();
    return app;
  }

  it('is not sent again when it has never been accepted', async () => {
    const app = await startApp(USERNAME_LOGIN);
    failNextLogin(app);

    await app.requestConnection();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(app.getConnectCount()).toBe(1);
  });

  it('is sent once more when it was accepted before', async () => {
    const app = await startConnectedApp();
    failNextLogin(app);

    app.opcUaServer.dropConnections();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(app.getConnection().state).toBe('connected');
  });

  it('is not sent a third time', async () => {
    const app = await startConnectedApp();
    failNextLogin(app);
    failNextLogin(app);

    app.opcUaServer.dropConnections();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(app.getConnection().state).toBe('error');
  });

  it('is not sent again when it replaced an accepted one', async () => {
    const app = await startConnectedApp();
    app.platform.secrets.entries.set('password-2', 'wrong');
    failNextLogin(app);

    await app.updateServer({ passwordRef: 'password-2' });
    await jest.advanceTimersByTimeAsync(120_000);

    expect(app.getConnectCount()).toBe(2);
  });
});

describe('a missing password', () => {
  async function startPromptingApp() {
    const app = await startApp(USERNAME_LOGIN);
    app.platform.secrets.entries.clear();
    await app.requestConnection();
    return app;
  }

  it('is asked for and used', async () => {
    const app = await startPromptingApp();

    await app.answerPrompt(TEST_LOGIN.password);

    expect(app.getConnection().state).toBe('connected');
  });

  it('is saved in the secret store only', async () => {
    const { platform, answerPrompt, getServer } = await startPromptingApp();

    await answerPrompt(TEST_LOGIN.password);

    expect(platform.secrets.entries.get(getServer().passwordRef ?? '')).toBe(TEST_LOGIN.password);
    expect([...platform.storage.entries.values()].join()).not.toContain(TEST_LOGIN.password);
  });

  it('gives an error when it cannot be saved', async () => {
    const app = await startPromptingApp();
    app.platform.secrets.shouldFailWrites = true;

    await app.answerPrompt(TEST_LOGIN.password);

    expect(app.getConnection()).toMatchObject({
      state: 'error',
      lastError: { reason: 'credentialsUnavailable' },
    });
  });
});

describe('an unencrypted password', () => {
  async function startPromptingApp() {
    const app = await startApp(USERNAME_LOGIN);
    app.opcUaServer.encryptsPasswords = false;
    await app.requestConnection();
    return app;
  }

  it('is not allowed after Cancel', async () => {
    const app = await startPromptingApp();

    await app.answerPrompt(null);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.opcUaServer.requests.connect).toMatchObject([{ allowUnencryptedPassword: false }]);
  });

  it('is sent once the user agrees', async () => {
    const app = await startPromptingApp();

    await app.answerPrompt(true);

    expect(app.getConnection().state).toBe('connected');
    expect(app.getServer().allowUnencryptedPassword).toBe(true);
  });
});
