import { type ReactElement, useMemo } from 'react';

import { List } from '@/components/ui/List';
import { ListHeading } from '@/components/ui/ListHeading';
import { type EventRecord, isRetained } from '@/models/events/eventRecord';

import { EventRow } from './EventRow';

const PAST_EVENTS_HEADING = 'Past events';

interface EventListProps {
  /** The retained conditions, followed by the past events. */
  records: readonly EventRecord[];
  onOpen(record: EventRecord): void;
}

function insertHeading(records: readonly EventRecord[]): readonly (EventRecord | string)[] {
  const index = records.findIndex((record) => !isRetained(record));
  if (index <= 0) return records;
  return [...records.slice(0, index), PAST_EVENTS_HEADING, ...records.slice(index)];
}

export function EventList({ records, onOpen }: EventListProps): ReactElement {
  const items = useMemo(() => insertHeading(records), [records]);
  return (
    <List
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.key)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <ListHeading title={item} />
        ) : (
          <EventRow record={item} onOpen={onOpen} />
        )
      }
    />
  );
}
