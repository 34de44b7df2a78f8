import { AppState } from 'react-native';

import type { AppStateProvider } from '../device';

export const nativeAppState: AppStateProvider = {
  // iOS reports `inactive` during its local-network prompt and in the app switcher.
  isForeground: () => AppState.currentState !== 'background',

  subscribeToChanges(listener) {
    let wasForeground = nativeAppState.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
