import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { tv } from 'tailwind-variants';

import { HapticPressable } from './HapticPressable';

const THUMB_TRAVEL = 20;

const trackStyles = tv({
  base: 'h-7 w-12 items-start rounded-full p-0.5',
  variants: { value: { true: 'bg-primary', false: 'bg-stale' } },
});

export interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Switch({ accessibilityLabel, value, onChange }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <HapticPressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      className="min-h-11 justify-center active:opacity-80"
      onPress={() => onChange(!value)}
    >
      <View className={trackStyles({ value })}>
        <Animated.View style={thumbStyle}>
          <View className="size-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </HapticPressable>
  );
}
