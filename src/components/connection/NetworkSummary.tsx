import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Network from 'lucide-react-native/icons/network';
import Signal from 'lucide-react-native/icons/signal';
import Unplug from 'lucide-react-native/icons/unplug';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNetworkInterfaces } from '@/hooks/useNetworkInterfaces';
import { findEthernetInterface, selectInterface } from '@/models/connection/interfaceChoice';
import {
  getDisplayAddress,
  INTERFACE_LABELS,
  NO_INTERFACE_MESSAGE,
} from '@/models/connection/interfaceLabels';

const INTERFACE_ICONS = { ethernet: EthernetPort, wifi: Wifi, cellular: Signal, other: Network };

/** One line that names the adapter if it is plugged in, and otherwise the system's network. */
export function NetworkSummary(): ReactElement {
  const interfaces = useNetworkInterfaces();
  const mainInterface = findEthernetInterface(interfaces) ?? selectInterface(interfaces, '');
  const address = mainInterface && getDisplayAddress(mainInterface);
  const color = address ? 'foreground-muted' : 'warning';
  return (
    <View accessible className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon
          icon={mainInterface ? INTERFACE_ICONS[mainInterface.type] : Unplug}
          color={color}
          size={14}
        />
      </View>
      <Text variant="secondary" color={color} className="flex-1">
        {mainInterface ? `${INTERFACE_LABELS[mainInterface.type]} · ` : NO_INTERFACE_MESSAGE}
        {mainInterface && (
          <Text variant="secondary" font={address ? 'mono' : 'regular'} color={color}>
            {address ?? 'No address'}
          </Text>
        )}
      </Text>
    </View>
  );
}
