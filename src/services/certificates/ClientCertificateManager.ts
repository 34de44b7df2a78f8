import type { CertificateBundle } from '@/models/certificates/CertificateBundle';
import type { ClientCertificate } from '@/models/records/certificates';
import type { ApplicationCredentials } from '@/opcua/connectionTypes';
import type { Platform } from '@/platform/Platform';
import type { SettingsRepository } from '@/services/storage/SettingsRepository';

import { loadCertificateCredentials, storeCertificateKey } from './storedCertificates';

interface ClientCertificateContext {
  platform: Pick<Platform, 'crypto' | 'secrets'>;
  settingsRepository: SettingsRepository;
}

/** The one certificate by which every server knows this app. Only the user replaces it. */
export class ClientCertificateManager {
  private pendingGeneration: Promise<ClientCertificate> | null = null;

  constructor(private readonly context: ClientCertificateContext) {}

  /** Generates the certificate if none exists. Resolves to `null` when its key is missing. */
  async loadCredentials(): Promise<ApplicationCredentials | null> {
    const certificate = this.getCertificate() ?? (await this.generateCertificate());
    const credentials = await loadCertificateCredentials(
      this.context.platform.secrets,
      certificate,
    );
    return credentials && { ...credentials, applicationUri: certificate.applicationUri ?? '' };
  }

  /** Replaces the certificate with a new self-signed one. Concurrent calls share one result. */
  generateCertificate(): Promise<ClientCertificate> {
    this.pendingGeneration ??= this.runGeneration().finally(() => (this.pendingGeneration = null));
    return this.pendingGeneration;
  }

  async replaceCertificate(bundle: CertificateBundle): Promise<ClientCertificate> {
    const clientCertificate = await storeCertificateKey(this.context.platform, bundle);
    this.context.settingsRepository.updateSettings({ clientCertificate });
    return clientCertificate;
  }

  private getCertificate(): ClientCertificate | null {
    return this.context.settingsRepository.store.getState().clientCertificate;
  }

  private async runGeneration(): Promise<ClientCertificate> {
    const previous = this.getCertificate();
    const { createSelfSignedCertificate } = await import('./x509/createSelfSignedCertificate');
    const bundle = await createSelfSignedCertificate(this.context.platform.crypto);
    const current = this.getCertificate();
    // A certificate that the user imported meanwhile is kept.
    return current && current !== previous ? current : this.replaceCertificate(bundle);
  }
}
