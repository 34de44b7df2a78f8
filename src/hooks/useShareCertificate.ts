import type { ClientCertificate } from '@/models/records/certificates';
import { shareCertificate } from '@/services/certificates/storedCertificates';

import { usePlatform } from './useDependencies';
import { useShowError } from './useShowToast';

/** Returns a function that opens the share sheet with a certificate's DER file. */
export function useShareCertificate(): (
  certificate: Pick<ClientCertificate, 'certPem' | 'thumbprint'>,
) => void {
  const { files } = usePlatform();
  const showError = useShowError();
  return (certificate) => {
    shareCertificate(files, certificate).catch((error: unknown) =>
      showError(error, 'The certificate could not be shared.'),
    );
  };
}
