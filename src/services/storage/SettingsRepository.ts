import { type Settings, SETTINGS_SCHEMA_VERSION, settingsSchema } from '@/models/records/settings';
import { createSettingsStore } from '@/stores/settingsStore';

import type { RecordStorage } from './RecordStorage';
import { SETTINGS_KEY } from './storageKeys';

function getSecretRefs({ clientCertificate }: Settings): string[] {
  return clientCertificate ? [clientCertificate.keyRef] : [];
}

/** Holds the device's settings in memory and saves each change. */
export class SettingsRepository {
  readonly store = createSettingsStore();

  constructor(private readonly recordStorage: RecordStorage) {}

  async loadSettings(): Promise<void> {
    const settings = await this.recordStorage.readEntry(
      SETTINGS_KEY,
      settingsSchema,
      SETTINGS_SCHEMA_VERSION,
    );
    if (settings) {
      this.store.setState(settings);
    }
  }

  /** Replacing `clientCertificate` deletes the previous private key once the save has succeeded. */
  updateSettings(changes: Partial<Settings>): void {
    const previous = this.store.getState();
    const next = settingsSchema.parse({ ...previous, ...changes });
    this.recordStorage.writeEntry(SETTINGS_KEY, JSON.stringify(next), {
      previous: getSecretRefs(previous),
      next: getSecretRefs(next),
    });
    this.store.setState(changes);
  }
}
