import { captureScreenshots } from '../e2e/support/captureScreenshots';
import { generateDashboard, startDrag, test } from '../e2e/support/dashboards';
import { expect } from '../e2e/support/fixtures';
import { clickButtons } from '../e2e/support/pageActions';
import { seedWorkspace } from '../e2e/support/seedRecords';
import { DASHBOARD_URL } from '../support/dashboardFixtures';
import {
  createPasteurizerWorkspace,
  createStateWidgets,
  getPasteurizerValues,
} from '../support/exampleDashboards';

const PHONE = { width: 390, height: 844 };
const WIDE_VIEWPORTS = [
  { width: 844, height: 390 },
  { width: 1_024, height: 768 },
];
const TALL_VIEWPORTS = [390, 320].map((width) => ({ width, height: 3_400 }));

test.use({ simulatorOptions: { hasCompanionMachines: true } });

test('empty states', async ({ page, preview }) => {
  await seedWorkspace(preview, {});
  await page.goto('/dashboards');
  await expect(page.getByText('Create your first dashboard')).toBeVisible();
  await captureScreenshots(page, 'dashboards/list-empty');
  await clickButtons(page, 'Add dashboard');
  await page.getByLabel('Name').fill('Pasteurizer');
  await clickButtons(page, 'Create');
  await captureScreenshots(page, 'dashboards/empty');
  await clickButtons(page, 'Add widget');
  await clickButtons(page, 'Save');
  await captureScreenshots(page, 'dashboards/widget-sheet-error');
  await clickButtons(page, /^Data:/);
  await captureScreenshots(page, 'dashboards/data-picker-empty');
});

test('Pub/Sub dashboard', async ({ page, preview, publisher }) => {
  await seedWorkspace(preview, createPasteurizerWorkspace(publisher.port));
  await page.goto('/dashboards');
  await page.getByText('Pasteurizer').click();
  await captureScreenshots(page, 'dashboards/waiting');
  for (const temp of [85, 72, 85]) {
    publisher.getValues = () => getPasteurizerValues(temp);
    await expect(page.getByText(`${temp}.0`)).toBeVisible();
  }
  await page.getByTestId('widget-Alarm log').click();
  await captureScreenshots(page, 'dashboards/alarm-log');
  await clickButtons(page, 'Close');
  await captureScreenshots(page, 'dashboards/live', WIDE_VIEWPORTS);
  await captureScreenshots(page, 'dashboards/live');
  await clickButtons(page, 'Back');
  await captureScreenshots(page, 'dashboards/list');
  await page.getByText('Pasteurizer').click();
  await preview.unplugNetwork();
  await expect(page.getByText(/^Stale/).first()).toBeVisible();
  await captureScreenshots(page, 'dashboards/stale');
});

test('dashboard built from fields', async ({ page, preview, publisher }) => {
  await seedWorkspace(preview, createPasteurizerWorkspace(publisher.port));
  publisher.getValues = getPasteurizerValues;
  await page.goto('/source/source-1');
  await expect(page.getByText('72.0')).toBeVisible();
  await clickButtons(page, 'New dashboard');
  await clickButtons(page, 'Select all');
  await clickButtons(page, 'Build dashboard');
  await captureScreenshots(page, 'dashboards/built-from-fields');
});

test('edit mode', async ({ page, preview, publisher, simulator }) => {
  await seedWorkspace(preview, createPasteurizerWorkspace(publisher.port, simulator.endpointUrl));
  publisher.getValues = getPasteurizerValues;
  await page.goto(DASHBOARD_URL);
  await clickButtons(page, 'Edit dashboard');
  await captureScreenshots(page, 'dashboards/edit');
  await startDrag(page.getByTestId('move-Temp'), 140, 40);
  await captureScreenshots(page, 'dashboards/edit-drag', [PHONE]);
  await page.mouse.up();
  await clickButtons(page, 'Menu for Heating zone');
  await captureScreenshots(page, 'dashboards/frame-menu', [PHONE]);
  await clickButtons(page, 'Close');
  await clickButtons(page, 'Select Temp');
  await captureScreenshots(page, 'dashboards/edit-selected');
  await clickButtons(page, 'Edit widget');
  await captureScreenshots(page, 'dashboards/widget-sheet');
  await clickButtons(page, /^Data:/);
  await captureScreenshots(page, 'dashboards/data-picker', [PHONE]);
  await page.getByRole('radio', { name: 'Line publisher' }).click();
  await captureScreenshots(page, 'dashboards/field-picker');
  await clickButtons(page, /^Level/);
  await clickButtons(page, /^Data:/);
  await page.getByRole('radio', { name: 'Filler PLC' }).click();
  for (const name of ['Trust', 'Expand Line1', 'Expand Capper', 'Choose LastInspection']) {
    await clickButtons(page, name);
  }
  await expect(page.getByText('Choose an element')).toBeVisible();
  await captureScreenshots(page, 'dashboards/element-picker');
});

test('widget states', async ({ page, preview, publisher, simulator }) => {
  const frames = {
    Number: createStateWidgets('number'),
    Gauge: createStateWidgets('gauge'),
    Bar: createStateWidgets('bar'),
    Sparkline: createStateWidgets('sparkline', { w: 3, h: 4 }),
  };
  await seedWorkspace(
    preview,
    createPasteurizerWorkspace(publisher.port, simulator.endpointUrl, frames),
  );
  await page.goto(DASHBOARD_URL);
  await clickButtons(page, 'Trust');
  await expect(page.getByText('BadSensorFailure').first()).toBeVisible();
  await captureScreenshots(page, 'dashboards/widget-states', TALL_VIEWPORTS);
});

test('generated dashboards', async ({ page, preview, publisher, simulator }) => {
  await seedWorkspace(preview, createPasteurizerWorkspace(publisher.port, simulator.endpointUrl));
  await simulator.setPackMlState('Suspended');
  await page.goto('/server/server-1/browser');
  await clickButtons(page, 'Trust');
  await clickButtons(page, 'Expand Line1');
  await generateDashboard(page, 'Palletizer');
  await expect(page.getByText('Automatic')).toBeVisible();
  await captureScreenshots(page, 'dashboards/robotics', WIDE_VIEWPORTS);
  await captureScreenshots(page, 'dashboards/robotics');
  await clickButtons(page, 'Back');
  await generateDashboard(page, 'Filler');
  await expect(page.getByText('Suspended')).toBeVisible();
  await captureScreenshots(page, 'dashboards/packml-suspended');
  await simulator.setPackMlState('Execute');
  await captureScreenshots(page, 'dashboards/packml', WIDE_VIEWPORTS);
  await captureScreenshots(page, 'dashboards/packml');
  await preview.unplugNetwork();
  await captureScreenshots(page, 'dashboards/packml-stale');
});
