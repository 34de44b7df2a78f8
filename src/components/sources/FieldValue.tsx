import type { ReactElement } from 'react';

import { Text, type TextColor } from '@/components/ui/Text';
import { NO_VALUE_TEXT, summarizeValue } from '@/models/values/formatValue';
import { isFloatingPoint } from '@/models/values/numericTypes';
import type { DataValue } from '@/opcua/builtInTypes';
import { isBadStatus } from '@/opcua/statusCodes';
import type { LiveField } from '@/stores/pubSubStore';

/** Longer values are set smaller and may wrap, because a truncated number would be a wrong one. */
const MAX_LARGE_TEXT_LENGTH = 10;

function formatFieldValue(dataValue: DataValue | null): string {
  if (dataValue === null || isBadStatus(dataValue.statusCode)) return NO_VALUE_TEXT;
  const text = summarizeValue(dataValue);
  // Without the decimal, a measurement would jump sideways whenever it passes a whole number.
  return isFloatingPoint(dataValue) && /^-?\d{1,4}$/.test(text) ? `${text}.0` : text;
}

function getValueColor({ dataValue, isStale, alarmState }: LiveField): TextColor {
  if (isStale || dataValue === null || isBadStatus(dataValue.statusCode)) return 'stale';
  return alarmState === 'normal' ? 'foreground' : 'danger';
}

export function FieldValue({ liveField }: { liveField: LiveField }): ReactElement {
  const text = formatFieldValue(liveField.dataValue);
  return (
    <Text
      variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'secondary' : 'value'}
      font="monoMedium"
      color={getValueColor(liveField)}
      numberOfLines={2}
      className="max-w-[48%] text-right"
    >
      {text}
    </Text>
  );
}
