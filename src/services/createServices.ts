import type { Platform } from '@/platform/Platform';

import type { AppDependencies } from './AppDependencies';
import { createRepositories, type Repositories } from './storage/createRepositories';

export interface Services extends Repositories {
  platform: Platform;
  /** Closes every connection and cancels every timer. */
  stop(): void;
}

/** Loads the stored records and starts the long-running services. */
export async function createServices(dependencies: AppDependencies): Promise<Services> {
  const { platform } = dependencies;
  const repositories = await createRepositories(platform);
  return { platform, ...repositories, stop: () => undefined };
}
