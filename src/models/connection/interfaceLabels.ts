import { getIpv4Addresses } from '@/platform/getIpv4Addresses';
import type { NetworkInterface, NetworkInterfaceType } from '@/platform/network';

export const NO_INTERFACE_MESSAGE = 'No network interface; plug in adapter or join Wi-Fi';

export const INTERFACE_LABELS: Record<NetworkInterfaceType, string> = {
  ethernet: 'Ethernet via adapter',
  wifi: 'Wi-Fi',
  cellular: 'Mobile data',
  other: 'VPN or other',
};

/** Prefers IPv4, and skips the IPv6 link-local address that every interface assigns itself. */
export function getDisplayAddress(networkInterface: NetworkInterface): string | null {
  return (
    getIpv4Addresses(networkInterface)[0] ??
    networkInterface.addresses.find(({ address }) => !/^fe80:/i.test(address))?.address ??
    null
  );
}
