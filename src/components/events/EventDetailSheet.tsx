import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useEvents, useIsEventStale } from '@/hooks/useEvents';
import { useServerSession } from '@/hooks/useServerSession';
import { formatDate, formatPreciseTime } from '@/lib/formatTime';
import type { EventRecord } from '@/models/events/eventRecord';
import { findRecord } from '@/stores/eventStore';

import { EventCard } from './EventCard';
import { useEventOrigin } from './EventParts';

export interface EventSheetProps {
  /** The record as the list showed it when the user tapped it. */
  initialRecord: EventRecord;
  onClose(): void;
}

export function EventDetailSheet({ initialRecord, onClose }: EventSheetProps): ReactElement {
  const latestRecord = useEvents((state) => findRecord(state, initialRecord.key));
  const record = latestRecord ?? { ...initialRecord, session: null };
  const { condition, timeMs, eventTypeId } = record;
  const eventTypeName = useDisplayName(useServerSession(record.serverId), eventTypeId);
  const origin = useEventOrigin(record);
  const isStale = useIsEventStale(record);
  return (
    <Sheet title={condition ? 'Alarm' : 'Event'} subtitle={origin} onClose={onClose}>
      <EventCard record={record} isStale={isStale} />
      <RowGroup>
        <DetailRow
          label="Time"
          value={`${formatDate(timeMs)}, ${formatPreciseTime(timeMs)}`}
          isMono
        />
        <DetailRow label="Event type" value={eventTypeName} isMono />
        {condition && (
          <DetailRow label="Condition" value={condition.conditionId} isMono isCopyable />
        )}
      </RowGroup>
    </Sheet>
  );
}
