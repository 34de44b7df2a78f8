import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { hasLiveAlarm } from '@/components/dashboards/widgets/widgetState';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EndpointSummary } from '@/components/ui/EndpointSummary';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Text } from '@/components/ui/Text';
import { usePubSubState, useSourceStatistics, useSourceStatus } from '@/hooks/usePubSub';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/lib/formatCount';
import { formatSourceAddress } from '@/models/pubsub/sourceAddress';
import type { PubSubSource } from '@/models/records/pubSub';

import { SourceBadges } from './SourceBadges';
import { SourceMenuButton } from './SourceMenuButton';
import { FAILURE_DESCRIPTIONS } from './sourceProblems';
import { useSourceStatusLabel } from './useSourceStatusLabel';

/** The most urgent of a failure, active alarms and the message rate. */
function SourceActivity({ sourceId }: { sourceId: string }): ReactNode {
  const { state, failure } = useSourceStatus(sourceId);
  const { messagesPerSecond } = useSourceStatistics(sourceId);
  const records = useWorkspace(({ fields }) =>
    fields.filter((field) => field.sourceId === sourceId),
  );
  const alarmCount = usePubSubState(
    ({ liveFields }) => records.filter(({ id }) => hasLiveAlarm(liveFields.get(id))).length,
  );

  if (alarmCount > 0)
    return <Badge tone="danger" icon={BellRing} label={formatCount(alarmCount, 'alarm')} />;
  if (!failure && state !== 'receiving') return null;
  return (
    <Text variant="secondary" color="foreground-muted" className="shrink">
      {failure
        ? FAILURE_DESCRIPTIONS[failure.reason].title
        : formatCount(messagesPerSecond, 'message/s', 'messages/s')}
    </Text>
  );
}

export function SourceCard({ source }: { source: PubSubSource }): ReactElement {
  const { tone, label } = useSourceStatusLabel(source.id);
  return (
    <Card>
      <HapticPressable
        className="active:bg-surface-muted"
        onPress={() => router.navigate(`/source/${source.id}`)}
      >
        <EndpointSummary
          name={source.name}
          address={formatSourceAddress(source)}
          tone={tone}
          status={label}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-border px-4 py-2.5">
          <SourceBadges source={source} />
          <SourceActivity sourceId={source.id} />
        </View>
      </HapticPressable>
      <SourceMenuButton source={source} className="absolute top-3 right-1" />
    </Card>
  );
}
