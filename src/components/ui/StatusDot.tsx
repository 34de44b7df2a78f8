import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import type { Tone } from './tone';

const dotStyles = tv({
  base: 'rounded-full',
  variants: {
    tone: {
      neutral: 'bg-stale',
      info: 'bg-chart-series',
      success: 'bg-success',
      warning: 'bg-warning-fill',
      danger: 'bg-danger',
    },
    size: { small: 'size-2', large: 'size-2.5' },
  },
});

interface StatusDotProps {
  tone: Tone;
  size?: 'small' | 'large';
}

/** Always accompanied by text, because colour alone does not convey a state. */
export function StatusDot({ tone, size = 'large' }: StatusDotProps): ReactElement {
  return <View className={dotStyles({ tone, size })} />;
}
