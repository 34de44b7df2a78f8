import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';

import { useThemeColors } from '@/styles/themeColors';

import type { DateTimeInputProps } from '../device';

export function NativeDateTimeInput({
  accessibilityLabel,
  valueMs,
  onChange,
}: DateTimeInputProps): ReactElement {
  const colors = useThemeColors();
  const value = new Date(valueMs);
  // The pickers keep the seconds of `value`, which the user cannot see.
  const selectDate = (date: Date): void => onChange(startOfMinute(date).getTime());

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={accessibilityLabel}
        mode="datetime"
        display="compact"
        accentColor={colors.primary}
        value={value}
        onValueChange={(_event, date) => selectDate(date)}
      />
    );
  }

  const text = format(value, 'd MMM yyyy, HH:mm');
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text }}
      className="min-h-11 justify-center rounded-lg bg-surface-muted px-3 active:opacity-70"
      onPress={() => openAndroidDialogs(value, selectDate)}
    >
      <Text className="font-mono text-sm text-foreground">{text}</Text>
    </Pressable>
  );
}

/** Android has no combined picker. Dismissing either dialog leaves the value unchanged. */
function openAndroidDialogs(value: Date, onSelect: (date: Date) => void): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    onValueChange: (_dateEvent, date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        is24Hour: true,
        value: date,
        onValueChange: (_timeEvent, dateWithTime) => onSelect(dateWithTime),
      }),
  });
}
