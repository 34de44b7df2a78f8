import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useNetworkInterfaces } from '@/hooks/useNetworkInterfaces';
import { useSourceStatus } from '@/hooks/usePubSub';
import { useServices } from '@/hooks/useServices';
import { isMulticastAddress } from '@/models/pubsub/sourceAddress';
import type { PubSubSource } from '@/models/records/pubSub';
import { getIpv4Addresses } from '@/platform/getIpv4Addresses';
import type { NetworkInterface } from '@/platform/network';

import { openSourceEditor } from './sourceRoutes';

function getWaitingAdvice(source: PubSubSource, interfaces: readonly NetworkInterface[]): string {
  if (source.transport === 'mqtt') {
    return 'The broker is connected. If nothing appears, check the topic: upper and lower case matter.';
  }
  if (isMulticastAddress(source.address)) {
    return 'If nothing appears, check the address and port, and that the switch passes multicast on.';
  }
  const destinations = interfaces
    .filter(({ type }) => (source.interface ? type === source.interface.type : type !== 'cellular'))
    .flatMap(getIpv4Addresses)
    .map((address) => `${address}:${source.port}`);
  return `Have the publisher send to ${destinations.join(' or ') || 'this phone'}.`;
}

/** Shown in place of the fields of a source. A failure has its own notice, so it renders nothing. */
export function NoFieldsState({ source }: { source: PubSubSource }): ReactNode {
  const { pubSubReceiver } = useServices();
  const { state } = useSourceStatus(source.id);
  const interfaces = useNetworkInterfaces();

  switch (state) {
    case 'stopped':
      return (
        <EmptyState
          icon={Pause}
          iconColor="foreground-muted"
          title="This source is stopped"
          message="Start it to see what the publisher sends."
        >
          <Button label="Start" icon={Play} onPress={() => pubSubReceiver.startSource(source.id)} />
        </EmptyState>
      );
    case 'connecting':
      return <SkeletonRows rowCount={4} />;
    case 'listening':
      return (
        <EmptyState
          icon={Radio}
          iconColor="chart-series"
          title="No fields yet"
          message={getWaitingAdvice(source, interfaces)}
        >
          <Button
            label="Check the settings"
            variant="outline"
            onPress={() => openSourceEditor(source.id)}
          />
        </EmptyState>
      );
    case 'receiving':
      return (
        <EmptyState
          icon={Radio}
          iconColor="chart-series"
          title="No fields yet"
          message="Messages arrive, but none has held a readable value."
        />
      );
    default:
      return null;
  }
}
