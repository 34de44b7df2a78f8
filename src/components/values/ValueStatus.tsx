import { memo, type ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { formatSourceTime } from '@/models/values/formatSourceTime';
import type { DataValue } from '@/opcua/builtInTypes';
import { getStatusName } from '@/opcua/statusCodes';

import { getStatusColor } from './getStatusColor';

const StatusName = memo(function StatusName({
  statusCode,
}: Pick<DataValue, 'statusCode'>): ReactElement {
  return (
    <Text variant="caption" color={getStatusColor(statusCode)}>
      {getStatusName(statusCode)}
    </Text>
  );
});

/** The status name and source timestamp of a value, such as `Good · 09:41:07.250`. */
export function ValueStatus({ dataValue }: { dataValue: DataValue }): ReactElement {
  const { statusCode, sourceTimestampMs } = dataValue;
  return (
    <Text variant="caption" color="foreground-muted" numberOfLines={2}>
      <StatusName statusCode={statusCode} />
      {' · '}
      <Text variant="caption" font="mono" color="foreground-muted">
        {formatSourceTime(sourceTimestampMs)}
      </Text>
    </Text>
  );
}
