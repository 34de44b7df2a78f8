import { measureRendering } from './measureRendering';
import { test } from '../e2e/support/dashboards';
import { expect } from '../e2e/support/fixtures';
import { seedWorkspace } from '../e2e/support/seedRecords';
import {
  createDashboardWorkspace,
  createFieldRecords,
  createFieldWidget,
  DASHBOARD_URL,
} from '../support/dashboardFixtures';
import { createUdpSource } from '../support/pubSubFixtures';

const WIDGET_TYPES = ['number', 'gauge', 'bar', 'sparkline'];
const FIELD_NAMES = Array.from({ length: 30 }, (_, index) => `Field ${index}`);
/** Fills every trend. */
const WARM_UP_MS = 60_000;

test.use({ routesWebSockets: false });

test('30 widgets whose values all change 10 times a second', async ({
  page,
  preview,
  publisher,
}) => {
  const widgets = FIELD_NAMES.map((name, index) =>
    createFieldWidget(WIDGET_TYPES[index % WIDGET_TYPES.length], name, { unit: 'bar', w: 3 }),
  );
  const workspace = createDashboardWorkspace(
    { Overview: widgets },
    {
      sources: [createUdpSource({ port: publisher.port })],
      fields: createFieldRecords(
        Object.fromEntries(FIELD_NAMES.map((name) => [name, { highAlarm: 95 }])),
      ),
    },
  );
  await seedWorkspace(preview, workspace);
  publisher.getValues = () =>
    FIELD_NAMES.map((_, index) => 50 + 40 * Math.sin(Date.now() / 1_000 + index));
  await page.goto(DASHBOARD_URL);
  await expect(page.getByTestId('widget-Field 0')).toContainText('bar');

  await measureRendering(page, 'dashboard', WARM_UP_MS);
});
