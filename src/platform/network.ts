export type NetworkInterfaceType = 'ethernet' | 'wifi' | 'cellular' | 'other';

export interface InterfaceAddress {
  address: string;
  prefixLength: number;
}

/** A non-loopback interface whose link is up. */
export interface NetworkInterface {
  /** The operating system's name, such as `eth0` or `en3`. */
  name: string;
  type: NetworkInterfaceType;
  /** IPv4 and IPv6 addresses. Empty while the interface has neither a lease nor a static address. */
  addresses: InterfaceAddress[];
  /** Whether the system routes unbound sockets through this interface. */
  isDefaultRoute: boolean;
}

export interface NetworkProvider {
  listInterfaces(): Promise<NetworkInterface[]>;
  /**
   * Calls `listener` when the system reports a network change, and returns the unsubscribe
   * function. Changes to a secondary interface may go unreported, so callers also poll.
   */
  subscribeToChanges(listener: () => void): () => void;
}
