import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ConnectionPlaceholder } from '@/components/connection/ConnectionPlaceholder';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TONE_COLORS } from '@/components/ui/tone';
import { useIsReceivingEvents } from '@/hooks/useEvents';

import { FeedBanners, type FeedBannersProps } from './FeedBanners';
import { type FeedProblemProps, useFeedProblem } from './useFeedProblem';

function NoServerState(): ReactElement {
  return (
    <EmptyState
      icon={Bell}
      title="See alarms as they happen"
      message="Add a server to watch its events and acknowledge its alarms."
    >
      <Button label="Add server" icon={Plus} onPress={() => router.navigate('/server/new')} />
    </EmptyState>
  );
}

function FeedPlaceholder(props: FeedProblemProps): ReactElement {
  const problem = useFeedProblem(props);
  if (!problem) return <ConnectionPlaceholder serverId={props.server.id} />;
  const { tone, title, message, action } = problem;
  return (
    <EmptyState icon={BellOff} iconColor={TONE_COLORS[tone]} title={title} message={message}>
      <Button {...action} />
    </EmptyState>
  );
}

const LISTENING_STATE = {
  icon: Bell,
  title: 'No alarms or events',
  message: 'The app is listening. New events appear here as soon as a server reports them.',
};

const NOT_LISTENING_STATE = {
  icon: BellOff,
  title: 'No server is reporting',
  message: 'Alarms appear here once a server that reports events is connected.',
};

interface NoEventsStateProps extends FeedBannersProps {
  /** Set when the filters hide events of `servers`. */
  onClearFilters?(): void;
}

/** Takes the position of the event list while it has no rows. */
export function NoEventsState({
  servers,
  onChooseSource,
  onClearFilters,
}: NoEventsStateProps): ReactElement {
  const isReceiving = useIsReceivingEvents(servers);
  const [firstServer] = servers;
  if (!firstServer) return <NoServerState />;
  if (servers.length === 1 && !isReceiving) {
    return <FeedPlaceholder server={firstServer} onChooseSource={onChooseSource} />;
  }
  return (
    <>
      <FeedBanners servers={servers} onChooseSource={onChooseSource} />
      {onClearFilters ? (
        <EmptyState
          icon={ListFilter}
          iconColor="foreground-muted"
          title="No matching events"
          message="The filters hide every event in the list."
        >
          <Button label="Clear filters" variant="outline" onPress={onClearFilters} />
        </EmptyState>
      ) : (
        <EmptyState
          iconColor="foreground-muted"
          {...(isReceiving ? LISTENING_STATE : NOT_LISTENING_STATE)}
        />
      )}
    </>
  );
}
