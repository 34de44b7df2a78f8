import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSourceStatistics } from '@/hooks/usePubSub';
import { formatSourceAddress } from '@/models/pubsub/sourceAddress';
import type { PubSubSource } from '@/models/records/pubSub';

import { SourceBadges } from './SourceBadges';

function Statistic({ value, label }: { value: number; label: string }): ReactElement {
  return (
    <View accessible aria-label={`${value} ${label}`} className="min-w-[28%] grow">
      <Text variant="value">{value}</Text>
      <Text variant="caption" color="foreground-muted">
        {label}
      </Text>
    </View>
  );
}

function StatisticsRow({ sourceId }: { sourceId: string }): ReactElement {
  const { messagesPerSecond, lostCount, unreadableCount } = useSourceStatistics(sourceId);
  return (
    <View className="flex-row flex-wrap gap-3 border-t border-border px-3.5 py-3">
      <Statistic value={messagesPerSecond} label="messages/s" />
      <Statistic value={lostCount} label="lost" />
      <Statistic value={unreadableCount} label="unreadable" />
    </View>
  );
}

export function SourceSummaryCard({ source }: { source: PubSubSource }): ReactElement {
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-3.5 py-3">
        <View className="max-w-full">
          <Text variant="secondary" font="mono">
            {formatSourceAddress(source)}
          </Text>
          {source.transport === 'mqtt' && (
            <Text variant="caption" font="mono" color="foreground-muted" numberOfLines={2}>
              {source.topic}
            </Text>
          )}
        </View>
        <SourceBadges source={source} />
      </View>
      <StatisticsRow sourceId={source.id} />
    </Card>
  );
}
