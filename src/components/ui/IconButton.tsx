import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { tv } from 'tailwind-variants';

import type { ThemeColor } from '@/styles/themeColors';

import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';

const iconButtonStyles = tv({
  base: 'size-11 items-center justify-center rounded-lg active:bg-surface-muted',
  variants: { isDisabled: { true: 'opacity-35' } },
});

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  color?: ThemeColor;
  isDisabled?: boolean;
  className?: string;
  onPress(): void;
}

export function IconButton({
  icon,
  accessibilityLabel,
  color,
  isDisabled,
  className,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <HapticPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      className={iconButtonStyles({ isDisabled, className })}
      onPress={onPress}
    >
      <Icon icon={icon} color={color} size={22} />
    </HapticPressable>
  );
}
