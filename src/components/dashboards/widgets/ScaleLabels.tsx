import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatLimit, type Scale } from '@/models/dashboards/widgetScale';

export const SCALE_LABEL_HEIGHT = 16;

export const LimitLabel = memo(function LimitLabel({ limit }: { limit: number }): ReactElement {
  return (
    <Text
      variant="caption"
      font="mono"
      color="foreground-muted"
      numberOfLines={1}
      className="shrink text-[11px]"
    >
      {formatLimit(limit)}
    </Text>
  );
});

/** The limits below the ends of a gauge or bar. */
export const ScaleLabels = memo(function ScaleLabels({
  min,
  max,
  width,
}: Scale & { width: number }): ReactElement {
  return (
    <View className="flex-row justify-between gap-2 self-center" style={{ width }}>
      <LimitLabel limit={min} />
      <LimitLabel limit={max} />
    </View>
  );
});
