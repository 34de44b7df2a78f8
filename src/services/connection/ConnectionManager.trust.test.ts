import { createTestTrustedServer } from '../../../tests/support/connectionFixtures';
import { flushPromises, setUpConnectionTests } from '../../../tests/support/setUpConnectionTests';
import { createTestServer } from '../../../tests/support/workspaceFixtures';

const startApp = setUpConnectionTests();

async function startPromptingApp() {
  const app = await startApp({}, { securityMode: 'secure' });
  await app.requestConnection();
  return app;
}

async function startTrustingApp() {
  const app = await startPromptingApp();
  await app.answerPrompt(true);
  return app;
}

describe('secure mode', () => {
  it('saves the thumbprint under the normalised address', async () => {
    const app = await startApp({ endpointUrl: 'OPC.TCP://Filler/' }, { securityMode: 'secure' });
    await app.requestConnection();

    await app.answerPrompt(true);

    expect(app.getSettings().trustedServers).toMatchObject([
      {
        endpointUrl: 'opc.tcp://filler:4840',
        thumbprintSha1: app.opcUaServer.certificate?.thumbprintSha1,
      },
    ]);
  });

  it('saves nothing and does not ask again after Cancel', async () => {
    const app = await startPromptingApp();

    await app.answerPrompt(null);
    await app.requestConnection();

    expect(app.getSettings().trustedServers).toEqual([]);
    expect(app.getPrompts()).toEqual([]);
  });

  it('asks once for two servers with one address', async () => {
    const app = await startPromptingApp();
    app.workspaceRepository.updateWorkspace('workspace-1', (document) => ({
      ...document,
      servers: [...document.servers, createTestServer({ id: 'server-2' })],
    }));
    app.connectionManager.requestConnection('server-2');
    await flushPromises();

    await app.answerPrompt(true);

    expect(app.getPrompts()).toEqual([]);
    expect(app.opcUaServer.getSessionCount()).toBe(2);
  });

  it('rejects a certificate that changes during a reconnect, and stops retrying', async () => {
    const app = await startTrustingApp();
    const connectCount = app.getConnectCount();

    app.opcUaServer.replaceCertificate();
    app.opcUaServer.dropConnections();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(app.getConnection().state).toBe('rejected');
    expect(app.getConnectCount()).toBe(connectCount + 1);
  });

  it('rejects a certificate that changes while the prompt is open', async () => {
    const app = await startPromptingApp();

    app.opcUaServer.replaceCertificate();
    await app.answerPrompt(true);

    expect(app.getConnection().state).toBe('rejected');
  });

  it('rejects a trusted server that presents no certificate', async () => {
    const app = await startTrustingApp();

    app.opcUaServer.certificate = null;
    app.opcUaServer.dropConnections();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(app.getConnection().state).toBe('rejected');
  });

  it('closes the session without a prompt when its trust record is deleted', async () => {
    const app = await startTrustingApp();

    await app.updateSettings({ trustedServers: [] });

    expect(app.opcUaServer.getSessionCount()).toBe(0);
    expect(app.getPrompts()).toEqual([]);
  });
});

describe('development mode', () => {
  it('accepts a changed certificate and records no trust', async () => {
    const trustedServers = [createTestTrustedServer()];
    const app = await startApp({}, { trustedServers });

    await app.requestConnection();

    expect(app.getConnection().state).toBe('connected');
    expect(app.getSettings().trustedServers).toEqual(trustedServers);
  });
});

describe('switching back to secure mode', () => {
  it('closes the session of an unknown server and asks', async () => {
    const app = await startApp();
    await app.requestConnection();

    await app.updateSettings({ securityMode: 'secure' });

    expect(app.opcUaServer.getSessionCount()).toBe(0);
    expect(app.getPrompts()).toMatchObject([{ kind: 'trust' }]);
  });

  it('rejects an open connection whose certificate differs', async () => {
    const app = await startApp({}, { trustedServers: [createTestTrustedServer()] });
    await app.requestConnection();

    await app.updateSettings({ securityMode: 'secure' });

    expect(app.getConnection().state).toBe('rejected');
    expect(app.opcUaServer.getSessionCount()).toBe(0);
  });

  it('keeps the session of a trusted server', async () => {
    const app = await startTrustingApp();
    const { session } = app.getConnection();

    await app.updateSettings({ securityMode: 'development' });
    await app.updateSettings({ securityMode: 'secure' });

    expect(app.getConnection()).toMatchObject({ state: 'connected' });
    expect(app.getConnection().session).toBe(session);
  });
});
