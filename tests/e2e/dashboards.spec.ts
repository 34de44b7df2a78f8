import { generateDashboard, startDrag, test } from './support/dashboards';
import { expect } from './support/fixtures';
import { clickButtons } from './support/pageActions';
import { seedWorkspace } from './support/seedRecords';
import { DASHBOARD_URL } from '../support/dashboardFixtures';
import { createPasteurizerWorkspace, getPasteurizerValues } from '../support/exampleDashboards';

const DANGER_COLOR = 'rgb(179, 48, 31)';
const STATE_COLORS = {
  Execute: 'rgb(61, 110, 31)',
  Held: 'rgb(125, 93, 0)',
  Aborted: DANGER_COLOR,
  Idle: 'rgb(103, 98, 90)',
};

test.use({ simulatorOptions: { hasCompanionMachines: true } });

test('acceptance 9: a datagram above the high alarm turns the widget red', async ({
  page,
  preview,
  publisher,
}) => {
  await seedWorkspace(preview, createPasteurizerWorkspace(publisher.port));
  await page.goto(DASHBOARD_URL);
  const widget = page.getByTestId('widget-Temp');
  publisher.getValues = () => getPasteurizerValues(72);
  await expect(widget).toContainText('72.0');
  await expect(widget).not.toHaveCSS('border-color', DANGER_COLOR);

  publisher.getValues = () => getPasteurizerValues(85);

  await expect(widget.getByText('High')).toBeVisible();
  await expect(widget.getByText('85.0')).toHaveCSS('color', DANGER_COLOR);
  await expect(widget).toHaveCSS('border-color', DANGER_COLOR);
});

test('acceptance 10: a generated PackML dashboard shows the state in its colour', async ({
  page,
  preview,
  publisher,
  simulator,
}) => {
  const workspace = createPasteurizerWorkspace(publisher.port, simulator.endpointUrl);
  await seedWorkspace(preview, workspace, { securityMode: 'development' });
  await page.goto('/server/server-1/browser');
  await clickButtons(page, 'Expand Line1');

  await generateDashboard(page, 'Filler');

  await expect(page.getByRole('heading', { name: 'PackML state' })).toBeVisible();
  for (const [stateName, expectedColor] of Object.entries(STATE_COLORS)) {
    await simulator.setPackMlState(stateName);
    await expect(page.getByTestId('widget-Current state').getByText(stateName)).toHaveCSS(
      'color',
      expectedColor,
    );
  }
});

test('a new widget with a threshold is live after saving', async ({ page, preview, publisher }) => {
  await seedWorkspace(
    preview,
    createPasteurizerWorkspace(publisher.port, undefined, { Overview: [] }),
  );
  publisher.getValues = getPasteurizerValues;
  await page.goto(DASHBOARD_URL);
  await clickButtons(page, 'Add widget', /^Data:/, /^Agitator/);
  await page.getByRole('radio', { name: 'Bar' }).click();
  await page.getByLabel('High alarm').pressSequentially('120');

  await clickButtons(page, 'Save');

  await expect(page.getByTestId('widget-preview')).toBeHidden();
  await expect(page.getByTestId('widget-Agitator')).toContainText('High148.0');
});

test.describe('edit mode', () => {
  const pollBounds = (page, label) =>
    expect.poll(() => page.getByTestId(`widget-${label}`).boundingBox());

  test.beforeEach(async ({ page, preview, publisher }) => {
    await seedWorkspace(preview, createPasteurizerWorkspace(publisher.port));
    await page.goto(DASHBOARD_URL);
    await clickButtons(page, 'Edit dashboard');
  });

  test('a dragged widget swaps with its neighbour and stays there after a restart', async ({
    page,
  }) => {
    await startDrag(page.getByTestId('move-Temp'), 170, 0);
    await page.mouse.up();
    await pollBounds(page, 'Temp').toMatchObject({ x: 200 });

    await page.reload();

    await pollBounds(page, 'Temp').toMatchObject({ x: 200 });
    await pollBounds(page, 'Pressure').toMatchObject({ x: 16 });
  });

  test('a long press anywhere on a widget starts a drag', async ({ page }) => {
    const { y } = await page.getByTestId('widget-Temp').boundingBox();
    await page.getByTestId('widget-Flow').hover();
    await page.mouse.down();
    await expect(page.getByTestId('drop-target')).toBeVisible();

    await page.mouse.move(195, y + 70, { steps: 10 });
    await page.mouse.up();

    await pollBounds(page, 'Flow').toMatchObject({ y });
  });

  test('a resized widget pushes its neighbour down', async ({ page }) => {
    const { y } = await page.getByTestId('widget-Temp').boundingBox();

    await startDrag(page.getByTestId('resize-Temp'), 190, 58);
    await page.mouse.up();

    await pollBounds(page, 'Temp').toEqual({ x: 16, y, width: 358, height: 214 });
    await pollBounds(page, 'Pressure').toMatchObject({ y: y + 224 });
  });

  test('a drag at the bottom edge scrolls the dashboard', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 500 });
    await expect(page.getByTestId('widget-Alarm log')).not.toBeInViewport();

    await startDrag(page.getByTestId('move-Temp'), 0, 270);

    await expect(page.getByTestId('widget-Alarm log')).toBeInViewport();
  });
});
