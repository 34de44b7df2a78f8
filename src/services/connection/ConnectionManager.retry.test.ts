import { FAKE_ETHERNET_INTERFACE } from '../../../dev/fakes/FakeNetwork';
import { CELLULAR_INTERFACE, WIFI_INTERFACE } from '../../../tests/support/connectionFixtures';
import {
  flushPromises,
  SERVER_ID,
  setUpConnectionTests,
} from '../../../tests/support/setUpConnectionTests';

const startApp = setUpConnectionTests();

async function startConnectedApp(interfaces = [WIFI_INTERFACE, FAKE_ETHERNET_INTERFACE]) {
  const app = await startApp();
  app.platform.network.setInterfaces(interfaces);
  await flushPromises();
  await app.requestConnection();
  return app;
}

describe('backoff', () => {
  it('waits 1, 2, 4, 8, 16, 30 and 30 s', async () => {
    const app = await startApp();
    app.opcUaServer.reachability = 'portRefused';
    await app.requestConnection();

    for (const delayMs of [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]) {
      const connectCount = app.getConnectCount();
      await jest.advanceTimersByTimeAsync(delayMs - 1);
      expect(app.getConnectCount()).toBe(connectCount);
      await jest.advanceTimersByTimeAsync(1);
      expect(app.getConnectCount()).toBe(connectCount + 1);
    }
  });

  it('reports an unreachable host after 10 s', async () => {
    const app = await startApp();
    app.opcUaServer.reachability = 'timeout';
    await app.requestConnection();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.getConnection()).toMatchObject({
      state: 'reconnecting',
      lastError: { stage: 'tcp', reason: 'timeout' },
    });
  });

  it('starts at 1 s again after a successful connect', async () => {
    const app = await startApp();
    app.opcUaServer.reachability = 'portRefused';
    await app.requestConnection();
    await jest.advanceTimersByTimeAsync(20_000);
    app.opcUaServer.reachability = 'reachable';
    await jest.advanceTimersByTimeAsync(20_000);

    app.opcUaServer.dropConnections();

    expect(app.getConnection().retryAtMs).toBe(performance.now() + 1_000);
  });

  it('ends in the error state without autoReconnect', async () => {
    const app = await startApp({ autoReconnect: false });
    await app.requestConnection();

    app.opcUaServer.dropConnections();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getConnection()).toMatchObject({
      state: 'error',
      lastError: { reason: 'connectionLost' },
    });
  });

  it('stops when autoReconnect is switched off', async () => {
    const app = await startApp();
    app.opcUaServer.reachability = 'portRefused';
    await app.requestConnection();

    await app.updateServer({ autoReconnect: false });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getConnectCount()).toBe(1);
  });

  it('connects by itself once the server trusts the client certificate', async () => {
    const app = await startApp({ securityPolicy: 'Basic256Sha256', messageMode: 'Sign' });
    app.opcUaServer.rejectsClientCertificates = true;
    await app.requestConnection();

    app.opcUaServer.rejectsClientCertificates = false;
    await jest.advanceTimersByTimeAsync(1_000);

    expect(app.getConnection()).toMatchObject({
      state: 'connected',
      lastError: { reason: 'clientCertificateRejected' },
    });
  });
});

describe('link', () => {
  it('does not move to Wi-Fi when the adapter is unplugged', async () => {
    const app = await startConnectedApp();

    app.platform.network.unplugInterface();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getConnection()).toMatchObject({
      state: 'reconnecting',
      session: null,
      lastError: { reason: 'interfaceDown' },
    });
    expect(app.getConnectCount()).toBe(1);
  });

  it('does not move to Wi-Fi when the login is edited while the adapter is unplugged', async () => {
    const app = await startConnectedApp();
    app.platform.network.unplugInterface();
    await flushPromises();

    await app.updateServer({ authType: 'certificate' });

    expect(app.getConnection().lastError?.reason).toBe('interfaceDown');
  });

  it('moves to Wi-Fi after Disconnect and Connect', async () => {
    const app = await startConnectedApp();
    app.platform.network.unplugInterface();
    await flushPromises();

    app.connectionManager.disconnect(SERVER_ID);
    app.connectionManager.connect(SERVER_ID);
    await flushPromises();

    expect(app.getConnection()).toMatchObject({
      state: 'connected',
      networkInterface: WIFI_INTERFACE,
    });
  });

  it('keeps the session when another interface goes down', async () => {
    const app = await startConnectedApp();
    const { session } = app.getConnection();

    app.platform.network.unplugInterface(WIFI_INTERFACE.name);
    await flushPromises();

    expect(app.getConnection().session).toBe(session);
  });

  it('retries at once when the adapter is plugged in again', async () => {
    const app = await startConnectedApp();
    app.platform.network.unplugInterface();
    await jest.advanceTimersByTimeAsync(40_000);

    app.platform.network.replugInterface();
    await flushPromises();

    expect(app.getConnection().state).toBe('connected');
  });

  it('moves a pending attempt to an adapter that is plugged in', async () => {
    const app = await startApp();
    app.platform.network.setInterfaces([CELLULAR_INTERFACE]);
    await flushPromises();
    app.opcUaServer.holdNextRequest('connect');
    await app.requestConnection();

    app.platform.network.setInterfaces([CELLULAR_INTERFACE, FAKE_ETHERNET_INTERFACE]);
    await flushPromises();

    expect(app.getConnection()).toMatchObject({
      state: 'connected',
      networkInterface: FAKE_ETHERNET_INTERFACE,
    });
  });

  it.each([
    ['noInterface', []],
    ['noAddress', [{ ...FAKE_ETHERNET_INTERFACE, addresses: [] }]],
  ])('reports %s without opening a socket', async (reason, interfaces) => {
    const app = await startConnectedApp(interfaces);

    expect(app.getConnection().lastError).toMatchObject({ stage: 'network', reason });
    expect(app.getConnectCount()).toBe(0);
  });
});

describe('background', () => {
  it('closes the socket and runs no timer', async () => {
    const app = await startConnectedApp();

    app.platform.appState.setForeground(false);
    await flushPromises();

    expect(app.getConnection().session).toBeNull();
    expect(app.opcUaServer.links.size).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it.each([true, false])(
    'resumes at once in the foreground with autoReconnect %s',
    async (autoReconnect) => {
      const app = await startApp({ autoReconnect });
      await app.requestConnection();
      app.platform.appState.setForeground(false);

      app.platform.appState.setForeground(true);
      await flushPromises();

      expect(app.getConnection().state).toBe('connected');
    },
  );

  it('keeps an open prompt', async () => {
    const app = await startApp({ authType: 'username', username: 'maintenance' });
    await app.requestConnection();
    const [prompt] = app.getPrompts();

    app.platform.appState.setForeground(false);
    app.platform.appState.setForeground(true);
    await flushPromises();

    expect(app.getPrompts()).toEqual([prompt]);
  });
});
