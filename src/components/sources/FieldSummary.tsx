import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { getStatusColor } from '@/components/values/getStatusColor';
import { useLiveField } from '@/hooks/usePubSub';
import { BuiltInType, getBuiltInTypeName } from '@/opcua/builtInTypes';
import { getStatusName, isGoodStatus } from '@/opcua/statusCodes';
import type { DiscoveredField, LiveField } from '@/stores/pubSubStore';

import { AlarmBadge } from './AlarmBadge';
import { FieldValue } from './FieldValue';
import { StaleBadge } from './StaleBadge';

function describeField(
  { builtInType, record }: DiscoveredField,
  { dataValue, isMissing }: LiveField,
): string {
  if (isMissing) return 'The publisher changed its fields';
  if (dataValue && !isGoodStatus(dataValue.statusCode)) return getStatusName(dataValue.statusCode);

  const { lowAlarm, highAlarm } = record;
  const typeName = getBuiltInTypeName(builtInType) + (Array.isArray(dataValue?.value) ? '[]' : '');
  const parts = [builtInType === BuiltInType.Null ? 'No value yet' : typeName];
  if (lowAlarm !== undefined) parts.push(`low alarm ${lowAlarm}`);
  if (highAlarm !== undefined) parts.push(`high alarm ${highAlarm}`);
  return parts.join(' · ');
}

interface FieldSummaryProps {
  field: DiscoveredField;
  /** Appended to the second line. */
  hint?: string;
}

/** The name, state and live value of a field, as children of a row. Only this part re-renders. */
export function FieldSummary({ field, hint }: FieldSummaryProps): ReactElement {
  const liveField = useLiveField(field.key);
  const { dataValue, alarmState, isStale, lastReceivedAtMs, isMissing } = liveField;
  return (
    <>
      <View className="flex-1">
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text font="medium" numberOfLines={2} className="max-w-full">
            {field.name}
          </Text>
          <AlarmBadge alarmState={alarmState} />
          {isStale && <StaleBadge lastReceivedAtMs={lastReceivedAtMs} />}
          {isMissing && <Badge tone="warning" icon={Unlink} label="Missing" />}
        </View>
        <Text
          variant="caption"
          color={getStatusColor(dataValue?.statusCode ?? 0)}
          numberOfLines={2}
        >
          {describeField(field, liveField)}
          {hint !== undefined && ` · ${hint}`}
        </Text>
      </View>
      <FieldValue liveField={liveField} />
    </>
  );
}
