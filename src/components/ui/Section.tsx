import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="overline" color="foreground-muted">
        {title}
      </Text>
      <View className="gap-3">{children}</View>
      {footnote !== undefined && (
        <Text variant="secondary" color="foreground-muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}
