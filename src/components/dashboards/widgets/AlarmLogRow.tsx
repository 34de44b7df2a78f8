import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { WidgetLogEntry } from '@/hooks/useWidgetLog';
import { formatTime } from '@/lib/formatTime';
import { BuiltInType } from '@/opcua/builtInTypes';

import { WIDGET_STATES } from './widgetState';

function describeTransition({ alarmState, builtInType, value, threshold }: WidgetLogEntry): string {
  if (builtInType === BuiltInType.Boolean) return value === 1 ? 'changed to Yes' : 'changed to No';
  if (alarmState === 'normal') return 'back in range';
  return `${alarmState === 'high' ? 'above' : 'below'} ${threshold}`;
}

export const AlarmLogRow = memo(function AlarmLogRow({
  entry,
}: {
  entry: WidgetLogEntry;
}): ReactElement {
  const isAlarm = entry.alarmState !== 'normal';
  const isBooleanAlarm = isAlarm && entry.builtInType === BuiltInType.Boolean;
  return (
    <View className="flex-row items-baseline gap-2 py-[3px]">
      <Text variant="caption" font="mono" color="foreground-muted">
        {formatTime(entry.timeMs)}
      </Text>
      <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle" className="flex-1">
        {entry.name} {describeTransition(entry)}
      </Text>
      <Text
        variant="secondary"
        font={isAlarm ? 'medium' : 'regular'}
        color={isAlarm ? 'danger' : 'foreground-muted'}
      >
        {isBooleanAlarm ? 'Alarm' : WIDGET_STATES[entry.alarmState].label}
      </Text>
    </View>
  );
});
