import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/useWorkspace';
import { getSeverityLevel } from '@/models/events/eventFilter';
import { type EventRecord, isUnacked } from '@/models/events/eventRecord';
import { formatEventTime, getEventTitle, listStateLabels } from '@/models/events/formatEvent';

export const SEVERITY_STYLES = {
  High: { tone: 'danger', icon: CircleAlert },
  Medium: { tone: 'warning', icon: TriangleAlert },
  Low: { tone: 'neutral', icon: Info },
} as const;

export interface EventPartProps {
  record: EventRecord;
  isStale: boolean;
}

/** Returns the server and the source of an event, such as `Filler PLC · Tank 1`. */
export function useEventOrigin({ serverId, sourceName }: EventRecord): string {
  const server = useRecord('servers', serverId);
  return [server?.name, sourceName].filter(Boolean).join(' · ');
}

/** The severity and time of an event on one line, and with `serverName` also its origin. */
export function EventHeadline({
  record: { severity, condition, timeMs, sourceName },
  isStale,
  serverName,
}: EventPartProps & { serverName?: string }): ReactElement {
  const level = getSeverityLevel(severity);
  const { tone, icon } = SEVERITY_STYLES[level];
  const hasEnded = condition !== null && !condition.retain && !condition.active;
  const color = isStale ? 'stale' : 'foreground-muted';
  const originProps = { variant: 'caption', color, numberOfLines: 1 } as const;
  return (
    <View accessible className="flex-row items-center gap-2">
      <Badge
        label={`${level} ${severity}`}
        icon={hasEnded ? Check : icon}
        tone={isStale || hasEnded ? 'neutral' : tone}
      />
      <View className="flex-1 flex-row gap-1">
        {serverName !== undefined && (
          <>
            <Text {...originProps} className="shrink">
              {serverName}
            </Text>
            {sourceName !== '' && (
              <View className="max-w-[60%]">
                <Text {...originProps}>· {sourceName}</Text>
              </View>
            )}
          </>
        )}
      </View>
      <Text variant="caption" font="mono" color={color} className="shrink">
        {formatEventTime(timeMs)}
      </Text>
    </View>
  );
}

/** The message of an event, and below it the states and the comment of its condition. */
export function EventMessage({
  record,
  isStale,
  numberOfLines,
}: EventPartProps & { numberOfLines?: number }): ReactElement {
  const { condition } = record;
  const labels = condition ? listStateLabels(condition) : [];
  if (isStale && condition?.retain) labels.unshift('Stale');
  if (condition?.comment) labels.push(`“${condition.comment}”`);
  return (
    <View>
      <Text
        font={isUnacked(record) && !isStale ? 'semibold' : 'regular'}
        color={isStale ? 'stale' : 'foreground'}
        numberOfLines={numberOfLines}
      >
        {getEventTitle(record)}
      </Text>
      {labels.length > 0 && (
        <Text
          variant="caption"
          color={isStale ? 'stale' : 'foreground-muted'}
          numberOfLines={numberOfLines}
        >
          {labels.join(' · ')}
        </Text>
      )}
    </View>
  );
}
