import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { Banner } from '@/components/ui/Banner';
import type { Server } from '@/models/records/server';

import { type FeedProblemProps, useFeedProblem } from './useFeedProblem';

function FeedBanner(props: FeedProblemProps): ReactElement {
  const { id, name } = props.server;
  const problem = useFeedProblem(props);
  if (!problem) return <ConnectionBanner serverId={id} showsServerName />;
  const { tone, title, summary = title, action } = problem;
  return <Banner tone={tone} icon={BellOff} message={`${name}: ${summary}`} action={action} />;
}

export interface FeedBannersProps extends Pick<FeedProblemProps, 'onChooseSource'> {
  servers: readonly Server[];
}

/** Names each of `servers` whose events the app is not receiving, with the cause. */
export function FeedBanners({ servers, onChooseSource }: FeedBannersProps): ReactElement {
  return (
    <View>
      <ScrollView className="max-h-28">
        {servers.map((server) => (
          <FeedBanner key={server.id} server={server} onChooseSource={onChooseSource} />
        ))}
      </ScrollView>
    </View>
  );
}
