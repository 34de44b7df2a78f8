import type { OpcUaClient } from '@/opcua/OpcUaClient';
import type { Platform } from '@/platform/Platform';
import { createConnectionServices } from '@/services/connection/createConnectionServices';
import { createRepositories } from '@/services/storage/createRepositories';

import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { FakeOpcUaClient } from '../../dev/fakes/FakeOpcUaClient';
import { FakeOpcUaServer } from '../../dev/fakes/FakeOpcUaServer';

/**
 * Starts the repositories and the connection services on `platform`, without screens. Clients
 * connect to the returned `opcUaServer` unless `createOpcUaClient` is given.
 */
export async function startConnectionServices(
  platform: FakePlatform,
  createOpcUaClient?: (platform: Platform) => OpcUaClient,
) {
  const opcUaServer = new FakeOpcUaServer();
  const repositories = await createRepositories(platform);
  const services = await createConnectionServices(
    { platform, createOpcUaClient: createOpcUaClient ?? (() => new FakeOpcUaClient(opcUaServer)) },
    repositories,
  );

  function stop() {
    services.connectionManager.stop();
    services.networkMonitor.stop();
  }

  return { platform, opcUaServer, ...repositories, ...services, stop };
}
