import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** `children` are trailing buttons. The height is the same with and without them. */
export function FrameHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center">
      <Text
        role="heading"
        variant="overline"
        color="foreground-muted"
        numberOfLines={1}
        className="flex-1 pt-1.5"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
