import FileKey from 'lucide-react-native/icons/file-key';
import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useCertificateImport } from '@/hooks/useCertificateImport';
import type { CertificateBundle } from '@/models/certificates/CertificateBundle';
import type { CertificateImport } from '@/models/certificates/CertificateImport';

import { CertificateCard } from './CertificateCard';
import { ExpiryNotice } from './ExpiryNotice';

const INSTRUCTIONS = {
  needsFile:
    'Choose a PKCS#12 file (.p12, .pfx), or a certificate and its RSA private key as one or two PEM or DER files.',
  needsKey: 'This is the certificate. Now choose the file with its private key.',
  needsCertificate: 'This is the private key. Now choose the file with its certificate.',
  needsPassphrase: 'The private key is protected by a passphrase.',
};

interface ImportCertificateSheetProps {
  purpose: CertificateImport['purpose'];
  /** Shown with the certificate, before the user confirms. */
  consequence: string;
  /** Called after `onClose`. */
  onImport(bundle: CertificateBundle): void;
  onClose(): void;
}

interface PassphraseFormProps {
  /** The passphrase that was tried last, or an empty string. */
  rejectedPassphrase: string;
  isBusy: boolean;
  onSubmit(passphrase: string): void;
  onCancel(): void;
}

function PassphraseForm({
  rejectedPassphrase,
  isBusy,
  onSubmit,
  onCancel,
}: PassphraseFormProps): ReactElement {
  const [passphrase, setPassphrase] = useState('');
  const isRejected = passphrase !== '' && passphrase === rejectedPassphrase;
  return (
    <>
      <TextField
        label="Passphrase"
        kind="password"
        autoFocus
        value={passphrase}
        error={isRejected ? 'The passphrase is wrong.' : undefined}
        onChangeText={setPassphrase}
        onSubmitEditing={() => onSubmit(passphrase)}
      />
      <SheetActions
        label="Unlock"
        isDisabled={passphrase === ''}
        isLoading={isBusy}
        onPress={() => onSubmit(passphrase)}
        onCancel={onCancel}
      />
    </>
  );
}

function ImportSteps({
  purpose,
  consequence,
  onImport,
  onClose,
}: ImportCertificateSheetProps): ReactElement {
  const { input, outcome, error, isBusy, ...controls } = useCertificateImport(purpose);
  const status = outcome?.status ?? 'needsFile';

  function confirmImport(bundle: CertificateBundle): void {
    onClose();
    onImport(bundle);
  }

  return (
    <>
      {outcome && (
        <Card className="flex-row items-center gap-3 bg-background py-1 pr-1 pl-4">
          <Icon icon={FileKey} />
          <Text variant="secondary" font="mono" numberOfLines={4} className="flex-1">
            {input.files.map(({ fileName }) => fileName).join('\n')}
          </Text>
          <IconButton icon={X} accessibilityLabel="Remove files" onPress={controls.removeFiles} />
        </Card>
      )}
      <Text color="foreground-muted">
        {status === 'complete' ? consequence : INSTRUCTIONS[status]}
      </Text>
      {error !== null && <FieldError message={error} />}
      {outcome?.status === 'complete' && (
        <>
          <CertificateCard thumbprint={outcome.bundle.thumbprint} details={outcome.details} />
          <ExpiryNotice validTo={outcome.bundle.validTo} />
          <SheetActions
            label="Import"
            onPress={() => confirmImport(outcome.bundle)}
            onCancel={onClose}
          />
        </>
      )}
      {status === 'needsPassphrase' && (
        <PassphraseForm
          rejectedPassphrase={input.passphrase}
          isBusy={isBusy}
          onSubmit={controls.submitPassphrase}
          onCancel={onClose}
        />
      )}
      {status !== 'complete' && status !== 'needsPassphrase' && (
        <SheetActions
          label="Choose file"
          icon={FileUp}
          isLoading={isBusy}
          onPress={controls.pickFile}
          onCancel={onClose}
        />
      )}
    </>
  );
}

export function ImportCertificateSheet(props: ImportCertificateSheetProps): ReactElement {
  const title = props.purpose === 'user' ? 'Import user certificate' : 'Import client certificate';
  return (
    <Sheet title={title} isDismissible={false} onClose={props.onClose}>
      <ImportSteps {...props} />
    </Sheet>
  );
}
