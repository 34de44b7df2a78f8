import type { CertificateDetails } from '@/models/certificates/CertificateDetails';

/** Resolves to `null` for a certificate that is malformed or has no RSA key. */
export async function loadCertificateDetails(
  certificateDer: Uint8Array,
): Promise<CertificateDetails | null> {
  try {
    const { readCertificateDetails } = await import('./x509/certificateFields');
    return readCertificateDetails(certificateDer);
  } catch {
    return null;
  }
}
