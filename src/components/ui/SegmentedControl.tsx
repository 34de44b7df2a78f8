import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { HapticPressable } from './HapticPressable';
import { Text } from './Text';

const segmentStyles = tv({
  base: 'min-h-11 shrink grow items-center justify-center rounded-md border px-2 active:opacity-70',
  variants: { isSelected: { true: 'border-stale bg-card', false: 'border-transparent' } },
});

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  /** `null` selects nothing. */
  value: Value | null;
  onChange(value: Value): void;
}

/** A choice among two to four short options. */
export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row rounded-lg bg-surface-muted p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <HapticPressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            className={segmentStyles({ isSelected })}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="compact"
              font="medium"
              color={isSelected ? 'foreground' : 'foreground-muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </HapticPressable>
        );
      })}
    </View>
  );
}
