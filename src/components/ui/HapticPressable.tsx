import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { usePlatform } from '@/hooks/useDependencies';
import type { HapticKind } from '@/platform/device';

interface HapticPressableProps extends Omit<PressableProps, 'onPress'> {
  haptic?: HapticKind;
  onPress(): void;
}

/** The base of every control: a `Pressable` with the button role and a haptic. */
export function HapticPressable({
  haptic = 'selection',
  onPress,
  ...props
}: HapticPressableProps): ReactElement {
  const { device } = usePlatform();

  function handlePress(): void {
    device.playHaptic(haptic);
    onPress();
  }

  return <Pressable role="button" onPress={handlePress} {...props} />;
}
