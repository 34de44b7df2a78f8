import { createContext, use } from 'react';

import type { Platform } from '@/platform/Platform';
import type { AppDependencies } from '@/services/AppDependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependenciesContext ancestor');
  }
  return dependencies;
}

export function usePlatform(): Platform {
  return useDependencies().platform;
}
