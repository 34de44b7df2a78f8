import type { ReactElement } from 'react';

import { Text, type TextColor } from '@/components/ui/Text';
import { formatMeasurement } from '@/models/values/formatMeasurement';
import { isBadStatus } from '@/opcua/statusCodes';
import type { LiveField } from '@/stores/pubSubStore';

/** Longer values are set smaller and may wrap, because a truncated number would be a wrong one. */
const MAX_LARGE_TEXT_LENGTH = 10;

function getValueColor({ dataValue, isStale, alarmState }: LiveField): TextColor {
  if (isStale || dataValue === null || isBadStatus(dataValue.statusCode)) return 'stale';
  return alarmState === 'normal' ? 'foreground' : 'danger';
}

export function FieldValue({ liveField }: { liveField: LiveField }): ReactElement {
  const text = formatMeasurement(liveField.dataValue);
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
