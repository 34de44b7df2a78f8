import ipaddr from 'ipaddr.js';

import type { NetworkInterface } from '@/platform/network';

/** False for a host name, whose address is unknown until it is resolved. */
export function isHostInSubnet(networkInterface: NetworkInterface, host: string): boolean {
  if (!ipaddr.isValid(host)) return false;
  const hostAddress = ipaddr.parse(host);
  return networkInterface.addresses.some(({ address, prefixLength }) => {
    const localAddress = ipaddr.isValid(address) ? ipaddr.parse(address) : null;
    return (
      localAddress?.kind() === hostAddress.kind() && hostAddress.match(localAddress, prefixLength)
    );
  });
}

export function findEthernetInterface(
  interfaces: readonly NetworkInterface[],
): NetworkInterface | undefined {
  return interfaces.find(({ type }) => type === 'ethernet');
}

/**
 * Returns the interface whose subnet holds `host`, Ethernet first; otherwise the system's route,
 * then Ethernet. A reconnect passes `previousInterface` and stays on its type, because another PLC
 * may have the same address on Wi-Fi. The name is only preferred: replugging can change it.
 */
export function selectInterface(
  interfaces: readonly NetworkInterface[],
  host: string,
  previousInterface: NetworkInterface | null = null,
): NetworkInterface | null {
  const candidates = interfaces.filter(({ type }) => type === (previousInterface?.type ?? type));
  const subnetMatches = candidates.filter((candidate) => isHostInSubnet(candidate, host));
  return (
    candidates.find(({ name }) => name === previousInterface?.name) ??
    findEthernetInterface(subnetMatches) ??
    subnetMatches[0] ??
    candidates.find(({ isDefaultRoute }) => isDefaultRoute) ??
    findEthernetInterface(candidates) ??
    candidates.find(({ type }) => type === 'wifi') ??
    null
  );
}
