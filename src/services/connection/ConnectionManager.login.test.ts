import { storeCertificateKey } from '@/services/certificates/storedCertificates';
import { createSelfSignedCertificate } from '@/services/certificates/x509/createSelfSignedCertificate';

import { TEST_LOGIN } from '../../../dev/simulator/logins';
import { computeOpenSslThumbprint } from '../../../tests/support/certificateFixtures';
import { USERNAME_LOGIN } from '../../../tests/support/connectionFixtures';
import { flushPromises, setUpConnectionTests } from '../../../tests/support/setUpConnectionTests';

const SIGNED = { securityPolicy: 'Basic256Sha256', messageMode: 'Sign' } as const;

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

  it('is replaced by an edit, which connects', async () => {
    const app = await startRefusedApp();

    app.platform.secrets.entries.set('password-2', TEST_LOGIN.password);
    await app.updateServer({ passwordRef: 'password-2' });

    expect(app.getConnection().state).toBe('connected');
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

describe('certificates', () => {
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
});
