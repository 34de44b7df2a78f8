import { type ReactElement, useState } from 'react';

import { nameInputSchema } from '@/models/records/common';

import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';
import type { SheetHeaderProps } from './SheetHeader';
import { TextField } from './TextField';

interface NameSheetProps extends SheetHeaderProps {
  initialName?: string;
  placeholder?: string;
  submitLabel: string;
  /** Receives the trimmed name. The sheet closes when this returns true. */
  onSubmit(name: string): boolean;
}

/** Asks for the name of a new or renamed record. */
export function NameSheet({
  initialName = '',
  placeholder,
  submitLabel,
  onSubmit,
  ...sheetProps
}: NameSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet {...sheetProps} isDismissible={!isDirty}>
      <NameForm
        initialName={initialName}
        placeholder={placeholder}
        submitLabel={submitLabel}
        onDirtyChange={setIsDirty}
        onSubmit={onSubmit}
        onClose={sheetProps.onClose}
      />
    </Sheet>
  );
}

interface NameFormProps extends Omit<NameSheetProps, 'title' | 'subtitle'> {
  initialName: string;
  onDirtyChange(isDirty: boolean): void;
}

function NameForm({
  initialName,
  placeholder,
  submitLabel,
  onDirtyChange,
  onSubmit,
  onClose,
}: NameFormProps): ReactElement {
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
    onDirtyChange(newText !== initialName);
  }

  function submitName(): void {
    const result = nameInputSchema.safeParse(text);
    if (!result.success) {
      setError(result.error.issues[0]?.message);
    } else if (onSubmit(result.data)) {
      onClose();
    }
  }

  return (
    <>
      <TextField
        label="Name"
        value={text}
        placeholder={placeholder}
        error={error}
        autoFocus
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
      <SheetActions label={submitLabel} onPress={submitName} onCancel={onClose} />
    </>
  );
}
