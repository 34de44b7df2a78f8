import { useEffect, useState } from 'react';

import type { CertificateDetails } from '@/models/certificates/CertificateDetails';
import type { ClientCertificate } from '@/models/records/certificates';
import { loadCertificateDetails } from '@/services/certificates/loadCertificateDetails';
import { decodeCertificateChain } from '@/services/certificates/storedCertificates';

import { usePlatform } from './useDependencies';

interface StoredCertificate {
  certificate: ClientCertificate;
  details: CertificateDetails | null;
  isKeyMissing: boolean;
}

/** Parses `certificate` and looks for its private key. Returns `null` until both are done. */
export function useStoredCertificate(certificate: ClientCertificate): StoredCertificate | null {
  const { secrets } = usePlatform();
  const [result, setResult] = useState<StoredCertificate | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void Promise.all([
      loadCertificateDetails(decodeCertificateChain(certificate.certPem)[0]),
      // A store that cannot be read now may still hold the key.
      secrets.getSecret(certificate.keyRef).catch(() => undefined),
    ]).then(([details, privateKeyPem]) => {
      if (isCurrent) setResult({ certificate, details, isKeyMissing: privateKeyPem === null });
    });
    return () => {
      isCurrent = false;
    };
  }, [certificate, secrets]);

  return result?.certificate === certificate ? result : null;
}
