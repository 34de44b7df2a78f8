import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface TabTitleProps extends PropsWithChildren {
  title: string;
  /** A string is shown as secondary text. */
  subtitle?: ReactNode;
}

/** The large title of a top-level screen. `children` are its trailing buttons. */
export function TabTitle({ title, subtitle, children }: TabTitleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pt-4 pb-3">
      <View className="min-h-11 flex-1 justify-center">
        <Text role="heading" variant="title">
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
      {children}
    </View>
  );
}
