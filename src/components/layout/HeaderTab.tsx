import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const MAX_BADGE_COUNT = 99;

const tabStyles = tv({
  base: 'size-11 items-center justify-center rounded-lg active:bg-surface-muted',
  variants: { isSelected: { true: 'bg-surface-muted' } },
});

interface HeaderTabProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  unackedCount?: number;
  onPress(): void;
}

export function HeaderTab({
  label,
  icon,
  isSelected,
  unackedCount = 0,
  onPress,
}: HeaderTabProps): ReactElement {
  return (
    <HapticPressable
      role="tab"
      aria-label={unackedCount > 0 ? `${label}, ${unackedCount} unacknowledged` : label}
      aria-selected={isSelected}
      className={tabStyles({ isSelected })}
      onPress={onPress}
    >
      <Icon icon={icon} color={isSelected ? 'foreground' : 'foreground-muted'} size={22} />
      {unackedCount > 0 && (
        <View className="absolute top-0.5 right-0.5 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1">
          <Text variant="caption" font="semibold" color="on-primary" allowFontScaling={false}>
            {unackedCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unackedCount}
          </Text>
        </View>
      )}
    </HapticPressable>
  );
}
