import type { ViewStyle } from 'react-native';

/** By depth. The steps shrink, so that a deeply nested name still fits on a small phone. */
const INDENT_WIDTHS = [0, 16, 32, 44, 54, 62, 68, 74, 80];
const MAX_INDENT_WIDTH = 86;

export function getIndentStyle(depth: number): ViewStyle {
  return { paddingLeft: INDENT_WIDTHS[depth] ?? MAX_INDENT_WIDTH };
}
