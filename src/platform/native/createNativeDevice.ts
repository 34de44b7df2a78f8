import { setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceProvider, HapticKind } from '../device';

const HAPTIC_FUNCTIONS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** On Android, the functions above run the vibrator even when touch feedback is turned off. */
function playHaptic(kind: HapticKind): Promise<void> {
  const isTouchFeedback = kind === 'selection' || kind === 'impact';
  return Platform.OS === 'android' && isTouchFeedback
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : HAPTIC_FUNCTIONS[kind]();
}

/** Haptics and wake locks fail without a vibrator or a current activity; the app needs neither. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}

export function createNativeDevice(): DeviceProvider {
  let nextWakeLockId = 1;
  return {
    playHaptic: (kind) => ignoreRejection(playHaptic(kind)),

    async copyText(text) {
      await setStringAsync(text);
    },

    acquireWakeLock() {
      // The display stays on until every tag is deactivated.
      const tag = `wakeLock-${nextWakeLockId++}`;
      ignoreRejection(activateKeepAwakeAsync(tag));
      return () => ignoreRejection(deactivateKeepAwake(tag));
    },

    getDigitGroupingSeparator: () => getLocales()[0].digitGroupingSeparator ?? ',',
  };
}
