import { memo, type ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useWidgetReading } from '@/hooks/useWidgetData';
import { clamp } from '@/lib/clamp';
import { formatWidgetValue } from '@/models/dashboards/widgetValue';
import { NO_VALUE_TEXT } from '@/models/values/formatValue';

import type { LiveWidgetProps } from './widgetProps';
import { getBadStatusName, getWidgetState, WIDGET_STATES } from './widgetState';

/** The advance of every glyph of IBM Plex Mono, relative to the font size. */
const GLYPH_WIDTH_RATIO = 0.6;
const LINE_HEIGHT_RATIO = 1.25;
const MIN_FONT_SIZE = 11;
const MIN_GLYPH_WIDTH = Math.ceil(MIN_FONT_SIZE * GLYPH_WIDTH_RATIO);
const STATUS_FONT_SIZE = 14;
/** An upper estimate for the proportional font of the unit. */
const UNIT_GLYPH_WIDTH = 8;
const MAX_UNIT_WIDTH_RATIO = 0.6;
/** With fewer characters left, the ellipsis of a truncated unit would follow or replace a digit. */
const MIN_UNIT_LENGTH = 4;

/** The degree sign of an angle follows its number directly, in the same size. */
const Unit = memo(function Unit({
  unit,
  lineHeight,
}: {
  unit: string;
  lineHeight: number;
}): ReactElement | string {
  if (unit === '°') return unit;
  return (
    <Text
      variant="secondary"
      color="foreground-muted"
      allowFontScaling={false}
      style={{ lineHeight }}
    >
      {` ${unit}`}
    </Text>
  );
});

interface WidgetValueProps extends Pick<LiveWidgetProps, 'widget' | 'status'> {
  showsUnit?: boolean;
  maxWidth: number;
  /** The height of the line, which also limits the font size. */
  height: number;
}

/**
 * The value, or the name of a Bad status, in the largest font that fits. The size is computed,
 * because `adjustsFontSizeToFit` measures the text repeatedly on each update.
 */
export function WidgetValue({
  widget,
  status,
  showsUnit = true,
  maxWidth,
  height,
}: WidgetValueProps): ReactElement {
  const { dataValue, valueName } = useWidgetReading(widget);
  const badStatusName = getBadStatusName(status);
  const maxLength = maxWidth / MIN_GLYPH_WIDTH;
  const valueText = dataValue && formatWidgetValue(dataValue, widget.decimals, maxLength);
  const text = badStatusName ?? valueName ?? valueText ?? NO_VALUE_TEXT;
  const isUnitFitting = text.length + MIN_UNIT_LENGTH <= maxLength;
  const unit = showsUnit && isUnitFitting && dataValue && !badStatusName ? widget.unit : undefined;

  const unitWidth = unit
    ? Math.min((unit.length + 1) * UNIT_GLYPH_WIDTH, maxWidth * MAX_UNIT_WIDTH_RATIO)
    : 0;
  // Flooring the advance leaves room for platforms that round each glyph to whole pixels.
  const fittingFontSize = Math.floor((maxWidth - unitWidth) / text.length) / GLYPH_WIDTH_RATIO;
  const maxFontSize = badStatusName ? STATUS_FONT_SIZE : height / LINE_HEIGHT_RATIO;
  const fontSize = Math.floor(clamp(fittingFontSize, MIN_FONT_SIZE, maxFontSize));

  return (
    <Text
      variant="value"
      color={WIDGET_STATES[getWidgetState(status)].textColor}
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize, lineHeight: height, height, maxWidth }}
    >
      {text}
      {unit ? <Unit unit={unit} lineHeight={height} /> : null}
    </Text>
  );
}
