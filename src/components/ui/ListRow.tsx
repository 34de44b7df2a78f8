import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';
import { Text } from './Text';

const rowStyles = tv({
  base: 'min-h-13 flex-row items-center gap-3 px-4 py-2.5 active:bg-surface-muted',
  variants: { isDisabled: { true: 'opacity-45' } },
});

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** A string is shown as secondary text. */
  subtitle?: ReactNode;
  icon?: LucideIcon;
  /** Secondary text before `accessory`. */
  value?: string;
  /** The trailing element. Defaults to a chevron; `null` shows nothing. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  className?: string;
  onPress(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  accessory = <Icon icon={ChevronRight} size={18} />,
  isDestructive = false,
  isDisabled = false,
  className,
  ...props
}: ListRowProps): ReactElement {
  return (
    <HapticPressable
      disabled={isDisabled}
      className={rowStyles({ isDisabled, className })}
      {...props}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'foreground-muted'} />}
      <View className="flex-1">
        <Text color={isDestructive ? 'danger' : 'foreground'} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary" color="foreground-muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {value !== undefined && (
        <Text
          variant="secondary"
          color="foreground-muted"
          numberOfLines={1}
          className="max-w-[45%]"
        >
          {value}
        </Text>
      )}
      {accessory}
    </HapticPressable>
  );
}
