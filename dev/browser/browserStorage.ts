import type { KeyValueStorage, SecretStore } from '@/platform/storage';

export const STORAGE_KEY_PREFIX = 'storage:';
export const SECRET_KEY_PREFIX = 'secret:';

export const browserStorage: KeyValueStorage = {
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
      .map((key) => key.slice(STORAGE_KEY_PREFIX.length)),
  getItem: async (key) => localStorage.getItem(STORAGE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(STORAGE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(STORAGE_KEY_PREFIX + key),
};

/** Unencrypted: a browser has no keychain. */
export const browserSecrets: SecretStore = {
  getSecret: async (secretRef) => localStorage.getItem(SECRET_KEY_PREFIX + secretRef),
  setSecret: async (secretRef, secret) =>
    localStorage.setItem(SECRET_KEY_PREFIX + secretRef, secret),
  deleteSecret: async (secretRef) => localStorage.removeItem(SECRET_KEY_PREFIX + secretRef),
};
