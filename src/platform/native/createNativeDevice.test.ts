import * as Haptics from 'expo-haptics';

import { createNativeDevice } from './createNativeDevice';

const mockActiveTags = new Set();

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(() => Promise.reject(new Error('no vibrator'))),
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  AndroidHaptics: { Virtual_Key: 'virtual-key' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ digitGroupingSeparator: '.' }, { digitGroupingSeparator: ',' }],
}));

it('keeps the display on until the last wake lock is released', () => {
  const device = createNativeDevice();
  const releaseFirstLock = device.acquireWakeLock();
  const releaseSecondLock = device.acquireWakeLock();

  releaseFirstLock();
  expect(mockActiveTags.size).toBe(1);
  releaseSecondLock();
  expect(mockActiveTags.size).toBe(0);
});

it.each(['success', 'warning', 'error'])('plays the %s notification haptic', (kind) => {
  createNativeDevice().playHaptic(kind);

  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(kind);
});

it.each(['selection', 'impact'])('plays the %s haptic as touch feedback on Android', (kind) => {
  jest.mocked(Haptics.performAndroidHapticsAsync).mockClear();

  createNativeDevice().playHaptic(kind);

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
});

it('uses the digit grouping of the preferred locale', () => {
  expect(createNativeDevice().getDigitGroupingSeparator()).toBe('.');
});
