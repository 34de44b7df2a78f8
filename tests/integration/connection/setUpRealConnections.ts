import type { Server } from '@/models/records/server';
import type { Settings } from '@/models/records/settings';
import { createOpcUaClient } from '@/opcua/createOpcUaClient';
import { type ConnectionState, DISCONNECTED_STATE } from '@/stores/connectionStore';

import { FakeNetwork, LOOPBACK_INTERFACE } from '../../../dev/fakes/FakeNetwork';
import { nodeTcp } from '../../../dev/node/nodeTcp';
import { createSeededPlatform } from '../../support/createSeededPlatform';
import { FaultProxy } from '../../support/FaultProxy';
import { startConnectionServices } from '../../support/startConnectionServices';
import { type Simulator, startSimulator } from '../../support/startSimulator';
import { waitUntil } from '../../support/waitUntil';
import { createTestServer, createTestWorkspace } from '../../support/workspaceFixtures';

/** These tests run on real timers, which must not expire on a slow machine. */
const TIMEOUTS = { connectTimeoutMs: 60_000, closeTimeoutMs: 15_000 };

/**
 * Starts one simulator for the file. The returned function starts the services with the real
 * client and one server, whose address is a fault proxy in front of the simulator.
 */
export function setUpRealConnections() {
  let simulator: Simulator;
  let stopApp = async () => {};

  beforeAll(async () => {
    simulator = await startSimulator();
  });
  afterEach(() => stopApp());
  afterAll(() => simulator.stop());

  return async (overrides: Partial<Server> = {}, settings: Partial<Settings> = {}) => {
    const proxy = await FaultProxy.start(simulator.port);
    const server = createTestServer({ endpointUrl: proxy.endpointUrl, ...overrides });
    const platform = createSeededPlatform(
      [createTestWorkspace({ servers: [server] })],
      { securityMode: 'development', ...settings },
      { tcp: nodeTcp, network: new FakeNetwork([LOOPBACK_INTERFACE]) },
    );
    const services = await startConnectionServices(platform, () =>
      createOpcUaClient(platform, TIMEOUTS),
    );
    const getConnection = (serverId = server.id) =>
      services.connectionManager.store.getState().connections[serverId] ?? DISCONNECTED_STATE;
    const waitForState = (state: ConnectionState['state'], serverId?: string) =>
      waitUntil(() => getConnection(serverId).state === state, 40_000);

    stopApp = async () => {
      services.stop();
      await waitUntil(() => proxy.clientSocketCount === 0);
      await proxy.stop();
      await simulator.deleteSessions();
    };
    return {
      ...services,
      simulator,
      proxy,
      server,
      getConnection,
      waitForState,
      async connectUntil(state: ConnectionState['state']) {
        services.connectionManager.connect(server.id);
        await waitForState(state);
      },
    };
  };
}
