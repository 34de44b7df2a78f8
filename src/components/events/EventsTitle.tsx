import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import { TabTitle } from '@/components/layout/TabTitle';
import { IconButton } from '@/components/ui/IconButton';
import { useIsReceivingEvents } from '@/hooks/useEvents';
import { countAlarms, type EventRecord, isRetained } from '@/models/events/eventRecord';
import type { Server } from '@/models/records/server';

interface EventsTitleProps {
  servers: readonly Server[];
  /** Every record of `servers`. */
  records: readonly EventRecord[];
  onOpenOptions(): void;
}

export function EventsTitle({ servers, records, onOpenOptions }: EventsTitleProps): ReactElement {
  const isReceiving = useIsReceivingEvents(servers);
  if (servers.length === 0) return <TabTitle title="Events" />;
  const { activeCount, unackedCount, staleCount } = countAlarms(records.filter(isRetained));
  const notifierLabels = servers.flatMap(({ eventNotifier }) => eventNotifier?.label ?? []);
  const summaryParts = [
    isReceiving ? `${activeCount} active · ${unackedCount} unacknowledged` : 'Not receiving events',
    staleCount > 0 && `${staleCount} stale`,
    notifierLabels.length > 0 && `source limited to ${notifierLabels.join(', ')}`,
  ];
  return (
    <TabTitle title="Events" subtitle={summaryParts.filter(Boolean).join(' · ')}>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="Event options"
        className="-mr-3"
        onPress={onOpenOptions}
      />
    </TabTitle>
  );
}
