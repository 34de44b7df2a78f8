import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { ConnectionPlaceholder } from '@/components/connection/ConnectionPlaceholder';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useServerSession } from '@/hooks/useServerSession';
import { formatCount } from '@/lib/formatCount';
import { describeFailedRead, describeMissingHistory } from '@/models/history/describeHistory';
import type { TimeRange } from '@/models/history/historyRange';
import type { HistoryState } from '@/stores/historyStore';

import { HistoryTable } from './HistoryTable';
import { type MissingHistoryRemedies, MissingHistoryState } from './MissingHistoryState';

interface ReadProgressProps {
  valueCount: number;
  isCancelling: boolean;
  onCancel(): void;
}

function ReadProgress({ valueCount, isCancelling, onCancel }: ReadProgressProps): ReactElement {
  return (
    <View className="flex-1 gap-2 overflow-hidden">
      <Card className="mx-4 flex-row items-center gap-3 p-4">
        <Spinner />
        <View accessible aria-live="polite" className="flex-1">
          <Text font="medium">{isCancelling ? 'Stopping…' : 'Reading history…'}</Text>
          <Text variant="secondary" color="foreground-muted">
            {formatCount(valueCount, 'value')} so far
          </Text>
        </View>
        <Button
          label="Cancel"
          variant="outline"
          size="small"
          isDisabled={isCancelling}
          onPress={onCancel}
        />
      </Card>
      <SkeletonRows />
    </View>
  );
}

interface HistoryContentProps extends MissingHistoryRemedies {
  state: HistoryState;
  onCancel(): void;
  onReadRange(range: TimeRange): void;
}

export function HistoryContent({
  state,
  onCancel,
  onReadRange,
  ...remedies
}: HistoryContentProps): ReactElement {
  const { serverId } = remedies;
  const session = useServerSession(serverId);
  if (state.phase === 'finished' && state.result.values.length > 0) {
    return (
      <View className="flex-1 gap-3">
        <ConnectionBanner serverId={serverId} />
        <HistoryTable result={state.result} onReadRange={onReadRange} />
      </View>
    );
  }
  if (!session) return <ConnectionPlaceholder serverId={serverId} />;
  if (state.phase === 'reading') return <ReadProgress {...state} onCancel={onCancel} />;
  const description =
    state.phase === 'failed'
      ? describeFailedRead(state.cause)
      : describeMissingHistory(state.result);
  return <MissingHistoryState {...description} {...remedies} />;
}
