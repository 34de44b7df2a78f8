import Factory from 'lucide-react-native/icons/factory';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { NO_VALUE_TEXT } from '@/models/values/formatValue';

import { getMachineryTone } from './machineStateTones';
import { StateBadge } from './StateBadge';
import type { LiveWidgetProps } from './widgetProps';
import { getWidgetState } from './widgetState';

const HEADER_HEIGHT = 66;
const MIN_ROW_HEIGHT = 34;

const DETAIL_ROWS = [
  { name: 'mode', label: 'Mode', font: 'regular' },
  { name: 'serialNumber', label: 'Serial number', font: 'mono' },
  { name: 'yearOfConstruction', label: 'Built', font: 'mono' },
  { name: 'location', label: 'Location', font: 'regular' },
  { name: 'operatingTime', label: 'Operating time', font: 'mono' },
] as const;

/** The nameplate and state of a machine, with as many of its details as the height allows. */
export function MachineryWidget({
  widget,
  status,
  width,
  height,
  fontScale,
}: LiveWidgetProps): ReactElement {
  const { details, valueName } = status;
  const state = getWidgetState(status);
  const subtitle = [details?.model, details?.manufacturer].filter(Boolean).join(' · ');
  const maxRowCount = Math.floor((height / fontScale - HEADER_HEIGHT) / MIN_ROW_HEIGHT);
  const rows = DETAIL_ROWS.filter(({ name }) => !details || details[name]).slice(0, maxRowCount);

  return (
    <Card testID={`widget-${widget.label}`} style={{ width, height }}>
      <View className="grow flex-row items-center gap-3 px-3 py-2">
        <Icon icon={Factory} size={26} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="subheading" numberOfLines={1} className="flex-1">
              {widget.label}
            </Text>
            {state === 'normal' && valueName !== undefined && (
              <Badge label={valueName} tone={getMachineryTone(valueName)} className="max-w-[60%]" />
            )}
            <StateBadge state={state} lastReceivedAtMs={status.lastReceivedAtMs} />
          </View>
          {subtitle !== '' && (
            <Text variant="secondary" color="foreground-muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {rows.map(({ name, label, font }) => (
        <View key={name} className="grow flex-row items-center gap-4 border-t border-border px-3">
          <Text variant="compact" color="foreground-muted">
            {label}
          </Text>
          <Text
            variant="compact"
            font={font}
            color={details && !status.isStale ? 'foreground' : 'stale'}
            numberOfLines={1}
            className="flex-1 text-right"
          >
            {details?.[name] ?? NO_VALUE_TEXT}
          </Text>
        </View>
      ))}
    </Card>
  );
}
