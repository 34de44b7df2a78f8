import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { ServicesContext } from '@/hooks/useServices';
import { createServices, type Services } from '@/services/createServices';
import { FONT_ASSETS } from '@/styles/fonts';

import { ErrorScreen } from './ErrorScreen';

type StartResult = { services: Services } | { error: unknown };

/** Keeps the splash screen until the fonts and records have loaded, then provides the services. */
export function AppLoader({ children }: PropsWithChildren): ReactElement | null {
  const dependencies = useDependencies();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [result, setResult] = useState<StartResult | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const servicesPromise = createServices(dependencies);
    servicesPromise.then(
      (services) => setResult({ services }),
      (error: unknown) => setResult({ error }),
    );
    return () => {
      servicesPromise.then(
        (services) => services.stop(),
        () => undefined,
      );
    };
  }, [dependencies, attemptIndex]);

  const isReady = result !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if ('error' in result) {
    return (
      <ErrorScreen
        title="Your workspaces could not be read"
        message="Nothing was changed. Free some storage on this phone, then try again."
        error={result.error}
        onRetry={() => setAttemptIndex(attemptIndex + 1)}
      />
    );
  }
  return <ServicesContext value={result.services}>{children}</ServicesContext>;
}
