import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../storage';

/** Keeps secrets out of backups and device transfers on iOS. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const nativeSecrets: SecretStore = {
  getSecret: (secretRef) => SecureStore.getItemAsync(secretRef, OPTIONS),
  setSecret: (secretRef, secret) => SecureStore.setItemAsync(secretRef, secret, OPTIONS),
  deleteSecret: (secretRef) => SecureStore.deleteItemAsync(secretRef, OPTIONS),
};
