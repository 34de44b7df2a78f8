import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** The title of the full-width rows below it. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <View className="border-b border-border px-4 pt-5 pb-2">
      <Text role="heading" variant="overline" color="foreground-muted">
        {title}
      </Text>
    </View>
  );
}
