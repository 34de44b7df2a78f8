import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CertificateCard } from '@/components/certificates/CertificateCard';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { getTrustWarnings, type PresentedIdentity } from '@/models/certificates/getTrustWarnings';
import type { TrustPrompt } from '@/stores/promptStore';

import { PromptSheet } from './PromptSheet';

function TrustWarnings({ identity }: { identity: PresentedIdentity }): ReactElement | null {
  const [warnings] = useState(() => getTrustWarnings(identity, Date.now()));
  if (warnings.length === 0) return null;
  return (
    <Card tone="warning" className="gap-2 p-3">
      {warnings.map((warning) => (
        <View key={warning} accessible role="alert" className="flex-row gap-2">
          <Icon icon={TriangleAlert} color="warning" size={18} />
          <Text variant="compact" className="flex-1">
            {warning}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** Asks whether to pin the certificate of a server or broker on first use. */
export function TrustSheet({ prompt }: { prompt: TrustPrompt }): ReactElement {
  const { thumbprintSha1, presentedIdentity } = prompt.request;
  return (
    <PromptSheet title="Trust this certificate?" prompt={prompt}>
      <Text variant="compact" color="foreground-muted">
        Compare the thumbprint with the one on the server. After this, the app rejects any other
        certificate at this address.
      </Text>
      <CertificateCard
        thumbprint={thumbprintSha1}
        details={presentedIdentity?.certificate}
        applicationUri={presentedIdentity?.applicationUri}
      />
      {presentedIdentity && <TrustWarnings identity={presentedIdentity} />}
      <SheetActions
        label="Trust"
        onPress={() => prompt.answer(true)}
        onCancel={() => prompt.answer(null)}
      />
    </PromptSheet>
  );
}
