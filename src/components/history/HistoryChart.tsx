import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { clamp } from '@/lib/clamp';
import { formatSampleTime } from '@/models/history/historyResult';
import { type ChartPoint, formatMean, type HistorySeries } from '@/models/history/historySeries';
import { formatMeasurement, padDecimals } from '@/models/values/formatMeasurement';
import { getStatusName } from '@/opcua/statusCodes';

import { ChartPlot } from './ChartPlot';
import { type SampleProps, SampleStatus } from './SampleStatus';

const MAX_LARGE_VALUE_LENGTH = 7;

function Readout({ dataValue, details, decimalCount }: SampleProps): ReactElement {
  const text = formatMeasurement(dataValue, details.dataType.enumValues, decimalCount);
  return (
    <View accessible testID="chart-readout" className="flex-1">
      <View className="min-h-10 justify-center">
        <Text variant={text.length > MAX_LARGE_VALUE_LENGTH ? 'value' : 'largeValue'}>
          {text}
          {details.unit !== null && <Text color="foreground-muted"> {details.unit}</Text>}
        </Text>
      </View>
      <SampleStatus dataValue={dataValue} />
    </View>
  );
}

function Statistic({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Text variant="secondary" color="foreground-muted" className="py-[13px]">
      {label}{' '}
      <Text variant="secondary" font="monoMedium">
        {text}
      </Text>
    </Text>
  );
}

interface HistoryChartProps extends Omit<SampleProps, 'dataValue'> {
  series: HistorySeries;
}

/** The chart with its read-out and statistics. The cursor starts on the newest value. */
export function HistoryChart({ series, details, decimalCount }: HistoryChartProps): ReactElement {
  const { points, minPoint, maxPoint } = series;
  const lastIndex = points.length - 1;
  const [requestedIndex, setRequestedIndex] = useState(lastIndex);
  const cursorIndex = clamp(requestedIndex, 0, lastIndex);
  const cursorPoint = points[cursorIndex] as ChartPoint;
  const formatPoint = ({ dataValue }: ChartPoint): string =>
    formatMeasurement(dataValue, details.dataType.enumValues, decimalCount);
  const cursorTexts = [
    `${formatPoint(cursorPoint)} ${details.unit ?? ''}`.trim(),
    formatSampleTime(cursorPoint.timeMs),
    getStatusName(cursorPoint.dataValue.statusCode),
  ];

  function renderExtreme(label: string, point: ChartPoint): ReactElement {
    return (
      <HapticPressable
        accessibilityHint="Moves the cursor to this value"
        className="active:opacity-60"
        onPress={() => setRequestedIndex(points.indexOf(point))}
      >
        <Statistic label={label} text={formatPoint(point)} />
      </HapticPressable>
    );
  }

  return (
    <Card className="px-3.5 pt-3 pb-1">
      <View className="-mr-2 mb-2 flex-row">
        <Readout dataValue={cursorPoint.dataValue} details={details} decimalCount={decimalCount} />
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous value"
          isDisabled={cursorIndex === 0}
          onPress={() => setRequestedIndex(cursorIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next value"
          isDisabled={cursorIndex === lastIndex}
          onPress={() => setRequestedIndex(cursorIndex + 1)}
        />
      </View>
      <ChartPlot
        series={series}
        cursorIndex={cursorIndex}
        cursorText={cursorTexts.join(', ')}
        onMoveCursor={setRequestedIndex}
      />
      {series.kind === 'analog' && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          {renderExtreme('Min', minPoint)}
          <Statistic
            label="Mean"
            text={padDecimals(formatMean(series) ?? formatPoint(minPoint), decimalCount)}
          />
          {renderExtreme('Max', maxPoint)}
        </View>
      )}
    </Card>
  );
}
