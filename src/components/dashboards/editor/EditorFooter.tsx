import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';

/** The footer of the edit mode while no widget is selected. `children` are its buttons. */
export function EditorFooter({
  showsHint,
  children,
}: PropsWithChildren<{ showsHint: boolean }>): ReactElement {
  return (
    <ScreenFooter>
      {showsHint && (
        <Text variant="secondary" color="foreground-muted" className="text-center">
          Drag the handles, or tap a widget for more.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2.5">{children}</View>
    </ScreenFooter>
  );
}
