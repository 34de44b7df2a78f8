import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { usePlatform } from './useDependencies';

/** Keeps the display on while the calling screen has focus and `isEnabled` is true. */
export function useWakeLock(isEnabled = true): void {
  const { device } = usePlatform();
  useFocusEffect(
    useCallback(() => (isEnabled ? device.acquireWakeLock() : undefined), [device, isEnabled]),
  );
}
