import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ThemeColor, useThemeColors } from '@/styles/themeColors';

export function Spinner({ color = 'foreground-muted' }: { color?: ThemeColor }): ReactElement {
  return <ActivityIndicator aria-hidden color={useThemeColors()[color]} />;
}
