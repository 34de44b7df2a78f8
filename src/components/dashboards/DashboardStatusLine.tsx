import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ServerStatusLine } from '@/components/connection/ServerStatusLine';
import { useSourceStatusLabel } from '@/components/sources/useSourceStatusLabel';
import { StatusLine } from '@/components/ui/StatusLine';
import { usePubSubState, useSourceStatistics, useSourceStatus } from '@/hooks/usePubSub';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/formatCount';
import type { PubSubSource } from '@/models/records/pubSub';
import type { Server } from '@/models/records/server';

interface DashboardStatusLineProps {
  sources: readonly PubSubSource[];
  servers: readonly Server[];
}

function SourceStatusLine({ source }: { source: PubSubSource }): ReactElement {
  const status = useSourceStatus(source.id);
  const { messagesPerSecond } = useSourceStatistics(source.id);
  const { tone, label } = useSourceStatusLabel(source.id);
  const showsRate = status.state === 'receiving' && messagesPerSecond > 0;
  return (
    <StatusLine
      tone={tone}
      name={source.name}
      status={showsRate ? `${formatCount(messagesPerSecond, 'message')}/s` : label}
    />
  );
}

function CombinedStatusLine({ sources, servers }: DashboardStatusLineProps): ReactElement {
  const receivingCount = usePubSubState(
    ({ statuses }) => sources.filter(({ id }) => statuses.get(id)?.state === 'receiving').length,
  );
  const connectedCount = useStore(
    useServices().connectionManager.store,
    ({ connections }) => servers.filter(({ id }) => connections[id]?.state === 'connected').length,
  );
  const liveCount = receivingCount + connectedCount;
  const totalCount = sources.length + servers.length;
  return (
    <StatusLine
      tone={liveCount === totalCount ? 'success' : 'warning'}
      status={`${liveCount} of ${totalCount} connections live`}
    />
  );
}

/** The state of the sources and servers that a dashboard's widgets are bound to. */
export function DashboardStatusLine(props: DashboardStatusLineProps): ReactElement | null {
  const { sources, servers } = props;
  if (sources.length + servers.length > 1) return <CombinedStatusLine {...props} />;
  if (sources[0]) return <SourceStatusLine source={sources[0]} />;
  return servers[0] ? <ServerStatusLine serverId={servers[0].id} /> : null;
}
