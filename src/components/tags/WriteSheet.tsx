import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/hooks/useShowToast';
import { TagWriter } from '@/services/tags/TagWriter';

import { WriteForm, type WriteFormProps } from './WriteForm';

/** Stays open while a write is pending, so that its outcome is always seen. */
export function WriteSheet({
  onOpenDetails,
  onClose,
  ...formProps
}: Omit<WriteFormProps, 'writer' | 'onEdit'>): ReactElement {
  const { server, tag, initialTarget } = formProps;
  const showToast = useShowToast();
  const [writer] = useState(() => new TagWriter());
  const [isDirty, setIsDirty] = useState(false);
  const phase = useStore(writer.store, (state) => state.phase);

  function leaveUnlessPending(leaveSheet: () => void): void {
    if (writer.store.getState().phase !== 'pending') leaveSheet();
    else showToast({ message: 'A confirmed write cannot be cancelled. Waiting for the server…' });
  }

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
      isDismissible={phase === 'idle' && !isDirty}
      onClose={closeSheet}
    >
      <WriteForm
        {...formProps}
        writer={writer}
        onEdit={() => setIsDirty(true)}
        onOpenDetails={() => leaveUnlessPending(onOpenDetails)}
        onClose={closeSheet}
      />
    </Sheet>
  );
}
