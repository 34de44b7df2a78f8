import { findTrustedServer } from '@/models/connection/trust';
import type { TrustedServer } from '@/models/records/certificates';
import type { SettingsRepository } from '@/services/storage/SettingsRepository';

/**
 * Pins a certificate that the user accepted. It never replaces a record, because only the user
 * deletes one, and it records nothing in development mode.
 */
export function saveTrust(
  settingsRepository: SettingsRepository,
  record: Omit<TrustedServer, 'firstSeen'>,
): void {
  const settings = settingsRepository.store.getState();
  if (settings.securityMode === 'secure' && !findTrustedServer(settings, record.endpointUrl)) {
    const firstSeen = new Date().toISOString();
    settingsRepository.updateSettings({
      trustedServers: [...settings.trustedServers, { ...record, firstSeen }],
    });
  }
}

export function deleteTrust(settingsRepository: SettingsRepository, trustKey: string): void {
  const { trustedServers } = settingsRepository.store.getState();
  settingsRepository.updateSettings({
    trustedServers: trustedServers.filter(({ endpointUrl }) => endpointUrl !== trustKey),
  });
}
