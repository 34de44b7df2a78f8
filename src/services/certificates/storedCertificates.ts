import { base64 } from '@scure/base';

import { concatBytes } from '@/lib/bytes';
import type { CertificateBundle } from '@/models/certificates/CertificateBundle';
import type { ClientCertificate } from '@/models/records/certificates';
import type { CertificateCredentials } from '@/opcua/connectionTypes';
import type { FileProvider } from '@/platform/files';
import type { Platform } from '@/platform/Platform';
import type { SecretStore } from '@/platform/storage';
import { storeSecret } from '@/services/storage/storeSecret';

/** Decodes the PEM that the app wrote itself, so that connecting does not load node-forge. */
export function decodeCertificateChain(certPem: string): [Uint8Array, ...Uint8Array[]] {
  const blocks = [...certPem.matchAll(/-----BEGIN CERTIFICATE-----([^-]+)/g)];
  const [leaf, ...issuers] = blocks.map(([, body = '']) => base64.decode(body.replace(/\s/g, '')));
  if (!leaf) throw new Error('certPem has no CERTIFICATE block');
  return [leaf, ...issuers];
}

/** Stores the private key under a new reference, and returns the record to save. */
export async function storeCertificateKey(
  platform: Pick<Platform, 'crypto' | 'secrets'>,
  { privateKeyPem, ...certificate }: CertificateBundle,
): Promise<ClientCertificate> {
  return { ...certificate, keyRef: await storeSecret(platform, privateKeyPem) };
}

/** Resolves to `null` when the private key is missing. */
export async function loadCertificateCredentials(
  secrets: SecretStore,
  { certPem, keyRef }: ClientCertificate,
): Promise<CertificateCredentials | null> {
  const privateKeyPem = await secrets.getSecret(keyRef);
  if (privateKeyPem === null) return null;
  return { certificateDer: concatBytes(decodeCertificateChain(certPem)), privateKeyPem };
}

/** Shares the leaf certificate as DER, the form that a PLC's trust list imports. */
export function shareCertificate(
  files: FileProvider,
  { certPem, thumbprint }: Pick<ClientCertificate, 'certPem' | 'thumbprint'>,
): Promise<void> {
  return files.shareFile({
    fileName: `PanelProbe-${thumbprint.slice(0, 8)}.der`,
    mimeType: 'application/pkix-cert',
    content: decodeCertificateChain(certPem)[0],
  });
}
