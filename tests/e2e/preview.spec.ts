import { expect, test } from './support/fixtures';
import { clickButtons } from './support/pageActions';
import { seedWorkspace } from './support/seedRecords';
import { getTagRow } from './support/tags';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { createLineTag, createTableWorkspace } from '../support/tagFixtures';

test('opens without sample data', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Create your first workspace')).toBeVisible();
});

test('keeps a sheet at the bottom edge when its input takes focus', async ({ page }) => {
  await page.goto('/');

  await clickButtons(page, 'New workspace');
  await page.getByRole('textbox', { name: 'Name' }).fill('Line 1');

  const createButton = page.getByRole('button', { name: 'Create', exact: true });
  await createButton.click({ trial: true });
  expect((await createButton.boundingBox()).y).toBeGreaterThan(page.viewportSize().height - 100);
});

test('keeps a sheet visible when a rotation makes it full height', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Default poll interval' }).click();
  await page.getByRole('button', { name: 'Save' }).click({ trial: true });

  await page.setViewportSize({ width: 568, height: 320 });

  await expect(page.getByRole('heading', { name: 'Default poll interval' })).toBeInViewport();
});

test('scrolls the focused input into view when its sheet becomes shorter', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Default poll interval' }).click();
  const input = page.getByRole('textbox', { name: 'Interval' });
  await input.click();

  await page.setViewportSize({ width: 390, height: 200 });

  await expect(input).toBeInViewport({ ratio: 0.9 });
});

test.describe('with a live DateTime tag', () => {
  const tag = createLineTag(LineNodeIds.lastCleaning);

  test.beforeEach(async ({ page, preview, simulator }) => {
    const workspace = createTableWorkspace([tag], { endpointUrl: simulator.endpointUrl });
    await seedWorkspace(preview, workspace, { securityMode: 'development' });
    await page.goto('/table/table-1');
    await expect(getTagRow(page, tag.label)).toContainText('Good');
  });

  test('the date and time input reports local time', async ({ page }) => {
    await getTagRow(page, tag.label).click();

    await page.getByLabel('Pick date and time').fill('2027-01-09T08:30');

    await expect(page.getByRole('textbox', { name: 'New value', exact: true })).toHaveValue(
      /^2027-01-09 08:30/,
    );
  });

  test('the value is stale only while the app is in the background', async ({ page, preview }) => {
    await preview.setForeground(false);
    await expect(getTagRow(page, tag.label)).toContainText('Stale');

    await preview.setForeground(true);
    await expect(getTagRow(page, tag.label)).toContainText('Good');
  });
});
