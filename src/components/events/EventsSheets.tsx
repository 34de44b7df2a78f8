import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/useServices';
import { type EventRecord, getAvailableAction } from '@/models/events/eventRecord';
import type { Server } from '@/models/records/server';

import { AlarmActionSheet } from './AlarmActionSheet';
import { EventDetailSheet, type EventSheetProps } from './EventDetailSheet';
import { EventSourceSheet, WHOLE_SERVER_OPTION } from './EventSourceSheet';

export type EventsSheet =
  | { kind: 'event'; record: EventRecord }
  | { kind: 'source'; serverId: string }
  | { kind: 'options' }
  | { kind: 'clear' };

interface EventsSheetsProps {
  sheet: EventsSheet;
  servers: readonly Server[];
  onChange(sheet: EventsSheet | null): void;
}

function EventSheet(props: EventSheetProps): ReactElement {
  const action = getAvailableAction(props.initialRecord);
  return action ? <AlarmActionSheet {...props} action={action} /> : <EventDetailSheet {...props} />;
}

function OptionsSheet({ servers, onChange }: Omit<EventsSheetsProps, 'sheet'>): ReactElement {
  return (
    <Sheet title="Event options" onClose={() => onChange(null)}>
      <Section title="Event sources">
        <RowGroup>
          {servers.map(({ id, name, eventNotifier }) => (
            <ListRow
              key={id}
              title={name}
              value={(eventNotifier ?? WHOLE_SERVER_OPTION).label}
              onPress={() => onChange({ kind: 'source', serverId: id })}
            />
          ))}
        </RowGroup>
      </Section>
      <Button
        label="Clear past events"
        icon={Eraser}
        variant="dangerOutline"
        onPress={() => onChange({ kind: 'clear' })}
      />
    </Sheet>
  );
}

/** The sheet that is open on the Events tab. */
export function EventsSheets({ sheet, servers, onChange }: EventsSheetsProps): ReactElement {
  const { eventMonitor } = useServices();
  const closeSheet = (): void => onChange(null);
  switch (sheet.kind) {
    case 'event':
      return (
        <EventSheet key={sheet.record.key} initialRecord={sheet.record} onClose={closeSheet} />
      );
    case 'source':
      return <EventSourceSheet serverId={sheet.serverId} onClose={closeSheet} />;
    case 'options':
      return <OptionsSheet servers={servers} onChange={onChange} />;
    case 'clear':
      return (
        <ConfirmSheet
          title="Clear past events?"
          message="The past events and stale alarms of all servers are removed from this phone. Current alarms stay, and nothing changes on a server."
          confirmLabel="Clear"
          isDestructive
          onConfirm={() => eventMonitor.clearPastEvents()}
          onClose={closeSheet}
        />
      );
  }
}
