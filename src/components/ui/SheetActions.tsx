import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';

interface SheetActionsProps extends Omit<ButtonProps, 'size' | 'className'> {
  cancelLabel?: string;
  onCancel(): void;
}

/** The last row of a sheet: Cancel, then the button that the remaining props describe. */
export function SheetActions({
  cancelLabel = 'Cancel',
  onCancel,
  ...buttonProps
}: SheetActionsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label={cancelLabel}
        variant="outline"
        className="min-w-[45%] grow"
        onPress={onCancel}
      />
      <Button {...buttonProps} className="max-w-full min-w-[45%] grow" />
    </View>
  );
}
