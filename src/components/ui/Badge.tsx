import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS, TONE_TINT_CLASSES } from './tone';

const badgeStyles = tv({
  base: 'flex-row items-center gap-1 rounded-md px-2 py-[3px]',
  variants: { tone: TONE_TINT_CLASSES },
});

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  className?: string;
}

export function Badge({ label, icon, tone = 'neutral', className }: BadgeProps): ReactElement {
  const color = TONE_COLORS[tone];
  return (
    <View className={badgeStyles({ tone, className })}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="caption" font="medium" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
