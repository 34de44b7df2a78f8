import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { Uniwind } from 'uniwind';

import { DependenciesContext } from '@/hooks/useDependencies';
import type { AppDependencies } from '@/services/AppDependencies';
import { ThemeColorsProvider } from '@/styles/themeColors';

interface AppProvidersProps extends PropsWithChildren {
  dependencies: AppDependencies;
}

/** The providers around the router, which the error boundary needs as well as the screens. */
export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaListener onChange={({ insets }) => Uniwind.updateInsets(insets)}>
          <KeyboardProvider>
            <ThemeColorsProvider>{children}</ThemeColorsProvider>
          </KeyboardProvider>
        </SafeAreaListener>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
