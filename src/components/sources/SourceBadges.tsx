import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { INTERFACE_LABELS } from '@/models/connection/interfaceLabels';
import type { PubSubSource } from '@/models/records/pubSub';

const SHORT_INTERFACE_LABELS = { ...INTERFACE_LABELS, ethernet: 'Ethernet' };

export function SourceBadges({ source }: { source: PubSubSource }): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <Badge label={source.transport.toUpperCase()} />
      <Badge label={source.encoding.toUpperCase()} />
      {source.transport === 'udp' && source.interface && (
        <Badge label={SHORT_INTERFACE_LABELS[source.interface.type]} />
      )}
      {source.transport === 'mqtt' && source.tls && <Badge label="TLS" />}
      {source.securityKeysRef !== undefined && <Badge label="Signed" />}
    </View>
  );
}
