import type { ReactElement } from 'react';

import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  /** Names the consequence, such as what a deletion loses. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="foreground-muted">{message}</Text>
      <SheetActions
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        cancelLabel={cancelLabel}
        onPress={handleConfirm}
        onCancel={onClose}
      />
    </Sheet>
  );
}
