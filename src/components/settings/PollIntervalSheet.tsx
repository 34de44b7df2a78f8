import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { formatInterval } from '@/lib/formatInterval';
import { MAX_POLL_MS, MIN_POLL_MS, pollMsInputSchema } from '@/models/records/common';

const PRESET_INTERVALS_MS = [250, 500, 1_000, 5_000];

function PollIntervalForm({ onClose }: { onClose(): void }): ReactElement {
  const { settingsRepository } = useServices();
  const [text, setText] = useState(String(settingsRepository.store.getState().defaultPollMs));
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function saveInterval(): void {
    const result = pollMsInputSchema.safeParse(text);
    if (result.success) {
      settingsRepository.updateSettings({ defaultPollMs: result.data });
      onClose();
    } else {
      setError(result.error.issues[0]?.message);
    }
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {PRESET_INTERVALS_MS.map((intervalMs) => (
          <Chip
            key={intervalMs}
            label={formatInterval(intervalMs)}
            isSelected={text === String(intervalMs)}
            onPress={() => changeText(String(intervalMs))}
          />
        ))}
      </View>
      <TextField
        label="Interval"
        kind="unsignedInteger"
        suffix="ms"
        hint={`From ${MIN_POLL_MS} to ${MAX_POLL_MS}`}
        isLarge
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={saveInterval}
      />
      <SheetActions label="Save" onPress={saveInterval} onCancel={onClose} />
    </>
  );
}

export function PollIntervalSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet
      title="Default poll interval"
      subtitle="New servers start with it. Existing servers keep their own."
      onClose={onClose}
    >
      <PollIntervalForm onClose={onClose} />
    </Sheet>
  );
}
