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
    <View className="gap-0.5 px-4 py-3">
      <View className="min-h-11 flex-row items-center gap-3">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        {children}
      </View>
      {typeof subtitle === 'string' ? (
        <Text variant="secondary" color="foreground-muted">
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </View>
  );
}
