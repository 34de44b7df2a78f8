import type { NetworkInterface } from './network';

export function getIpv4Addresses(networkInterface: NetworkInterface): string[] {
  return networkInterface.addresses
    .map(({ address }) => address)
    .filter((address) => !address.includes(':'));
}
