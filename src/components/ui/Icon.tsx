import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ThemeColor, useThemeColors } from '@/styles/themeColors';

interface IconProps {
  icon: LucideIcon;
  color?: ThemeColor;
  size?: number;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'foreground-muted',
  size = 20,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size < 16 ? 2 : 1.75} />
    </View>
  );
});
