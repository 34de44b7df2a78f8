import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';
import { Text } from './Text';

const chipStyles = tv({
  base: 'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3',
  variants: { isSelected: { true: 'border-foreground bg-foreground', false: 'border-border' } },
});

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** Shows a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, hasMenu = false, onPress }: ChipProps): ReactElement {
  const color = isSelected ? 'background' : 'foreground-muted';
  return (
    <HapticPressable
      aria-label={label}
      aria-selected={isSelected}
      className="min-h-11 justify-center active:opacity-70"
      onPress={onPress}
    >
      <View className={chipStyles({ isSelected })}>
        <Text variant="compact" font="medium" color={color} numberOfLines={1} className="max-w-44">
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} color={color} size={14} />}
      </View>
    </HapticPressable>
  );
}
