import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getStatusColor } from '@/components/values/getStatusColor';
import {
  formatSampleTime,
  getSampleTimeMs,
  type HistoryResult,
} from '@/models/history/historyResult';
import type { DataValue } from '@/opcua/builtInTypes';
import { getStatusName } from '@/opcua/statusCodes';

export interface SampleProps extends Pick<HistoryResult, 'details'> {
  dataValue: DataValue;
  /** The result of `getColumnDecimalCount`. */
  decimalCount: number;
}

/** The time and the status name of a stored value. */
export function SampleStatus({ dataValue }: Pick<SampleProps, 'dataValue'>): ReactElement {
  const { statusCode } = dataValue;
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2.5">
      <Text variant="secondary" font="mono">
        {formatSampleTime(getSampleTimeMs(dataValue))}
      </Text>
      <Text variant="secondary" color={getStatusColor(statusCode)} className="max-w-full">
        {getStatusName(statusCode)}
      </Text>
    </View>
  );
}
