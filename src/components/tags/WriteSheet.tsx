import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCommandGuard } from '@/hooks/useCommandGuard';
import type { WriteResult } from '@/models/tags/writeOutcome';

import { WriteForm, type WriteFormProps } from './WriteForm';

/** Stays open while a write is pending, so that its outcome is always seen. */
export function WriteSheet({
  onOpenDetails,
  onClose,
  ...formProps
}: Omit<WriteFormProps, 'guard' | 'onEdit'>): ReactElement {
  const { server, tag, initialTarget } = formProps;
  const { guard, state, leaveUnlessPending } = useCommandGuard<WriteResult>();
  const [isDirty, setIsDirty] = useState(false);

  const closeSheet = (): void => leaveUnlessPending(onClose);
  const subtitle = (
    <>
      {server.name} ·{' '}
      <Text variant="secondary" font="mono" color="foreground-muted">
        {initialTarget.link.nodeId}
      </Text>
    </>
  );
  return (
    <Sheet
      title={`Write ${tag.label}`}
      subtitle={subtitle}
      isDismissible={state.phase === 'idle' && !isDirty}
      onClose={closeSheet}
    >
      <WriteForm
        {...formProps}
        guard={guard}
        onEdit={() => setIsDirty(true)}
        onOpenDetails={() => leaveUnlessPending(onOpenDetails)}
        onClose={closeSheet}
      />
    </Sheet>
  );
}
