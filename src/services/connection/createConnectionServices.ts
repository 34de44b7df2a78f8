import { ClientCertificateManager } from '@/services/certificates/ClientCertificateManager';
import type { Repositories } from '@/services/storage/createRepositories';

import type { AppDependencies } from '../AppDependencies';
import { ConnectionManager } from './ConnectionManager';
import { NetworkMonitor } from './NetworkMonitor';
import { PromptQueue } from './PromptQueue';

export interface ConnectionServices {
  networkMonitor: NetworkMonitor;
  promptQueue: PromptQueue;
  clientCertificateManager: ClientCertificateManager;
  connectionManager: ConnectionManager;
}

/** The caller stops `connectionManager` and `networkMonitor`. */
export async function createConnectionServices(
  { platform, createOpcUaClient }: Pick<AppDependencies, 'platform' | 'createOpcUaClient'>,
  repositories: Repositories,
): Promise<ConnectionServices> {
  const context = { platform, ...repositories };
  const services = {
    networkMonitor: new NetworkMonitor(context),
    promptQueue: new PromptQueue(),
    clientCertificateManager: new ClientCertificateManager(context),
  };
  await services.networkMonitor.start();
  const connectionManager = new ConnectionManager({
    ...context,
    ...services,
    createClient: () => createOpcUaClient(platform),
  });
  return { ...services, connectionManager };
}
