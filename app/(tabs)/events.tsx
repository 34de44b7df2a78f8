import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventsScreen } from '@/components/events/EventsScreen';

export default function EventsRoute(): ReactElement {
  const { serverId } = useLocalSearchParams<{ serverId?: string }>();
  return <EventsScreen serverId={serverId} />;
}
