import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { AttributeId } from '@/opcua/serviceTypes';
import { updateServerRecord } from '@/services/connection/updateServerRecord';

import { setUpRealConnections } from './setUpRealConnections';
import { waitUntil } from '../../support/waitUntil';
import { createTestServer } from '../../support/workspaceFixtures';

const startApp = setUpRealConnections();
type App = Awaited<ReturnType<typeof startApp>>;

it('reads again after a server restart', async () => {
  const app = await startApp();
  await app.connectUntil('connected');

  await app.simulator.stop();
  await app.waitForState('reconnecting');
  await app.simulator.restart();
  await app.waitForState('connected');

  const item = { nodeId: NodeIds.Server_ServerStatus_State, attributeId: AttributeId.Value };
  expect(await app.getConnection().session?.client.read([item])).toMatchObject([
    { statusCode: StatusCodes.Good },
  ]);
});

it('reuses the server session after the adapter is plugged in again', async () => {
  const app = await startApp();
  await app.connectUntil('connected');

  app.platform.network.unplugInterface();
  await app.waitForState('reconnecting');
  app.platform.network.replugInterface();
  await app.waitForState('connected');

  expect(app.proxy.getRequests('CreateSession')).toHaveLength(1);
});

it('connects one server while another does not answer', async () => {
  const app = await startApp();
  const reachableServer = createTestServer({
    id: 'server-2',
    endpointUrl: app.simulator.endpointUrl,
  });
  app.workspaceRepository.updateWorkspace('workspace-1', (document) => ({
    ...document,
    servers: [...document.servers, reachableServer],
  }));
  app.proxy.dropTraffic();
  await app.connectUntil('connecting');

  app.connectionManager.connect(reachableServer.id);
  await app.waitForState('connected', reachableServer.id);

  expect(app.getConnection().state).toBe('connecting');
});

describe.each<[string, (app: App) => Promise<(() => void) | void>]>([
  ['connected', (app) => app.connectUntil('connected')],
  [
    'waiting for the CreateSession response',
    (app) => {
      app.connectionManager.connect(app.server.id);
      return app.proxy.stallResponses(({ name }) => name === 'CreateSession');
    },
  ],
  [
    'waiting to retry after a reset',
    async (app) => {
      await app.connectUntil('connected');
      app.proxy.resetConnections();
      await app.waitForState('reconnecting');
    },
  ],
])('while %s', (_state, enterState) => {
  it.each<[string, (app: App) => void]>([
    ['Disconnect', (app) => app.connectionManager.disconnect(app.server.id)],
    ['deleting the workspace', (app) => app.workspaceRepository.deleteWorkspace('workspace-1')],
    [
      'switching workspace',
      (app) => app.settingsRepository.updateSettings({ activeWorkspaceId: null }),
    ],
  ])('%s leaves no socket or server session', async (_action, runAction) => {
    const app = await startApp();
    const resumeResponses = await enterState(app);
    expect(await app.simulator.getSessionCount()).toBe(1);

    runAction(app);
    resumeResponses?.();

    await waitUntil(async () => (await app.simulator.getSessionCount()) === 0);
    await waitUntil(() => app.proxy.clientSocketCount === 0);
  });

  it('editing the address leaves only the new session', async () => {
    const app = await startApp();
    const resumeResponses = await enterState(app);

    updateServerRecord(app.workspaceRepository, app.server, {
      endpointUrl: app.simulator.endpointUrl,
    });
    resumeResponses?.();
    await app.waitForState('connected');

    await waitUntil(() => app.proxy.clientSocketCount === 0);
    expect(await app.simulator.getSessionCount()).toBe(1);
  });
});
