import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS, TONE_TINT_CLASSES } from './tone';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

const bannerStyles = tv({
  base: 'flex-row items-center gap-2 px-4',
  variants: { tone: TONE_TINT_CLASSES },
});

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress(): void };
}

/** A full-width strip for a condition that lasts. */
export function Banner({ tone, icon, message, action }: BannerProps): ReactElement {
  const color = TONE_COLORS[tone];
  useVoiceOverAnnouncement(message);
  return (
    <View className={bannerStyles({ tone })}>
      <Icon icon={icon} color={color} size={16} />
      <Text
        accessibilityLiveRegion="polite"
        variant="secondary"
        font="medium"
        color={color}
        className="flex-1 py-[7px]"
      >
        {message}
      </Text>
      {action && (
        <HapticPressable
          className="-mr-4 min-h-11 justify-center px-4 active:opacity-60"
          onPress={action.onPress}
        >
          <Text variant="secondary" font="semibold" className="underline">
            {action.label}
          </Text>
        </HapticPressable>
      )}
    </View>
  );
}
