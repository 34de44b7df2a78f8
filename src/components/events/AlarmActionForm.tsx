import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import { usePlatform } from '@/hooks/useDependencies';
import { useEvents } from '@/hooks/useEvents';
import { useIsConfirmEnabled } from '@/hooks/useIsConfirmEnabled';
import { useShowToast } from '@/hooks/useShowToast';
import type { CommandOutcome } from '@/models/commandOutcome';
import { describeActionFailure } from '@/models/events/describeActionFailure';
import type { AlarmAction } from '@/models/events/eventRecord';
import { type ActionRestriction, getActionRestriction } from '@/models/events/getActionRestriction';
import type { CommandGuard } from '@/services/CommandGuard';
import { sendAlarmAction } from '@/services/events/sendAlarmAction';
import { findRecord } from '@/stores/eventStore';

import { ALARM_ACTION_TEXTS } from './alarmActionTexts';
import { EventCard } from './EventCard';
import type { EventSheetProps } from './EventDetailSheet';

const RESTRICTION_TEXTS: Record<ActionRestriction, { title: string; message: string }> = {
  stale: {
    title: 'This alarm is not up to date',
    message: 'You can continue when the server reports it again.',
  },
  unnecessary: {
    title: 'This alarm has changed',
    message: 'The server no longer asks for this. Close the sheet to see the alarm’s state.',
  },
  superseded: {
    title: 'This alarm has a newer event',
    message: 'Look at it before you continue.',
  },
};

interface AlarmActionFormProps extends EventSheetProps {
  action: AlarmAction;
  guard: CommandGuard<CommandOutcome>;
  onDirtyChange(isDirty: boolean): void;
}

/** Shows one event of an alarm until the user asks for a newer one, and acts only on that event. */
export function AlarmActionForm({
  action,
  initialRecord,
  guard,
  onDirtyChange,
  onClose,
}: AlarmActionFormProps): ReactElement {
  const { device } = usePlatform();
  const showToast = useShowToast();
  const isConfirmEnabled = useIsConfirmEnabled();
  const state = useStore(guard.store);
  const [comment, setComment] = useState('');
  const [shownRecord, setShownRecord] = useState(initialRecord);
  const latestRecord = useEvents((events) => findRecord(events, initialRecord.key));
  const restriction = getActionRestriction(action, shownRecord.eventId, latestRecord);
  const failure = state.phase === 'finished' && state.result.kind !== 'accepted' && state.result;

  function changeComment(text: string): void {
    setComment(text);
    onDirtyChange(text !== '');
  }

  async function sendAction(): Promise<void> {
    Keyboard.dismiss();
    const record = { ...shownRecord, session: latestRecord?.session ?? null };
    const outcome = await guard.sendOnce(() => sendAlarmAction(action, record, comment));
    if (outcome === null) return;
    device.playHaptic(outcome.kind === 'accepted' ? 'success' : 'error');
    if (outcome.kind !== 'accepted') return;
    onClose();
    showToast({ message: ALARM_ACTION_TEXTS[action].successMessage });
  }

  return (
    <>
      <EventCard record={shownRecord} isStale={restriction !== null} />
      <TextField
        label="Comment"
        placeholder="Optional"
        value={comment}
        editable={state.phase !== 'pending'}
        returnKeyType="done"
        onChangeText={changeComment}
      />
      {state.phase === 'idle' && restriction !== null && (
        <Notice tone="warning" {...RESTRICTION_TEXTS[restriction]}>
          {restriction === 'superseded' && latestRecord && (
            <NoticeButton
              label="Show the newer event"
              onPress={() => setShownRecord(latestRecord)}
            />
          )}
        </Notice>
      )}
      {failure && (
        <Notice {...describeActionFailure(failure)}>
          <NoticeButton label="Start again" onPress={() => guard.reset()} />
        </Notice>
      )}
      <SheetActions
        label={ALARM_ACTION_TEXTS[action].label}
        cancelLabel={failure ? 'Done' : 'Cancel'}
        isLoading={state.phase === 'pending'}
        isDisabled={!isConfirmEnabled || state.phase === 'finished' || restriction !== null}
        onPress={() => void sendAction()}
        onCancel={onClose}
      />
    </>
  );
}
