import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { List } from '@/components/ui/List';
import { ListHeading } from '@/components/ui/ListHeading';
import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/formatCount';
import { getTruncationCause, getUnreadRange } from '@/models/history/describeHistory';
import type { TimeRange } from '@/models/history/historyRange';
import { formatSampleTime, type HistoryResult } from '@/models/history/historyResult';
import { createHistorySeries } from '@/models/history/historySeries';
import { formatMeasurement, getColumnDecimalCount } from '@/models/values/formatMeasurement';

import { HistoryChart } from './HistoryChart';
import { type SampleProps, SampleStatus } from './SampleStatus';

interface HistoryTableProps {
  result: HistoryResult;
  onReadRange(range: TimeRange): void;
}

function TruncationNotice({ result, onReadRange }: HistoryTableProps): ReactElement | null {
  const cause = getTruncationCause(result);
  if (cause === null) return null;
  const unreadRange = getUnreadRange(result);
  if (!unreadRange) return <Notice tone="warning" title="Values may be missing" message={cause} />;
  return (
    <Notice
      tone="warning"
      title={`Shown only up to ${formatSampleTime(unreadRange.startTimeMs)}`}
      message={cause}
    >
      <NoticeButton label="Read the next values" onPress={() => onReadRange(unreadRange)} />
    </Notice>
  );
}

const SampleRow = memo(function SampleRow({
  dataValue,
  details,
  decimalCount,
}: SampleProps): ReactElement {
  return (
    <View
      accessible
      className="min-h-11 flex-row items-center gap-3 border-b border-border px-4 py-2"
    >
      <View className="flex-1">
        <SampleStatus dataValue={dataValue} />
      </View>
      <Text font="monoMedium" numberOfLines={3} className="max-w-[55%] text-right">
        {formatMeasurement(dataValue, details.dataType.enumValues, decimalCount)}
      </Text>
    </View>
  );
});

/** The values of `result`, newest first, below their chart. */
export function HistoryTable({ result, onReadRange }: HistoryTableProps): ReactElement {
  const { values, details } = result;
  const rows = useMemo(() => [...values].reverse(), [values]);
  const decimalCount = useMemo(() => getColumnDecimalCount(values), [values]);
  const series = useMemo(() => createHistorySeries(result), [result]);
  return (
    <List
      data={rows}
      renderItem={({ item }) => (
        <SampleRow dataValue={item} details={details} decimalCount={decimalCount} />
      )}
      ListHeaderComponent={
        <>
          <View className="gap-3 px-4">
            <TruncationNotice result={result} onReadRange={onReadRange} />
            {series && (
              <HistoryChart series={series} details={details} decimalCount={decimalCount} />
            )}
          </View>
          <ListHeading title={formatCount(values.length, 'value')} />
        </>
      }
    />
  );
}
