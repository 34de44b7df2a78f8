import { test as baseTest } from './fixtures';
import { clickButtons } from './pageActions';
import { encodeDoubles } from '../../support/pubSubFixtures';
import { findFreeUdpPort, sendLoopbackDatagram } from '../../support/socketFixtures';

const PUBLISH_INTERVAL_MS = 100;

/** `publisher` sends the result of its `getValues`, once that is set, as UADP datagrams to its `port`. */
export const test = baseTest.extend({
  async publisher({ page }, provide) {
    const publisher = { port: await findFreeUdpPort(), getValues: null };
    const timer = setInterval(() => {
      if (publisher.getValues)
        sendLoopbackDatagram(encodeDoubles(publisher.getValues()), publisher.port);
    }, PUBLISH_INTERVAL_MS);
    page.on('close', () => clearInterval(timer));
    await provide(publisher);
  },
});

/** Presses the centre of `locator` and moves by the offset, without releasing. */
export async function startDrag(locator, offsetX, offsetY) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 20 });
}

/** Starts in the Node Browser with Line1 expanded. */
export async function generateDashboard(page, machineName) {
  await clickButtons(page, `Details of ${machineName}`, 'Generate dashboard');
  await page.waitForURL(/dashboard/);
}
