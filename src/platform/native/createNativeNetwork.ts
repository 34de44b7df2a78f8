import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { getIpv4Addresses } from '../getIpv4Addresses';
import type { NetworkInterface, NetworkInterfaceType, NetworkProvider } from '../network';
import type { LocalNetworkModule, SystemInterface } from './LocalNetworkModule';

export function createNativeNetwork(
  localNetwork: Pick<LocalNetworkModule, 'listInterfaces'>,
): NetworkProvider {
  // By default, NetInfo requests a Google URL on iOS to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    listInterfaces: async () =>
      (await localNetwork.listInterfaces())
        .map(convertInterface)
        .filter(isUsableInterface)
        .sort((left, right) => (left.name < right.name ? -1 : 1)),
    subscribeToChanges: (listener) => NetInfo.addEventListener(() => listener()),
  };
}

function convertInterface(systemInterface: SystemInterface): NetworkInterface {
  const { name, transport, isDefaultRoute } = systemInterface;
  // Every interface has an IPv6 link-local address, also without a lease or a static address.
  const addresses = systemInterface.addresses
    .filter(({ address }) => !address.startsWith('fe80:'))
    .map(({ address, prefixLength }) => ({ address: address.replace(/%.*/, ''), prefixLength }));
  const type =
    Platform.OS === 'ios'
      ? getIosType(name)
      : (transport ?? getAndroidType(name, addresses.length));
  return { name, type, addresses, isDefaultRoute };
}

/** NWPathMonitor omits an adapter without a gateway, so the BSD name determines the type. */
function getIosType(name: string): NetworkInterfaceType {
  if (name === 'en0') return 'wifi';
  if (/^en\d+$/.test(name)) return 'ethernet';
  return name.startsWith('pdp_ip') ? 'cellular' : 'other';
}

/** Without a transport, `eth0` is waiting for an address or, if it has one, is tethering. */
function getAndroidType(name: string, addressCount: number): NetworkInterfaceType {
  return name.startsWith('eth') && addressCount === 0 ? 'ethernet' : 'other';
}

/** Excludes the IPv6-only tunnels and carrier links that the system keeps up for itself. */
function isUsableInterface(networkInterface: NetworkInterface): boolean {
  const { type, addresses, isDefaultRoute } = networkInterface;
  if (type === 'ethernet' || isDefaultRoute) return true;
  return (type === 'wifi' ? addresses : getIpv4Addresses(networkInterface)).length > 0;
}
