import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { tv } from 'tailwind-variants';

import { type Tone, TONE_TINT_CLASSES } from './tone';

const cardStyles = tv({
  base: 'overflow-hidden rounded-2xl border',
  variants: {
    tone: {
      neutral: 'border-border bg-card',
      info: ['border-chart-series', TONE_TINT_CLASSES.info],
      success: ['border-success', TONE_TINT_CLASSES.success],
      warning: ['border-warning-fill', TONE_TINT_CLASSES.warning],
      danger: ['border-danger', TONE_TINT_CLASSES.danger],
    },
  },
});

interface CardProps extends ViewProps {
  tone?: Tone;
}

/** A flat bordered surface without padding. */
export function Card({ tone = 'neutral', className, ...props }: CardProps): ReactElement {
  return <View className={cardStyles({ tone, className })} {...props} />;
}
