import '@expo/metro-runtime';

import { createOpcUaClient } from '@/opcua/createOpcUaClient';
import type { Platform } from '@/platform/Platform';
import { createPubSubTransport } from '@/pubsub/createPubSubTransport';
import { registerApp } from '@/registerApp';

import { DEFAULT_BRIDGE_PORT } from './bridge/bridgeProtocol';
import { type BrowserPlatform, createBrowserPlatform } from './browser/createBrowserPlatform';
import { emulateNativeBehavior } from './browser/emulateNativeBehavior';
import type { DemoAddresses } from './demo/demoAddresses';
import { installDemoWorkspace } from './demo/installDemoWorkspace';

declare global {
  interface Window {
    /** Set by Playwright, whose workers each run a bridge. */
    previewBridgePort?: number;
    /** Set by Playwright, whose simulators use ephemeral ports. */
    demoAddresses?: DemoAddresses;
    /** The controls for the browser console and Playwright. */
    preview: Pick<BrowserPlatform, 'network' | 'appState'>;
  }
}

/** Returns a platform whose storage reads wait until the demo workspace is installed. */
function createDemoPlatform(platform: Platform): Platform {
  const { storage } = platform;
  const installation = installDemoWorkspace(platform, window.demoAddresses).catch(console.error);
  return {
    ...platform,
    storage: {
      ...storage,
      getAllKeys: () => installation.then(() => storage.getAllKeys()),
      getItem: (key) => installation.then(() => storage.getItem(key)),
    },
  };
}

emulateNativeBehavior();

const platform = createBrowserPlatform(window.previewBridgePort ?? DEFAULT_BRIDGE_PORT);
const isDemo = new URLSearchParams(window.location.search).has('demo');
window.preview = { network: platform.network, appState: platform.appState };

registerApp({
  platform: isDemo ? createDemoPlatform(platform) : platform,
  createOpcUaClient,
  createPubSubTransport,
});
