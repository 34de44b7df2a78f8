import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusDot } from './StatusDot';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tone';

interface EndpointSummaryProps {
  name: string;
  address: string;
  tone: Tone;
  status: string;
}

/** The first row of a server's or source's card. It leaves room for a menu button at its end. */
export function EndpointSummary({
  name,
  address,
  tone,
  status,
}: EndpointSummaryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 py-3.5 pr-13 pl-4">
      <StatusDot tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="subheading" numberOfLines={2} className="max-w-full">
            {name}
          </Text>
          <Text variant="secondary" color={TONE_COLORS[tone]}>
            {status}
          </Text>
        </View>
        <Text variant="caption" font="mono" color="foreground-muted" numberOfLines={1}>
          {address}
        </Text>
      </View>
    </View>
  );
}
