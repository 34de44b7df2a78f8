/** Persistent storage for records. Every method rejects when the device fails the operation. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  /** Replaces the value of one key atomically. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The device's keychain. A `secretRef` consists of ASCII letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  /** Resolves to `null` for a missing secret, which is normal after a reinstallation. */
  getSecret(secretRef: string): Promise<string | null>;
  setSecret(secretRef: string, secret: string): Promise<void>;
  deleteSecret(secretRef: string): Promise<void>;
}
