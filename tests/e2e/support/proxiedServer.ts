import { captureScreenshots } from './captureScreenshots';
import { seedServer } from './connections';
import { test as baseTest, expect } from './fixtures';
import { FaultProxy } from '../../support/FaultProxy';

/** The offset of the first result's StatusCode in an unencrypted response without diagnostics. */
const FIRST_RESULT_OFFSET = 56;

interface ProxiedServerFixtures {
  /** In front of the simulator. */
  faultProxy: FaultProxy;
  /** Opens `url` with one server, whose address is `faultProxy`. */
  openServerScreen(url: string): Promise<void>;
  /** Waits for `text`, then saves the screenshots with `name`. */
  captureState(name: string, text: string | RegExp, viewports?): Promise<void>;
}

export const test = baseTest.extend<ProxiedServerFixtures>({
  async faultProxy({ simulator }, provide) {
    const faultProxy = await FaultProxy.start(simulator.port);
    await provide(faultProxy);
    await faultProxy.stop();
    await simulator.deleteSessions();
  },

  openServerScreen: ({ page, preview, faultProxy }, provide) =>
    provide(async (url) => {
      await seedServer(
        preview,
        { endpointUrl: faultProxy.endpointUrl },
        { securityMode: 'development' },
      );
      await page.goto(url);
    }),

  captureState: ({ page }, provide) =>
    provide(async (name, text, viewports) => {
      await expect(page.getByText(text).first()).toBeVisible();
      await captureScreenshots(page, name, viewports);
    }),
});

/** Replaces the status of the first result in each response of the service with `serviceName`. */
export function replaceResultStatus(
  faultProxy: FaultProxy,
  serviceName: string,
  statusCode: number,
) {
  faultProxy.interceptFrame = (frame, forward) => {
    const bytes = Buffer.from(frame.bytes);
    if (frame.sender === 'server' && frame.name === serviceName) {
      bytes.writeUInt32LE(statusCode, FIRST_RESULT_OFFSET);
    }
    forward(bytes);
  };
}
