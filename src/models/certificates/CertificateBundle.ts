import type { ClientCertificate } from '@/models/records/certificates';

/** A generated or imported certificate whose private key is not stored yet. */
export interface CertificateBundle extends Omit<ClientCertificate, 'keyRef'> {
  /** Unencrypted PKCS#8. */
  privateKeyPem: string;
}
