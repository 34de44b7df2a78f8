import * as SecureStore from 'expo-secure-store';

import { nativeSecrets } from './nativeSecrets';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setItemAsync: jest.fn(),
}));

it('stores a secret for this device only', async () => {
  await nativeSecrets.setSecret('ref-1', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('ref-1', 'secret', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});
