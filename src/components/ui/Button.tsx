import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { tv } from 'tailwind-variants';

import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const buttonStyles = tv({
  slots: {
    container: 'flex-row items-center justify-center gap-2 rounded-lg',
    text: 'shrink text-center',
  },
  variants: {
    variant: {
      primary: { container: 'bg-primary active:opacity-80' },
      danger: { container: 'bg-danger active:opacity-80' },
      outline: { container: 'border border-border active:bg-surface-muted' },
      primaryOutline: { container: 'border border-border active:bg-surface-muted' },
      dangerOutline: { container: 'border border-border active:bg-surface-muted' },
      ghost: { container: 'active:bg-surface-muted' },
    },
    size: {
      large: { container: 'min-h-12 px-3 py-2' },
      small: { container: 'min-h-11 px-3.5 py-1.5', text: 'text-[14px] leading-[20px]' },
    },
    isDisabled: { true: { container: 'opacity-45' } },
  },
  compoundVariants: [
    {
      variant: ['primary', 'danger'],
      isDisabled: true,
      class: { container: 'bg-stale/30 opacity-60' },
    },
  ],
});

const CONTENT_COLORS = {
  primary: 'on-primary',
  danger: 'on-primary',
  outline: 'foreground',
  primaryOutline: 'primary',
  dangerOutline: 'danger',
  ghost: 'primary',
} as const;

export interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  className?: string;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isLoading = false,
  className,
  onPress,
}: ButtonProps): ReactElement {
  const styles = buttonStyles({ variant, size, isDisabled });
  const color = isDisabled ? 'foreground-muted' : CONTENT_COLORS[variant];
  return (
    <HapticPressable
      haptic="impact"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={styles.container({ className })}
      onPress={onPress}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="subheading" color={color} numberOfLines={2} className={styles.text()}>
        {label}
      </Text>
    </HapticPressable>
  );
}
