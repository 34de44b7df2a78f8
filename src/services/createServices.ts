import type { Platform } from '@/platform/Platform';

import type { AppDependencies } from './AppDependencies';
import {
  type ConnectionServices,
  createConnectionServices,
} from './connection/createConnectionServices';
import { EventMonitor } from './events/EventMonitor';
import { PubSubReceiver } from './pubsub/PubSubReceiver';
import { createRepositories, type Repositories } from './storage/createRepositories';

export interface Services extends Repositories, ConnectionServices {
  platform: Platform;
  eventMonitor: EventMonitor;
  pubSubReceiver: PubSubReceiver;
  /** Closes every connection and cancels every timer. */
  stop(): void;
}

/** Loads the stored records and starts the long-running services. */
export async function createServices(dependencies: AppDependencies): Promise<Services> {
  const { platform } = dependencies;
  const repositories = await createRepositories(platform);
  const connectionServices = await createConnectionServices(dependencies, repositories);
  const context = { platform, ...repositories, ...connectionServices };
  const eventMonitor = new EventMonitor(context);
  const transport = dependencies.createPubSubTransport(platform);
  const pubSubReceiver = new PubSubReceiver({ ...context, transport });

  function stop(): void {
    eventMonitor.stop();
    pubSubReceiver.stop();
    context.connectionManager.stop();
    context.networkMonitor.stop();
  }

  return { ...context, eventMonitor, pubSubReceiver, stop };
}
