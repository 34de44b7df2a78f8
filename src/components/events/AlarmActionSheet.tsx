import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useCommandGuard } from '@/hooks/useCommandGuard';
import type { CommandOutcome } from '@/models/commandOutcome';
import type { AlarmAction } from '@/models/events/eventRecord';

import { AlarmActionForm } from './AlarmActionForm';
import { ALARM_ACTION_TEXTS } from './alarmActionTexts';
import type { EventSheetProps } from './EventDetailSheet';
import { useEventOrigin } from './EventParts';

export function AlarmActionSheet({
  action,
  initialRecord,
  onClose,
}: EventSheetProps & { action: AlarmAction }): ReactElement {
  const { guard, state, leaveUnlessPending } = useCommandGuard<CommandOutcome>();
  const [isDirty, setIsDirty] = useState(false);
  const origin = useEventOrigin(initialRecord);
  const closeSheet = (): void => leaveUnlessPending(onClose);
  return (
    <Sheet
      title={`${ALARM_ACTION_TEXTS[action].label} alarm`}
      subtitle={origin}
      isDismissible={state.phase === 'idle' && !isDirty}
      onClose={closeSheet}
    >
      <AlarmActionForm
        action={action}
        initialRecord={initialRecord}
        guard={guard}
        onDirtyChange={setIsDirty}
        onClose={closeSheet}
      />
    </Sheet>
  );
}
