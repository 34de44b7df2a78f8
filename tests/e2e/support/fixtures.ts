import { type BrowserContext, test as baseTest, expect } from '@playwright/test';

import { Preview } from './Preview';
import { type Bridge, startBridge } from '../../../dev/bridge/startBridge';
import type { SimulatorOptions } from '../../../dev/simulator/simulatorTypes';
import { type Simulator, startSimulator } from '../../support/startSimulator';

const LOOPBACK_HOST_NAMES = ['localhost', '127.0.0.1', '[::1]'];
const METRO_WEB_SOCKET_PATHS = ['/hot', '/message'];

interface TestFixtures {
  preview: Preview;
  bridge: Bridge;
  failOnBrowserErrors: void;
  /** Any route makes Playwright relay every WebSocket message through a script in the page. */
  routesWebSockets: boolean;
}

interface WorkerFixtures {
  simulatorOptions: SimulatorOptions;
  /** Started on first use and shared by the worker's tests, which must not depend on its state. */
  simulator: Simulator;
}

/** Records console errors and uncaught errors, and records and blocks requests beyond loopback. */
async function recordBrowserErrors(
  context: BrowserContext,
  routesWebSockets: boolean,
): Promise<string[]> {
  const errors: string[] = [];
  const isBeyondLoopback = (url: URL): boolean => !LOOPBACK_HOST_NAMES.includes(url.hostname);

  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`console error: ${message.text()}`);
  });
  context.on('weberror', (webError) => errors.push(`uncaught error: ${webError.error().stack}`));
  await context.route(isBeyondLoopback, (route) => {
    errors.push(`request beyond loopback: ${route.request().url()}`);
    return route.abort();
  });
  if (routesWebSockets) {
    await context.routeWebSocket(isBeyondLoopback, (route) => {
      errors.push(`WebSocket beyond loopback: ${route.url()}`);
    });
  }
  return errors;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  simulatorOptions: [{}, { scope: 'worker', option: true }],
  routesWebSockets: [true, { option: true }],

  simulator: [
    async ({ simulatorOptions }, provide) => {
      const simulator = await startSimulator(simulatorOptions);
      await provide(simulator);
      await simulator.stop();
    },
    { scope: 'worker' },
  ],

  async bridge({ baseURL }, provide) {
    const bridge = await startBridge({ port: 0, allowedOrigins: [new URL(baseURL!).origin] });
    await provide(bridge);
    await bridge.stop();
  },

  async page({ bridge, page, routesWebSockets }, provide) {
    await page.addInitScript((port) => (window.previewBridgePort = port), bridge.port);
    if (routesWebSockets) {
      // An unconnected route keeps Metro from reloading the page when a source file changes.
      await page.routeWebSocket(
        (url) => METRO_WEB_SOCKET_PATHS.includes(url.pathname),
        () => {},
      );
    }
    await provide(page);
    // The app would otherwise reconnect to the stopped bridge, which logs a console error.
    await page.close();
  },

  preview: ({ page }, provide) => provide(new Preview(page)),

  failOnBrowserErrors: [
    async ({ context, routesWebSockets }, provide) => {
      const errors = await recordBrowserErrors(context, routesWebSockets);
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
