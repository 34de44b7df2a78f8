import { createContext, type PropsWithChildren, type ReactElement, use, useMemo } from 'react';
import { useCSSVariable } from 'uniwind';

const COLOR_NAMES = [
  'background',
  'card',
  'surface-muted',
  'border',
  'foreground',
  'foreground-muted',
  'stale',
  'primary',
  'on-primary',
  'chart-series',
  'success',
  'warning',
  'danger',
] as const;
const VARIABLE_NAMES = COLOR_NAMES.map((colorName) => `--color-${colorName}`);

export type ThemeColor = (typeof COLOR_NAMES)[number];
type ThemeColors = Record<ThemeColor, string>;

const ThemeColorsContext = createContext<ThemeColors | null>(null);

/** Reads the colour tokens of index.css once for each theme change. */
export function ThemeColorsProvider({ children }: PropsWithChildren): ReactElement {
  const values = useCSSVariable(VARIABLE_NAMES);
  const colors = useMemo(
    () =>
      Object.fromEntries(COLOR_NAMES.map((name, index) => [name, values[index]])) as ThemeColors,
    [values],
  );
  return <ThemeColorsContext value={colors}>{children}</ThemeColorsContext>;
}

/** Returns the current colour values, for SVG and other components that take no class names. */
export function useThemeColors(): ThemeColors {
  const colors = use(ThemeColorsContext);
  if (!colors) {
    throw new Error('useThemeColors requires a ThemeColorsProvider ancestor');
  }
  return colors;
}
