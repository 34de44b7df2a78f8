import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getStatusColor } from '@/components/values/getStatusColor';
import type { VariableDetails } from '@/models/nodes/variableDetails';
import { formatMeasurement } from '@/models/values/formatMeasurement';
import type { DataValue } from '@/opcua/builtInTypes';
import { getStatusName, isGoodStatus } from '@/opcua/statusCodes';

import { TagValueCell } from './TagValueCell';

interface CurrentValueRowProps {
  dataValue: DataValue | null;
  details: VariableDetails;
  staleLabel: string | null;
  onPress(): void;
}

/** The value that a write would replace. A tap opens the tag's details. */
export function CurrentValueRow({
  dataValue,
  details,
  staleLabel,
  onPress,
}: CurrentValueRowProps): ReactElement {
  return (
    <HapticPressable
      accessibilityHint="Opens the tag’s details"
      className="-mx-5 -my-1 min-h-12 flex-row items-center gap-2 pr-4 pl-5 active:bg-surface-muted"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text color="foreground-muted">
          {staleLabel === null ? 'Current value' : 'Last read value'}
        </Text>
        {dataValue && !isGoodStatus(dataValue.statusCode) && (
          <Text variant="caption" color={getStatusColor(dataValue.statusCode)}>
            {getStatusName(dataValue.statusCode)}
          </Text>
        )}
      </View>
      <TagValueCell
        text={formatMeasurement(dataValue, details.dataType.enumValues)}
        caption={details.unit ?? ''}
        isLive={staleLabel === null}
      />
      <Icon icon={ChevronRight} size={18} />
    </HapticPressable>
  );
}
