import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { useThemeColors } from '@/styles/themeColors';

/** A stack whose screens draw their own headers. */
export function AppStack({ children }: PropsWithChildren): ReactElement {
  const colors = useThemeColors();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_right',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      {children}
    </Stack>
  );
}
