import { readFile } from 'node:fs/promises';

import { expect } from './support/fixtures';
import { clickButtons, fillField } from './support/pageActions';
import { test } from './support/proxiedServer';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { getHistoryUrl } from '../support/lineUrls';

test.beforeEach(async ({ page, openServerScreen }) => {
  await openServerScreen(getHistoryUrl(LineNodeIds.tankLevel));
  await expect(page.getByRole('heading', { name: /36\d values/ })).toBeVisible();
});

test('acceptance 12: a range of 40 days gets the error "Maximum 31 days"', async ({
  page,
  faultProxy,
}) => {
  await clickButtons(page, 'Custom');
  await fillField(page, 'Start', '2026-03-01T08:00');
  await fillField(page, 'End', '2026-04-10T08:00');

  await expect(page.getByText('Maximum 31 days', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Read history' })).toBeDisabled();
  expect(faultProxy.getRequests('HistoryRead')).toHaveLength(1);
});

test('dragging to the left edge of the chart moves the cursor to the oldest value', async ({
  page,
}) => {
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 1, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Previous value' })).toBeDisabled();
});

test('tapping the chart reads out another value', async ({ page }) => {
  const newestText = await page.getByTestId('chart-readout').textContent();

  await page.getByRole('slider').click();

  await expect(page.getByTestId('chart-readout')).not.toHaveText(newestText!);
});

test('the values are shared as a CSV file', async ({ page }) => {
  const downloadStarted = page.waitForEvent('download');
  await clickButtons(page, 'Share as CSV');
  const download = await downloadStarted;

  const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(download.suggestedFilename()).toMatch(/^TankLevel-[\d-]+\.csv$/);
  expect(lines[1]).toMatch(/^[\d-]+T[\d:.]+Z,TankLevel,[\d.]+,%,Good$/);
});
