import type { KeyValueStorage, SecretStore } from '@/platform/storage';

/** An inspectable map whose reads and writes can be made to fail. */
class FallibleMap {
  readonly entries = new Map<string, string>();
  shouldFailReads = false;
  shouldFailWrites = false;

  protected getReadableEntries(): ReadonlyMap<string, string> {
    if (this.shouldFailReads) throw new Error('read rejected because shouldFailReads is true');
    return this.entries;
  }

  protected getWritableEntries(): Map<string, string> {
    if (this.shouldFailWrites) throw new Error('write rejected because shouldFailWrites is true');
    return this.entries;
  }
}

export class FakeStorage extends FallibleMap implements KeyValueStorage {
  async getAllKeys(): Promise<readonly string[]> {
    return [...this.getReadableEntries().keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.getReadableEntries().get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.getWritableEntries().set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.getWritableEntries().delete(key);
  }
}

export class FakeSecretStore extends FallibleMap implements SecretStore {
  async getSecret(secretRef: string): Promise<string | null> {
    return this.getReadableEntries().get(secretRef) ?? null;
  }

  async setSecret(secretRef: string, secret: string): Promise<void> {
    // expo-secure-store applies the same rule on the phone.
    if (!/^[\w.-]+$/.test(secretRef)) throw new Error(`secretRef "${secretRef}" is invalid`);
    this.getWritableEntries().set(secretRef, secret);
  }

  async deleteSecret(secretRef: string): Promise<void> {
    this.getWritableEntries().delete(secretRef);
  }
}
