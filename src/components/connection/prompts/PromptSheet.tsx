import type { PropsWithChildren, ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Prompt } from '@/stores/promptStore';

interface PromptSheetProps extends PropsWithChildren {
  title: string;
  prompt: Prompt;
}

/** A prompt opens unannounced, so a tap that was meant for the screen must not dismiss it. */
export function PromptSheet({ title, prompt, children }: PromptSheetProps): ReactElement {
  const { name, endpointUrl } = prompt.request;
  const subtitle = (
    <>
      {`${name} · `}
      <Text variant="secondary" font="mono" color="foreground-muted">
        {endpointUrl}
      </Text>
    </>
  );
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isDismissible={false}
      onClose={() => prompt.answer(null)}
    >
      {children}
    </Sheet>
  );
}
