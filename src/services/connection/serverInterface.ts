import { selectInterface } from '@/models/connection/interfaceChoice';
import { parseEndpointUrl } from '@/opcua/endpointUrl';
import type { NetworkInterface } from '@/platform/network';
import type { ConnectionState } from '@/stores/connectionStore';

import { LocalConnectError } from './connectionFailures';
import type { NetworkMonitor } from './NetworkMonitor';

/** Throws a `LocalConnectError` when no interface can carry the connection. */
export function selectServerInterface(
  networkMonitor: NetworkMonitor,
  endpointUrl: string,
  previousInterface: NetworkInterface | null,
): NetworkInterface {
  const { interfaces } = networkMonitor.store.getState();
  const { host } = parseEndpointUrl(endpointUrl);
  const selected = selectInterface(interfaces, host, previousInterface);
  if (!selected) {
    const reason = selectInterface(interfaces, host) ? 'interfaceDown' : 'noInterface';
    throw new LocalConnectError(reason, `no interface is usable for host ${host}`);
  }
  if (selected.addresses.length === 0) {
    const reason = selected.type === 'ethernet' ? 'noAddress' : 'noInterface';
    throw new LocalConnectError(reason, `interface ${selected.name} has no address`);
  }
  return selected;
}

/** A session needs its own interface; an attempt moves to the one that would be selected now. */
export function hasLinkChanged(
  interfaces: readonly NetworkInterface[],
  { session, networkInterface }: ConnectionState,
  endpointUrl: string,
  previousInterface: NetworkInterface | null,
): boolean {
  if (!networkInterface) return true;
  if (session) {
    return !interfaces.find(({ name }) => name === networkInterface.name)?.addresses.length;
  }
  const { host } = parseEndpointUrl(endpointUrl);
  const selected = selectInterface(interfaces, host, previousInterface);
  return JSON.stringify(selected) !== JSON.stringify(networkInterface);
}
