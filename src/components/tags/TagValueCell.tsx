import { memo, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Sparkline } from '@/components/ui/Sparkline';
import { Text } from '@/components/ui/Text';
import { NO_VALUE_TEXT } from '@/models/values/formatValue';
import { EMPTY_TREND, listTrendSamples, type Trend } from '@/models/values/trend';

const MAX_LARGE_TEXT_LENGTH = 10;
/** With a longer value or a narrower window, the trend moves below the value. */
const MAX_INLINE_TREND_TEXT_LENGTH = 7;
const MIN_INLINE_TREND_WINDOW_WIDTH = 360;
const TREND_WIDTH_RATIO = 0.14;

const valueStyles = tv({
  base: 'max-w-full text-right',
  // Two lines and the footer fit the minimum height of a row.
  variants: { isLong: { true: 'text-[14px] leading-[18px]' } },
});

const ValueFooter = memo(function ValueFooter({
  caption,
  children,
}: PropsWithChildren<{ caption: string }>): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-2">
      {children}
      {caption !== '' && (
        <Text variant="caption" color="foreground-muted" numberOfLines={1} className="shrink">
          {caption}
        </Text>
      )}
    </View>
  );
});

interface TagValueCellProps {
  text: string;
  /** The unit, and the reason when the value is not live. */
  caption: string;
  trend?: Trend;
  isLive: boolean;
}

/** The trailing part of a tag row. Long text gets a smaller font, so that no digit is cut off. */
export function TagValueCell({
  text,
  caption,
  trend = EMPTY_TREND,
  isLive,
}: TagValueCellProps): ReactElement {
  const { width } = useWindowDimensions();
  const samples = useMemo(() => listTrendSamples(trend), [trend]);
  const isTrendInline =
    text.length <= MAX_INLINE_TREND_TEXT_LENGTH && width >= MIN_INLINE_TREND_WINDOW_WIDTH;
  const sparkline = samples.length > 1 && (
    <Sparkline
      values={samples}
      width={Math.round(width * TREND_WIDTH_RATIO)}
      height={isTrendInline ? 24 : 14}
      color={isLive ? 'chart-series' : 'stale'}
    />
  );
  return (
    <>
      {isTrendInline && sparkline}
      <View className="max-w-[55%] min-w-19 items-end">
        <Text
          variant="value"
          color={isLive && text !== NO_VALUE_TEXT ? 'foreground' : 'stale'}
          numberOfLines={2}
          className={valueStyles({ isLong: text.length > MAX_LARGE_TEXT_LENGTH })}
        >
          {text}
        </Text>
        <ValueFooter caption={caption}>{!isTrendInline && sparkline}</ValueFooter>
      </View>
    </>
  );
}
