import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import { ValueInput } from '@/components/values/ValueInput';
import { usePlatform } from '@/hooks/useDependencies';
import { useServerSession } from '@/hooks/useServerSession';
import type { Tag } from '@/models/records/monitoring';
import type { Server } from '@/models/records/server';
import { evaluateWriteInput, getInitialInput, type WriteInput } from '@/models/tags/writeInput';
import type { WriteRequest, WriteResult } from '@/models/tags/writeOutcome';
import { getWriteTarget, type WriteTarget } from '@/models/tags/writeTarget';
import type { CommandGuard } from '@/services/CommandGuard';
import { writeTag } from '@/services/tags/writeTag';

import { CurrentValueRow } from './CurrentValueRow';
import { type TableSource, useTagReading } from './useTagReading';
import { WriteOutcomeNotice } from './WriteOutcomeNotice';

export interface WriteFormProps {
  server: Server;
  tag: Tag;
  source: TableSource;
  guard: CommandGuard<WriteResult>;
  /** Keeps the inputs on screen while the tag cannot be written, such as during a reconnect. */
  initialTarget: WriteTarget;
  onEdit(): void;
  onOpenDetails(): void;
  onClose(): void;
}

export function WriteForm({
  server,
  tag,
  source,
  guard,
  initialTarget,
  onEdit,
  onOpenDetails,
  onClose,
}: WriteFormProps): ReactElement {
  const { device } = usePlatform();
  const writeState = useStore(guard.store);
  const { reading, staleLabel } = useTagReading(source, tag.id);
  const dataValue = reading?.dataValue ?? null;
  const currentTarget = getWriteTarget(reading, useServerSession(server.id));
  const target = currentTarget.isWritable ? currentTarget : initialTarget;
  const [input, setInput] = useState(() => getInitialInput(target, dataValue));
  const evaluation = evaluateWriteInput(
    input,
    target,
    dataValue,
    device.getDigitGroupingSeparator(),
  );
  const isFinished = writeState.phase === 'finished';
  const isPending = writeState.phase === 'pending';
  const warning = currentTarget.isWritable ? evaluation.rangeWarning : currentTarget.reason;

  function changeInput(changes: Partial<WriteInput>): void {
    if (isPending) return;
    setInput({ ...input, ...changes, isEdited: true });
    guard.reset();
    onEdit();
  }

  async function sendWrite(request: WriteRequest): Promise<void> {
    const result = await guard.sendOnce(async () => ({
      request,
      outcome: await writeTag(request),
    }));
    if (result === null) return;
    device.playHaptic(result.outcome.kind === 'written' ? 'success' : 'error');
    if (result.outcome.kind === 'nodeChanged') void source.poller.relinkTags();
    else void source.poller.readTags([tag.id]);
  }

  function confirmWrite(): void {
    if (evaluation.change === null) return;
    Keyboard.dismiss();
    const address = { link: target.link, storedNode: tag, namespaceUris: server.namespaceUris };
    void sendWrite({ ...address, ...evaluation.change });
  }

  function rewriteArray(): void {
    // Read from the store, because a second tap arrives before the next render.
    const state = guard.store.getState();
    if (state.phase !== 'finished' || state.result.outcome.kind !== 'elementRefused') return;
    guard.reset();
    void sendWrite({ ...state.result.request, rewritesArray: true });
  }

  return (
    <>
      <CurrentValueRow
        dataValue={evaluation.currentValue}
        details={target.link.details}
        staleLabel={staleLabel}
        onPress={onOpenDetails}
      />
      <View className={isPending ? 'pointer-events-none gap-4 opacity-60' : 'gap-4'}>
        {target.isArray && (
          <TextField
            label="Element index"
            kind="unsignedInteger"
            value={input.indexText}
            hint="The first element is 0, whatever the PLC calls it"
            error={evaluation.indexError}
            onChangeText={(indexText) => changeInput({ indexText })}
          />
        )}
        <ValueInput
          label="New value"
          valueType={target.valueType}
          text={input.valueText}
          unit={target.link.details.unit ?? undefined}
          hint={isFinished ? 'To write again, enter the value again' : undefined}
          error={evaluation.valueError}
          autoFocus={!target.isArray}
          isLarge
          onChangeText={(valueText) => changeInput({ valueText })}
        />
      </View>
      {writeState.phase === 'idle' && warning !== null && <Notice tone="warning" title={warning} />}
      {isFinished && <WriteOutcomeNotice {...writeState.result} onRewriteArray={rewriteArray} />}
      <SheetActions
        label={isPending ? 'Writing…' : evaluation.confirmLabel}
        cancelLabel={isFinished ? 'Done' : 'Cancel'}
        isLoading={isPending}
        isDisabled={isFinished || evaluation.change === null || !currentTarget.isWritable}
        onPress={confirmWrite}
        onCancel={onClose}
      />
    </>
  );
}
