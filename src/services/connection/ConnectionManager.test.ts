import { NotConnectedError } from '@/opcua/errors';

import {
  flushPromises,
  SERVER_ID,
  setUpConnectionTests,
} from '../../../tests/support/setUpConnectionTests';

const startApp = setUpConnectionTests();
type App = Awaited<ReturnType<typeof startApp>>;

describe('connecting', () => {
  it('connects nothing until a screen asks', async () => {
    const app = await startApp();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getConnectCount()).toBe(0);
  });

  it('opens one session for repeated requests', async () => {
    const app = await startApp();

    await Promise.all([app.requestConnection(), app.requestConnection()]);
    await app.requestConnection();

    expect(app.getConnection().state).toBe('connected');
    expect(app.getConnectCount()).toBe(1);
  });

  it('stays disconnected after Disconnect when a screen asks', async () => {
    const app = await startApp();
    await app.requestConnection();

    app.connectionManager.disconnect(SERVER_ID);
    await app.requestConnection();

    expect(app.getConnection().state).toBe('disconnected');
  });

  it('remembers Disconnect across a workspace switch', async () => {
    const app = await startApp();
    app.connectionManager.disconnect(SERVER_ID);

    await app.updateSettings({ activeWorkspaceId: null });
    await app.updateSettings({ activeWorkspaceId: 'workspace-1' });
    await app.requestConnection();

    expect(app.getConnectCount()).toBe(0);
  });

  it('does not connect an imported server for a screen', async () => {
    const app = await startApp({ requiresManualConnect: true });

    await app.requestConnection();

    expect(app.getConnectCount()).toBe(0);
  });

  it('treats an imported server like any other once the user has connected it', async () => {
    const app = await startApp({ requiresManualConnect: true });

    app.connectionManager.connect(SERVER_ID);
    await flushPromises();

    expect(app.getConnection().state).toBe('connected');
    expect(app.getServer().requiresManualConnect).toBeUndefined();
  });

  it('does not connect a server of an inactive workspace', async () => {
    const app = await startApp({}, { activeWorkspaceId: null });

    await app.requestConnection();

    expect(app.getConnectCount()).toBe(0);
  });

  it('reports a stored address that is invalid', async () => {
    const app = await startApp({ endpointUrl: 'http://plc' });

    await app.requestConnection();

    expect(app.getConnection()).toMatchObject({
      state: 'error',
      lastError: { reason: 'addressInvalid' },
    });
  });

  it('refuses a request of the previous session after a reconnect', async () => {
    const app = await startApp();
    await app.requestConnection();
    const previousSession = app.connectionManager.getSession(SERVER_ID);

    app.opcUaServer.dropConnections();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(app.getConnection().state).toBe('connected');
    await expect(previousSession?.client.read([])).rejects.toThrow(NotConnectedError);
  });
});

describe('editing', () => {
  it('keeps the session when only the name and the poll interval change', async () => {
    const app = await startApp();
    await app.requestConnection();
    const { session } = app.getConnection();

    await app.updateServer({ name: 'Capper', pollMs: 250 });

    expect(app.getConnection().session).toBe(session);
  });

  it('moves the session to a changed address', async () => {
    const app = await startApp();
    await app.requestConnection();

    await app.updateServer({ endpointUrl: 'opc.tcp://192.168.0.2:4840' });

    expect(app.opcUaServer.requests.connect.at(-1)?.endpointUrl).toBe('opc.tcp://192.168.0.2:4840');
    expect(app.opcUaServer.links.size).toBe(1);
  });

  it('does not connect a disconnected server whose address changes', async () => {
    const app = await startApp();
    app.connectionManager.disconnect(SERVER_ID);

    await app.updateServer({ endpointUrl: 'opc.tcp://192.168.0.2:4840' });

    expect(app.getConnectCount()).toBe(0);
  });
});

describe.each<[string, (app: App) => unknown]>([
  ['connected', () => {}],
  ['waiting for the host', (app) => (app.opcUaServer.reachability = 'timeout')],
  ['waiting to retry', (app) => (app.opcUaServer.reachability = 'portRefused')],
  ['asking for trust', (app) => app.updateSettings({ securityMode: 'secure' })],
])('while %s', (_state, prepareState) => {
  it.each<[string, (app: App) => unknown]>([
    ['Disconnect', (app) => app.connectionManager.disconnect(SERVER_ID)],
    [
      'deleting the server',
      (app) =>
        app.workspaceRepository.updateWorkspace('workspace-1', (document) => ({
          ...document,
          servers: [],
        })),
    ],
    ['switching workspace', (app) => app.updateSettings({ activeWorkspaceId: null })],
    ['stopping', (app) => app.connectionManager.stop()],
  ])('%s leaves no session, prompt or timer', async (_action, runAction) => {
    const app = await startApp();
    app.networkMonitor.stop();
    await prepareState(app);
    await app.requestConnection();

    await runAction(app);
    await flushPromises();

    expect(app.getConnection().state).toBe('disconnected');
    expect(app.opcUaServer.getSessionCount()).toBe(0);
    expect(app.getPrompts()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

it('does not reach the server when Disconnect comes while credentials load', async () => {
  const app = await startApp();

  app.connectionManager.connect(SERVER_ID);
  app.connectionManager.disconnect(SERVER_ID);
  await flushPromises();

  expect(app.getConnectCount()).toBe(0);
});
