import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { clamp } from '@/lib/clamp';

/** Returns the factor by which the system enlarges `Text`. Widgets grow by the same factor. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
