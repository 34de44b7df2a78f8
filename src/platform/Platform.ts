import type { CryptoProvider } from './crypto';
import type { AppStateProvider, DateTimeInput, DeviceProvider } from './device';
import type { FileProvider } from './files';
import type { NetworkProvider } from './network';
import type { KeyValueStorage, SecretStore } from './storage';
import type { TcpProvider } from './tcp';
import type { UdpProvider } from './udp';

/** Everything that the app needs from the phone. The entry point supplies the implementation. */
export interface Platform {
  tcp: TcpProvider;
  udp: UdpProvider;
  network: NetworkProvider;
  crypto: CryptoProvider;
  storage: KeyValueStorage;
  secrets: SecretStore;
  files: FileProvider;
  appState: AppStateProvider;
  device: DeviceProvider;
  DateTimeInput: DateTimeInput;
}
