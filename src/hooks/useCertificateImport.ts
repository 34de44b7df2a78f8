import { useState } from 'react';

import { getUserMessage } from '@/lib/UserError';
import {
  type CertificateImport,
  type ImportOutcome,
  MAX_CERTIFICATE_FILE_BYTE_LENGTH,
} from '@/models/certificates/CertificateImport';
import { FileSizeError } from '@/platform/files';

import { usePlatform } from './useDependencies';

const FILE_SIZE_MESSAGE = `The file is larger than ${MAX_CERTIFICATE_FILE_BYTE_LENGTH / 1_000} kB, which is too large for a certificate.`;

interface ImportProgress {
  input: CertificateImport;
  /** `null` until a file has been read. */
  outcome: ImportOutcome | null;
}

interface CertificateImportControls extends ImportProgress {
  error: string | null;
  isBusy: boolean;
  pickFile(): void;
  submitPassphrase(passphrase: string): void;
  removeFiles(): void;
}

/** Collects files and a passphrase until they make a certificate with its key. Saves nothing. */
export function useCertificateImport(
  purpose: CertificateImport['purpose'],
): CertificateImportControls {
  const { crypto, files } = usePlatform();
  const initialProgress = { input: { purpose, files: [], passphrase: '' }, outcome: null };
  const [progress, setProgress] = useState<ImportProgress>(initialProgress);
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  /** A change that fails is dropped, so the files that were accepted before it stay. */
  async function applyChanges(
    getChanges: () => Promise<Partial<CertificateImport> | null>,
  ): Promise<void> {
    setIsBusy(true);
    setError(null);
    try {
      const changes = await getChanges();
      if (!changes) return;
      const input = { ...progress.input, ...changes };
      const { importCertificate } = await import('@/services/certificates/x509/importCertificate');
      // Decryption blocks the JavaScript thread, so the spinner is rendered first.
      await new Promise((resolve) => setTimeout(resolve));
      setProgress({ input, outcome: await importCertificate(crypto, input) });
    } catch (cause) {
      const isTooLarge = cause instanceof FileSizeError;
      setError(getUserMessage(cause, isTooLarge ? FILE_SIZE_MESSAGE : 'The file cannot be read.'));
    } finally {
      setIsBusy(false);
    }
  }

  async function appendPickedFile(): Promise<Partial<CertificateImport> | null> {
    const file = await files.pickFile(MAX_CERTIFICATE_FILE_BYTE_LENGTH);
    return file && { files: [...progress.input.files, file] };
  }

  return {
    ...progress,
    error,
    isBusy,
    pickFile: () => void applyChanges(appendPickedFile),
    submitPassphrase: (passphrase) => void applyChanges(async () => ({ passphrase })),
    removeFiles() {
      setProgress(initialProgress);
      setError(null);
    },
  };
}
