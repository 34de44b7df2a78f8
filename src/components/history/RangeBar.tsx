import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/lib/formatTime';
import type { RangeChoice } from '@/models/history/historyRange';

export const DEFAULT_RANGE_CHOICE: RangeChoice = { durationMs: millisecondsInHour };

const PRESETS = [
  { label: '1 h', durationMs: millisecondsInHour },
  { label: '8 h', durationMs: 8 * millisecondsInHour },
  { label: '24 h', durationMs: millisecondsInDay },
  { label: '7 d', durationMs: millisecondsInWeek },
];

interface RangeBarProps {
  rangeChoice: RangeChoice;
  /** Also called for the selected preset, which then ends at the present time again. */
  onChange(rangeChoice: RangeChoice): void;
  onEditRange(): void;
}

export function RangeBar({ rangeChoice, onChange, onEditRange }: RangeBarProps): ReactElement {
  const isPreset = 'durationMs' in rangeChoice;
  return (
    <View className="py-2">
      <ChipRow>
        {PRESETS.map(({ label, durationMs }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isPreset && rangeChoice.durationMs === durationMs}
            onPress={() => onChange({ durationMs })}
          />
        ))}
        <Chip label="Custom" isSelected={!isPreset} onPress={onEditRange} />
      </ChipRow>
      {!isPreset && (
        <Text variant="caption" color="foreground-muted" className="px-4 pt-1">
          {formatDateTime(rangeChoice.startTimeMs)} to {formatDateTime(rangeChoice.endTimeMs)}
        </Text>
      )}
    </View>
  );
}
