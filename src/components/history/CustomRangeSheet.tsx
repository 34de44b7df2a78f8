import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { usePlatform } from '@/hooks/useDependencies';
import { getRangeError, type TimeRange } from '@/models/history/historyRange';

const FIELDS = [
  { label: 'Start', name: 'startTimeMs' },
  { label: 'End', name: 'endTimeMs' },
] as const;

interface CustomRangeSheetProps {
  initialRange: TimeRange;
  /** Called after `onClose`, with a valid range. */
  onSubmit(range: TimeRange): void;
  onClose(): void;
}

/** The pickers show no seconds, and hidden seconds would count towards the maximum range. */
function widenToWholeMinutes({ startTimeMs, endTimeMs }: TimeRange): TimeRange {
  return {
    startTimeMs: roundToNearestMinutes(startTimeMs, { roundingMethod: 'floor' }).getTime(),
    endTimeMs: roundToNearestMinutes(endTimeMs, { roundingMethod: 'ceil' }).getTime(),
  };
}

function CustomRangeForm({ initialRange, onSubmit, onClose }: CustomRangeSheetProps): ReactElement {
  const { DateTimeInput } = usePlatform();
  const [range, setRange] = useState(() => widenToWholeMinutes(initialRange));
  const error = getRangeError(range);

  function submitRange(): void {
    onClose();
    onSubmit(range);
  }

  return (
    <>
      {FIELDS.map(({ label, name }) => (
        <View key={name} className="flex-row flex-wrap items-center justify-between gap-2">
          <Text font="medium">{label}</Text>
          <DateTimeInput
            accessibilityLabel={label}
            valueMs={range[name]}
            onChange={(timeMs) => setRange({ ...range, [name]: timeMs })}
          />
        </View>
      ))}
      {error !== null && <FieldError message={error} />}
      <SheetActions
        label="Read history"
        isDisabled={error !== null}
        onPress={submitRange}
        onCancel={onClose}
      />
    </>
  );
}

export function CustomRangeSheet(props: CustomRangeSheetProps): ReactElement {
  return (
    <Sheet title="Custom range" subtitle="In this phone’s time zone" onClose={props.onClose}>
      <CustomRangeForm {...props} />
    </Sheet>
  );
}
