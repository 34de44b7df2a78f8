import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { clamp } from '@/lib/clamp';
import type { WidgetReading } from '@/stores/nodeWidgetStore';

import { formatReading, getWidgetState, hasBadStatus, WIDGET_STATES } from './widgetState';

/** The advance of every glyph of IBM Plex Mono, relative to the font size. */
const GLYPH_WIDTH_RATIO = 0.6;
const LINE_HEIGHT_RATIO = 1.25;
const MIN_FONT_SIZE = 11;
const STATUS_FONT_SIZE = 14;
/** An upper estimate for the proportional font of the unit. */
const UNIT_GLYPH_WIDTH = 9;
const MAX_UNIT_WIDTH_RATIO = 0.4;

const Unit = memo(function Unit({
  unit,
  maxWidth,
}: {
  unit: string;
  maxWidth: number;
}): ReactElement {
  return (
    <Text
      variant="secondary"
      color="foreground-muted"
      numberOfLines={1}
      className="shrink pl-1"
      style={{ maxWidth }}
    >
      {unit}
    </Text>
  );
});

interface WidgetValueProps {
  reading: WidgetReading;
  decimals: number;
  unit?: string;
  maxWidth: number;
  /** The height of the line, which also limits the font size. */
  height: number;
}

/**
 * The value in the largest font that fits. The size is computed, because `adjustsFontSizeToFit`
 * measures the text repeatedly on each update.
 */
export function WidgetValue({
  reading,
  decimals,
  unit = '',
  maxWidth,
  height,
}: WidgetValueProps): ReactElement {
  const maxUnitWidth = maxWidth * MAX_UNIT_WIDTH_RATIO;
  const unitWidth = unit ? Math.min((unit.length + 1) * UNIT_GLYPH_WIDTH, maxUnitWidth) : 0;
  const textWidth = maxWidth - unitWidth;
  const text = formatReading(reading, decimals, textWidth / (MIN_FONT_SIZE * GLYPH_WIDTH_RATIO));
  const maxFontSize = hasBadStatus(reading) ? STATUS_FONT_SIZE : height / LINE_HEIGHT_RATIO;
  // Flooring the advance leaves room for platforms that round each glyph to whole pixels.
  const fittingFontSize = Math.floor(textWidth / text.length) / GLYPH_WIDTH_RATIO;
  const fontSize = Math.floor(clamp(fittingFontSize, MIN_FONT_SIZE, maxFontSize));

  return (
    <View className="flex-row items-baseline" style={{ maxWidth }}>
      <Text
        variant="value"
        color={WIDGET_STATES[getWidgetState(reading)].textColor}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight: height, maxWidth: textWidth }}
      >
        {text}
      </Text>
      {unit !== '' && <Unit unit={unit} maxWidth={maxUnitWidth} />}
    </View>
  );
}
