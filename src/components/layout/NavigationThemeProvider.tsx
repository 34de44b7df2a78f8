import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useThemeColors } from '@/styles/themeColors';

/** Colours the navigators' own views, which are visible during a transition or a rotation. */
export function NavigationThemeProvider({ children }: PropsWithChildren): ReactElement {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = useThemeColors();
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
