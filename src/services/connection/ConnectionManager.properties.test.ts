import fc from 'fast-check';

import { decideTrust } from '@/models/connection/trust';

import {
  flushPromises,
  SERVER_ID,
  setUpConnectionTests,
} from '../../../tests/support/setUpConnectionTests';

const startApp = setUpConnectionTests();
type App = Awaited<ReturnType<typeof startApp>>;

/** Only `passTime` and `flushPromises` are awaited, so the other events interrupt pending work. */
const EVENTS: Record<string, (app: App) => unknown> = {
  passTime: () => jest.advanceTimersByTimeAsync(3_000),
  flushPromises,
  requestConnection: (app) => app.connectionManager.requestConnection(SERVER_ID),
  connect: (app) => app.connectionManager.connect(SERVER_ID),
  disconnect: (app) => app.connectionManager.disconnect(SERVER_ID),
  acceptPrompt: (app) => app.getPrompts()[0]?.answer(true as never),
  cancelPrompt: (app) => app.getPrompts()[0]?.answer(null),
  enableSecureMode: (app) => app.settingsRepository.updateSettings({ securityMode: 'secure' }),
  disableSecureMode: (app) =>
    app.settingsRepository.updateSettings({ securityMode: 'development' }),
  deleteTrust: (app) => app.settingsRepository.updateSettings({ trustedServers: [] }),
  replaceCertificate: (app) => {
    app.opcUaServer.certificate &&= {
      ...app.opcUaServer.certificate,
      thumbprintSha1: 'B'.repeat(40),
    };
  },
  dropConnections: (app) => app.opcUaServer.dropConnections(),
  unplugAdapter: (app) => app.platform.network.unplugInterface(),
  replugAdapter: (app) => app.platform.network.replugInterface(),
  toggleForeground: ({ platform: { appState } }) =>
    appState.setForeground(!appState.isForeground()),
};

/** Starts connected, applies random events, and calls `checkApp` with the result. */
function checkEventSequences(checkApp: (app: App) => void | Promise<void>) {
  const eventSequences = fc.array(fc.constantFrom(...Object.keys(EVENTS)), {
    maxLength: 20,
    size: 'max',
  });
  const property = fc.asyncProperty(eventSequences, async (eventNames) => {
    const app = await startApp();
    await app.requestConnection();
    try {
      for (const eventName of eventNames) await EVENTS[eventName](app);
      await checkApp(app);
    } finally {
      app.stop();
    }
  });
  return fc.assert(property, { seed: 4840, numRuns: 20 });
}

it('never holds a session with a server that the settings do not trust', () =>
  checkEventSequences(async (app) => {
    await flushPromises();

    const thumbprint = app.getConnection().session?.info.serverCertificate?.thumbprintSha1;
    const decision =
      thumbprint && decideTrust(app.getSettings(), app.getServer().endpointUrl, thumbprint);
    expect([undefined, 'accept']).toContain(decision);
  }));

it('has an open link exactly while it is connected', () =>
  checkEventSequences(async (app) => {
    await flushPromises();

    expect(app.opcUaServer.links.size).toBe(app.getConnection().state === 'connected' ? 1 : 0);
  }));

it('finishes connecting once nothing prevents it', () =>
  checkEventSequences(async (app) => {
    app.platform.network.replugInterface();
    if (!app.platform.appState.isForeground()) app.platform.appState.setForeground(true);
    await app.updateSettings({ securityMode: 'development' });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(['connected', 'disconnected']).toContain(app.getConnection().state);
  }));

it('leaves no session, prompt or timer when it stops', () =>
  checkEventSequences(async (app) => {
    app.stop();
    await flushPromises();

    expect([
      app.opcUaServer.getSessionCount(),
      app.getPrompts().length,
      jest.getTimerCount(),
    ]).toEqual([0, 0, 0]);
  }));
