import { measureRendering } from './measureRendering';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { LINE_TAGS } from '../../dev/simulator/model/tags';
import { expect, test } from '../e2e/support/fixtures';
import { seedWorkspace } from '../e2e/support/seedRecords';
import { getTagRow } from '../e2e/support/tags';
import { createLineTag, createTableWorkspace } from '../support/tagFixtures';

const NODE_IDS_BY_SCENARIO = {
  /** About a third of these change. */
  mixed: Object.keys(LINE_TAGS),
  /** Each row gets a new timestamp and trend in each poll. */
  analog: [LineNodeIds.tankLevel, LineNodeIds.productTemperature, LineNodeIds.actualSpeed],
};
const SCROLL_PIXELS_PER_MS = 0.6;
/** Fills every trend. */
const WARM_UP_MS = 15_000;

function startScrolling(listElement, pixelsPerMs) {
  const scrollElement = [listElement, ...listElement.querySelectorAll('*')].find(
    (element) => element.scrollHeight > 10 * element.clientHeight,
  );
  const startTimeMs = performance.now();
  requestAnimationFrame(function scrollFrame() {
    scrollElement.scrollTop = (performance.now() - startTimeMs) * pixelsPerMs;
    requestAnimationFrame(scrollFrame);
  });
}

test.use({ routesWebSockets: false });

for (const [scenario, nodeIds] of Object.entries(NODE_IDS_BY_SCENARIO)) {
  test(`1,000 ${scenario} tags that are polled every 250 ms while the table scrolls`, async ({
    page,
    preview,
    simulator: { endpointUrl },
  }) => {
    const tags = Array.from({ length: 1_000 }, (_, index) =>
      createLineTag(nodeIds[index % nodeIds.length], { id: `tag-${index}`, label: `Tag ${index}` }),
    );
    const workspace = createTableWorkspace(tags, { endpointUrl, pollMs: 250 });
    await seedWorkspace(preview, workspace, { securityMode: 'development' });
    await page.goto('/table/table-1');
    await expect(getTagRow(page, 'Tag 0')).toContainText('Good');

    await page.getByTestId('tag-list').evaluate(startScrolling, SCROLL_PIXELS_PER_MS);
    await measureRendering(page, `${scenario} table`, WARM_UP_MS);

    await expect(getTagRow(page, 'Tag 0')).toBeHidden();
  });
}
