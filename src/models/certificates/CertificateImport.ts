import type { PickedFile } from '@/platform/files';

import type { CertificateBundle } from './CertificateBundle';
import type { CertificateDetails } from './CertificateDetails';

export const MAX_CERTIFICATE_FILE_BYTE_LENGTH = 100_000;

export interface CertificateImport {
  /** Only an application's certificate needs an application URI. */
  purpose: 'application' | 'user';
  files: PickedFile[];
  /** Empty until the user has entered one. */
  passphrase: string;
}

export type ImportOutcome =
  | { status: 'needsCertificate' | 'needsKey' | 'needsPassphrase' }
  | { status: 'complete'; bundle: CertificateBundle; details: CertificateDetails };
