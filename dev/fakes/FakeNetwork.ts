import type { NetworkInterface, NetworkProvider } from '@/platform/network';

export const FAKE_ETHERNET_INTERFACE: NetworkInterface = {
  name: 'eth0',
  type: 'ethernet',
  addresses: [{ address: '192.168.0.50', prefixLength: 24 }],
  isDefaultRoute: false,
};

/** Loopback presented as the Ethernet adapter, for use with real sockets. */
export const LOOPBACK_INTERFACE: NetworkInterface = {
  ...FAKE_ETHERNET_INTERFACE,
  addresses: [{ address: '127.0.0.1', prefixLength: 8 }],
};

/** An interface list that tests and the preview change. Every change notifies the subscribers. */
export class FakeNetwork implements NetworkProvider {
  private readonly listeners = new Set<() => void>();
  private readonly unpluggedNames = new Set<string>();

  constructor(private interfaces: NetworkInterface[] = [FAKE_ETHERNET_INTERFACE]) {}

  async listInterfaces(): Promise<NetworkInterface[]> {
    return this.interfaces.filter(({ name }) => !this.isUnplugged(name));
  }

  subscribeToChanges(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Replaces the list; every interface in it is plugged in. */
  setInterfaces(interfaces: NetworkInterface[]): void {
    this.interfaces = interfaces;
    this.unpluggedNames.clear();
    this.notifyListeners();
  }

  unplugInterface(interfaceName = FAKE_ETHERNET_INTERFACE.name): void {
    this.unpluggedNames.add(interfaceName);
    this.notifyListeners();
  }

  replugInterface(interfaceName = FAKE_ETHERNET_INTERFACE.name): void {
    this.unpluggedNames.delete(interfaceName);
    this.notifyListeners();
  }

  isUnplugged(interfaceName: string): boolean {
    return this.unpluggedNames.has(interfaceName);
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
