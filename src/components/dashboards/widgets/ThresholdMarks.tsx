import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useThemeColors } from '@/styles/themeColors';

/** The length by which a mark extends beyond each side of its track. */
export const MARK_OVERHANG = 3;

/** `path` has one line across the track for each threshold. */
export const ThresholdMarks = memo(function ThresholdMarks({
  path,
}: {
  path: string;
}): ReactElement | null {
  const colors = useThemeColors();
  return path === '' ? null : <Path d={path} stroke={colors.foreground} strokeWidth={2} />;
});
