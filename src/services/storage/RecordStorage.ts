import type { z } from 'zod';

import { parseVersionedJson } from '@/models/versionedJson';
import type { Platform } from '@/platform/Platform';
import { createStorageStore, type UnreadableEntry } from '@/stores/storageStore';

interface PendingWrite {
  /** `null` removes the key. */
  text: string | null;
  /** Secrets that the stored text may refer to and `text` does not. */
  obsoleteSecretRefs: string[];
}

interface SecretRefChange {
  previous: string[];
  next: string[];
}

/**
 * Reads and writes JSON entries. Writes run one at a time and only the latest text of a key is
 * written. A failed write stays pending, and an entry that did not load is never overwritten.
 */
export class RecordStorage {
  readonly store = createStorageStore();
  private readonly pendingWrites = new Map<string, PendingWrite>();
  private flushQueue = Promise.resolve();

  constructor(private readonly platform: Pick<Platform, 'storage' | 'secrets'>) {}

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.platform.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** Resolves to `null` for a missing entry, and for an unreadable one after reporting it. */
  async readEntry<T>(key: string, schema: z.ZodType<T>, schemaVersion: number): Promise<T | null> {
    let text: string | null;
    try {
      text = await this.platform.storage.getItem(key);
    } catch {
      this.setUnreadableEntry(key, { key, reason: 'readFailed', text: null });
      return null;
    }
    const result =
      text === null ? { value: null } : parseVersionedJson(text, schema, schemaVersion);
    if ('fault' in result) {
      const reason = result.fault.kind === 'newerVersion' ? 'newerVersion' : 'corrupt';
      this.setUnreadableEntry(key, { key, reason, text });
      return null;
    }
    this.setUnreadableEntry(key, null);
    return result.value;
  }

  /**
   * Schedules a write of `text`, or the removal of `key` when `text` is `null`. Secrets that the
   * entry no longer refers to are deleted only after the write has succeeded.
   */
  writeEntry(key: string, text: string | null, secretRefs: SecretRefChange): void {
    const obsoleteSecretRefs = [
      ...(this.pendingWrites.get(key)?.obsoleteSecretRefs ?? []),
      ...secretRefs.previous,
    ].filter((secretRef) => !secretRefs.next.includes(secretRef));
    this.pendingWrites.set(key, { text, obsoleteSecretRefs });
    void this.flushWrites();
  }

  /** Attempts every pending write. Never rejects: `hasFailedWrite` holds the outcome. */
  flushWrites(): Promise<void> {
    this.flushQueue = this.flushQueue.then(async () => {
      let hasFailedWrite = false;
      for (const [key, write] of [...this.pendingWrites]) {
        await this.executeWrite(key, write).catch(() => (hasFailedWrite = true));
      }
      this.store.setState({ hasFailedWrite });
    });
    return this.flushQueue;
  }

  async deleteUnreadableEntry(key: string): Promise<void> {
    await this.platform.storage.removeItem(key);
    this.setUnreadableEntry(key, null);
    await this.flushWrites();
  }

  private async executeWrite(key: string, write: PendingWrite): Promise<void> {
    const { storage, secrets } = this.platform;
    if (this.store.getState().unreadableEntries.some((entry) => entry.key === key)) {
      throw new Error(`key ${key} holds an unreadable entry`);
    }
    await (write.text === null ? storage.removeItem(key) : storage.setItem(key, write.text));
    if (this.pendingWrites.get(key) === write) {
      this.pendingWrites.delete(key);
      // An undeleted secret is unreachable from any record, so a failure here loses nothing.
      await Promise.allSettled(write.obsoleteSecretRefs.map((ref) => secrets.deleteSecret(ref)));
    }
  }

  private setUnreadableEntry(key: string, entry: UnreadableEntry | null): void {
    const others = this.store.getState().unreadableEntries.filter((other) => other.key !== key);
    this.store.setState({ unreadableEntries: entry ? [...others, entry] : others });
  }
}
