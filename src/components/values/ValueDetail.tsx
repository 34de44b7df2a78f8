import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/hooks/useCopyText';
import type { VariableDetails } from '@/models/nodes/variableDetails';
import { formatMeasurement } from '@/models/values/formatMeasurement';
import {
  formatValue,
  MAX_DETAIL_LENGTH,
  NO_VALUE_TEXT,
  summarizeDataValue,
} from '@/models/values/formatValue';
import { isFloatingPoint } from '@/models/values/numericTypes';
import { BuiltInType, type DataValue } from '@/opcua/builtInTypes';
import type { DataTypeCatalog } from '@/opcua/dataTypes/DataTypeCatalog';
import { isBadStatus } from '@/opcua/statusCodes';

import { ValueStatus } from './ValueStatus';
import { ValueTree } from './ValueTree';

const MAX_LARGE_TEXT_LENGTH = 10;

interface ValueDetailProps {
  dataValue: DataValue;
  details: VariableDetails;
  dataTypes: DataTypeCatalog;
  /** Says why the value is not live, such as `Stale`. `null` for a live value. */
  staleLabel: string | null;
}

function ScalarCard({ dataValue, details, staleLabel }: ValueDetailProps): ReactElement {
  const copyText = useCopyText();
  const { enumValues } = details.dataType;
  const text = isFloatingPoint(dataValue)
    ? formatMeasurement(dataValue)
    : summarizeDataValue(dataValue, enumValues, MAX_DETAIL_LENGTH);
  return (
    <Card className="min-h-17 flex-row items-center bg-background py-3 pr-1 pl-4">
      <View accessible className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text
          variant={text.length <= MAX_LARGE_TEXT_LENGTH ? 'largeValue' : 'body'}
          font="monoMedium"
          color={staleLabel === null ? 'foreground' : 'stale'}
          className="max-w-full"
        >
          {text}
        </Text>
        {details.unit !== null && <Text color="foreground-muted">{details.unit}</Text>}
      </View>
      {text !== NO_VALUE_TEXT && (
        <IconButton
          icon={Copy}
          accessibilityLabel="Copy value"
          onPress={() => copyText('Value', formatValue(dataValue, enumValues))}
        />
      )}
    </Card>
  );
}

/** The value of one variable with its status: a card for a scalar, and otherwise a tree. */
export function ValueDetail(props: ValueDetailProps): ReactElement {
  const { dataValue, details, dataTypes, staleLabel } = props;
  const hasChildren =
    Array.isArray(dataValue.value) || dataValue.builtInType === BuiltInType.ExtensionObject;
  return (
    <View className="gap-2">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-2">
        <ValueStatus dataValue={dataValue} />
        <Badge label={staleLabel ?? 'Live'} tone={staleLabel === null ? 'success' : 'neutral'} />
      </View>
      {hasChildren && !isBadStatus(dataValue.statusCode) ? (
        <Card>
          <ValueTree
            name={details.unit === null ? 'Value' : `Value (${details.unit})`}
            value={dataValue}
            dataTypes={dataTypes}
            dataType={details.dataType}
            isStale={staleLabel !== null}
          />
        </Card>
      ) : (
        <ScalarCard {...props} />
      )}
    </View>
  );
}
