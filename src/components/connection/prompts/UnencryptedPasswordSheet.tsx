import type { ReactElement } from 'react';

import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import type { UnencryptedPasswordPrompt } from '@/stores/promptStore';

import { PromptSheet } from './PromptSheet';

export function UnencryptedPasswordSheet({
  prompt,
}: {
  prompt: UnencryptedPasswordPrompt;
}): ReactElement {
  return (
    <PromptSheet title="Send the password unencrypted?" prompt={prompt}>
      <Text color="foreground-muted">
        {`Nothing encrypts the password of “${prompt.request.username}” on this connection, so anyone on the network could read it. Your answer is kept until the address changes.`}
      </Text>
      <SheetActions
        label="Send unencrypted"
        variant="danger"
        onPress={() => prompt.answer(true)}
        onCancel={() => prompt.answer(null)}
      />
    </PromptSheet>
  );
}
