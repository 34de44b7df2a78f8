import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

export interface SheetHeaderProps {
  title: string;
  /** Inline content: strings and `Text` elements of the `secondary` variant. */
  subtitle?: ReactNode;
  onClose(): void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactElement {
  useVoiceOverAnnouncement(title);
  return (
    <View className="flex-row items-start pr-2 pb-3 pl-5">
      <View className="flex-1 gap-0.5 pt-2">
        <Text role="heading" variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="foreground-muted">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
    </View>
  );
}
