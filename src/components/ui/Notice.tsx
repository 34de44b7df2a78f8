import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tone';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon?: LucideIcon;
  title: string;
  message?: string;
}

/** A tinted card that explains a state or an outcome. `children` hold details or buttons. */
export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactElement {
  const color = tone === 'neutral' ? 'foreground' : TONE_COLORS[tone];
  useVoiceOverAnnouncement(message === undefined ? title : `${title}. ${message}`);
  return (
    <Card tone={tone} className="gap-3 p-4">
      <View accessible aria-live="polite" className="gap-1.5">
        <View className="flex-row items-center gap-2">
          <Icon icon={icon ?? TONE_ICONS[tone]} color={color} />
          <Text variant="subheading" color={color} className="flex-1">
            {title}
          </Text>
        </View>
        {message !== undefined && <Text variant="compact">{message}</Text>}
      </View>
      {children}
    </Card>
  );
}
