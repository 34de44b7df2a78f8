import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import { navigateBack } from './navigateBack';

export interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  /** A string, or an element such as a `StatusLine`. */
  subtitle?: ReactNode;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
}

/** The header of a detail screen. `children` are its trailing icon buttons. */
export function ScreenHeader({
  title,
  subtitle,
  isModal = false,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center border-b border-border px-1">
      <IconButton
        icon={isModal ? X : ChevronLeft}
        color="foreground"
        accessibilityLabel={isModal ? `Close ${title}` : 'Back'}
        onPress={navigateBack}
      />
      <View className="flex-1 py-1 pr-2">
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="foreground-muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}
