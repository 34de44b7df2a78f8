import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useWidgetLog } from '@/hooks/useWidgetLog';

import { AlarmLogRow } from './AlarmLogRow';
import { WidgetCard } from './WidgetCard';
import { getContentSize, type LiveWidgetProps } from './widgetProps';

const ROW_HEIGHT = 24;

/** The latest threshold crossings of its binding, or without one, of the whole dashboard. */
export function EventLogWidget(props: LiveWidgetProps): ReactElement {
  const { widget, status, fontScale } = props;
  const entries = useWidgetLog(widget);
  const rowCount = Math.floor(getContentSize(props).height / (ROW_HEIGHT * fontScale));
  const overflowText = entries.length > rowCount && (
    <Text variant="caption" color="foreground-muted">
      {entries.length - rowCount} more
    </Text>
  );

  return (
    <WidgetCard {...props} status={widget.binding && status} accessory={overflowText}>
      {entries.length === 0 ? (
        <Text variant="secondary" color="stale" className="pb-2 text-center">
          No alarms recorded
        </Text>
      ) : (
        <View className="flex-1 pt-1">
          {entries.slice(0, rowCount).map((entry) => (
            <AlarmLogRow key={entry.key} entry={entry} />
          ))}
        </View>
      )}
    </WidgetCard>
  );
}
