import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { useIsEventStale } from '@/hooks/useEvents';
import { useRecord } from '@/hooks/useWorkspace';
import { type EventRecord, getAvailableAction } from '@/models/events/eventRecord';
import { getEventTitle } from '@/models/events/formatEvent';

import { ALARM_ACTION_TEXTS } from './alarmActionTexts';
import { EventHeadline, EventMessage } from './EventParts';

/** Extends the message's touch target over the headline. */
const MESSAGE_HIT_SLOP = { top: 34 };

interface EventRowProps {
  record: EventRecord;
  onOpen(record: EventRecord): void;
}

export const EventRow = memo(function EventRow({ record, onOpen }: EventRowProps): ReactElement {
  const isStale = useIsEventStale(record);
  const server = useRecord('servers', record.serverId);
  const action = getAvailableAction(record);
  return (
    <View className="border-b border-border px-4 pt-3">
      <EventHeadline record={record} isStale={isStale} serverName={server?.name} />
      <View className="flex-row items-center gap-3">
        <HapticPressable
          hitSlop={MESSAGE_HIT_SLOP}
          className="min-h-11 flex-1 pt-2 pb-3 active:opacity-60"
          onPress={() => onOpen(record)}
        >
          <EventMessage record={record} isStale={isStale} numberOfLines={2} />
        </HapticPressable>
        {action && (
          <Button
            label={ALARM_ACTION_TEXTS[action].label}
            accessibilityLabel={`${ALARM_ACTION_TEXTS[action].label} ${getEventTitle(record)}`}
            variant={action === 'acknowledge' ? 'primaryOutline' : 'outline'}
            size="small"
            className="mt-1.5 mb-3 max-w-[55%]"
            onPress={() => onOpen(record)}
          />
        )}
      </View>
    </View>
  );
});
