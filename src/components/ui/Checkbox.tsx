import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';

interface CheckboxProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ accessibilityLabel, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <HapticPressable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      className="size-11 items-center justify-center rounded-lg active:bg-surface-muted"
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? 'primary' : 'foreground-muted'}
        size={22}
      />
    </HapticPressable>
  );
}
