import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The passphrase in tests/fixtures/certificates/generate.sh. */
export const FIXTURE_PASSPHRASE = 'line-1';

export function getCertificateFixturePath(fileName: string) {
  return path.join(__dirname, '../fixtures/certificates', fileName);
}

export function readCertificateFixture(fileName: string) {
  return new Uint8Array(readFileSync(getCertificateFixturePath(fileName)));
}

/** Returns the thumbprint that OpenSSL computes for a PEM or DER certificate. */
export function computeOpenSslThumbprint(certificate: string | Uint8Array) {
  return new X509Certificate(certificate).fingerprint.replaceAll(':', '');
}
