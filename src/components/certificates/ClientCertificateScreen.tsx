import FileKey from 'lucide-react-native/icons/file-key';
import FileUp from 'lucide-react-native/icons/file-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { Screen, ScreenFooter, ScreenScrollView } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useShareCertificate } from '@/hooks/useShareCertificate';
import { useShowError } from '@/hooks/useShowToast';
import { useStoredCertificate } from '@/hooks/useStoredCertificate';
import type { CertificateBundle } from '@/models/certificates/CertificateBundle';
import type { ClientCertificate } from '@/models/records/certificates';

import { CertificateCard } from './CertificateCard';
import { ExpiryNotice } from './ExpiryNotice';
import { ImportCertificateSheet } from './ImportCertificateSheet';

const REPLACEMENT_CONSEQUENCE =
  'The current certificate and its key are deleted. Every server must trust the new one before it accepts this app again.';
const SAVE_FAILURE_MESSAGE =
  'The key could not be saved in the phone’s secure storage. Nothing changed.';

function CertificateSection({ certificate }: { certificate: ClientCertificate }): ReactElement {
  const stored = useStoredCertificate(certificate);
  return (
    <Section
      title="This app’s identity"
      footnote="Share the DER file and add it to the trusted clients of each PLC. The private key never leaves this phone."
    >
      {stored?.isKeyMissing && (
        <Notice
          tone="danger"
          title="The private key is missing"
          message="Keys do not survive a reinstallation or a move to another phone. Import the certificate again, or regenerate it."
        />
      )}
      <ExpiryNotice validTo={certificate.validTo} />
      <CertificateCard thumbprint={certificate.thumbprint} details={stored?.details} />
    </Section>
  );
}

export function ClientCertificateScreen(): ReactElement {
  const { clientCertificateManager } = useServices();
  const certificate = useSettings((settings) => settings.clientCertificate);
  const shareCertificate = useShareCertificate();
  const showError = useShowError();
  const [openSheet, setOpenSheet] = useState<'import' | 'regenerate' | null>(null);
  const [isGenerating, setIsGenerating] = useState(false);

  function generateCertificate(): void {
    setIsGenerating(true);
    clientCertificateManager
      .generateCertificate()
      .catch((error: unknown) => showError(error, SAVE_FAILURE_MESSAGE))
      .finally(() => setIsGenerating(false));
  }

  function replaceCertificate(bundle: CertificateBundle): void {
    clientCertificateManager
      .replaceCertificate(bundle)
      .catch((error: unknown) => showError(error, SAVE_FAILURE_MESSAGE));
  }

  return (
    <Screen>
      <ScreenHeader title="Client certificate" />
      {certificate ? (
        <>
          <ScreenScrollView>
            <CertificateSection certificate={certificate} />
            <Section title="Replace">
              <RowGroup>
                <ListRow
                  title="Import from file"
                  subtitle="PEM, DER or PKCS#12"
                  icon={FileUp}
                  isDisabled={isGenerating}
                  onPress={() => setOpenSheet('import')}
                />
                <ListRow
                  title="Regenerate"
                  subtitle="A new key and self-signed certificate"
                  icon={RefreshCw}
                  accessory={isGenerating ? <Spinner /> : undefined}
                  isDisabled={isGenerating}
                  onPress={() => setOpenSheet('regenerate')}
                />
              </RowGroup>
            </Section>
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              label="Share certificate"
              icon={Share}
              isDisabled={isGenerating}
              onPress={() => shareCertificate(certificate)}
            />
          </ScreenFooter>
        </>
      ) : (
        <EmptyState
          icon={FileKey}
          title="No client certificate yet"
          message="The app creates one when a server first needs it. Generate it now to add it to a PLC beforehand, or import your own."
        >
          <Button
            label="Generate certificate"
            isLoading={isGenerating}
            onPress={generateCertificate}
          />
          <Button
            label="Import from file"
            variant="outline"
            isDisabled={isGenerating}
            onPress={() => setOpenSheet('import')}
          />
        </EmptyState>
      )}
      {openSheet === 'regenerate' && (
        <ConfirmSheet
          title="Regenerate the certificate?"
          message={REPLACEMENT_CONSEQUENCE}
          confirmLabel="Replace certificate"
          isDestructive
          onConfirm={generateCertificate}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'import' && (
        <ImportCertificateSheet
          purpose="application"
          consequence={
            certificate
              ? REPLACEMENT_CONSEQUENCE
              : 'The app will present this certificate to every server.'
          }
          onImport={replaceCertificate}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
