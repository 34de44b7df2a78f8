import '@/styles/index.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/layout/AppProviders';
import type { AppDependencies } from '@/services/AppDependencies';

const routeContext = require.context('../app', true, /\.tsx$/);

/** The composition root. Each entry point calls it once with its own adapters. */
export function registerApp(dependencies: AppDependencies): void {
  function App(): ReactElement {
    return (
      <AppProviders dependencies={dependencies}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
