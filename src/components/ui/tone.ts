/** The meaning of a state indicator. `primary` is absent because it marks actions only. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS = {
  neutral: 'foreground-muted',
  info: 'chart-series',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
} as const satisfies Record<Tone, string>;

export const TONE_TINT_CLASSES = {
  neutral: 'bg-stale/12',
  info: 'bg-chart-series/12',
  success: 'bg-success/12',
  warning: 'bg-warning-fill/12',
  danger: 'bg-danger/12',
} as const satisfies Record<Tone, string>;
