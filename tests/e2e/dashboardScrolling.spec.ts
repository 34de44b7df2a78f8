import { test } from './support/dashboards';
import { expect } from './support/fixtures';
import { seedWorkspace } from './support/seedRecords';
import {
  createDashboardWorkspace,
  createFieldRecords,
  createFieldWidget,
  DASHBOARD_URL,
} from '../support/dashboardFixtures';
import { createUdpSource } from '../support/pubSubFixtures';

test('a widget shows its value once it is scrolled into view', async ({
  page,
  preview,
  publisher,
}) => {
  const widgets = Array(12).fill(createFieldWidget('gauge', 'Temp'));
  const records = {
    sources: [createUdpSource({ port: publisher.port })],
    fields: createFieldRecords({ Temp: {} }),
  };
  await seedWorkspace(
    preview,
    createDashboardWorkspace({ First: widgets, Second: widgets }, records),
  );
  publisher.getValues = () => [72.5];
  await page.goto(DASHBOARD_URL);
  const gauges = page.getByTestId('widget-Temp');
  await expect(gauges.first()).toContainText('72.5');
  await expect(gauges.last()).not.toContainText('72.5');

  await gauges.last().scrollIntoViewIfNeeded();

  await expect(gauges.last()).toContainText('72.5');
});
