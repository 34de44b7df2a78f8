import type { DeviceProvider } from '@/platform/device';
import type { Platform } from '@/platform/Platform';

import { createBridgeTcp, createBridgeUdp } from './bridgeSockets';
import { browserCrypto } from './browserCrypto';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFiles } from './browserFiles';
import { browserSecrets, browserStorage } from './browserStorage';
import { FakeAppState } from '../fakes/FakeAppState';
import { FakeNetwork, LOOPBACK_INTERFACE } from '../fakes/FakeNetwork';

export interface BrowserPlatform extends Platform {
  network: FakeNetwork;
  appState: FakeAppState;
}

const browserDevice: DeviceProvider = {
  playHaptic: () => {},
  copyText: (text) => navigator.clipboard.writeText(text),
  acquireWakeLock: () => () => {},
  getDigitGroupingSeparator: () =>
    new Intl.NumberFormat().formatToParts(1_000_000).find(({ type }) => type === 'group')?.value ??
    ',',
};

export function createBrowserPlatform(bridgePort: number): BrowserPlatform {
  const network = new FakeNetwork([LOOPBACK_INTERFACE]);
  const appState = new FakeAppState();
  document.addEventListener('visibilitychange', () => appState.setForeground(!document.hidden));

  return {
    tcp: createBridgeTcp(bridgePort, network),
    udp: createBridgeUdp(bridgePort, network),
    network,
    crypto: browserCrypto,
    storage: browserStorage,
    secrets: browserSecrets,
    files: browserFiles,
    appState,
    device: browserDevice,
    DateTimeInput: BrowserDateTimeInput,
  };
}
