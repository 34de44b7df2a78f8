import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { usePlatform } from '@/hooks/useDependencies';

export interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Switch({ accessibilityLabel, value, onChange }: SwitchProps): ReactElement {
  const { device } = usePlatform();

  function handleValueChange(newValue: boolean): void {
    device.playHaptic('selection');
    onChange(newValue);
  }

  return (
    <NativeSwitch
      aria-label={accessibilityLabel}
      value={value}
      hitSlop={12}
      trackColorOnClassName="accent-primary"
      trackColorOffClassName="accent-stale"
      ios_backgroundColorClassName="accent-stale"
      thumbColorClassName="accent-white"
      onValueChange={handleValueChange}
    />
  );
}
