import { captureScreenshots } from '../e2e/support/captureScreenshots';
import { expect, test } from '../e2e/support/fixtures';

test('settings', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText('PanelProbe Pro')).toBeVisible();
  await captureScreenshots(page, 'settings/index');

  await page.getByRole('button', { name: 'Default poll interval' }).click();
  await page.getByRole('textbox', { name: 'Interval' }).fill('100');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreenshots(page, 'settings/poll-interval-error');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('switch', { name: 'Secure mode' }).click();
  await captureScreenshots(page, 'settings/development-mode-confirm');
  await page.getByRole('button', { name: 'Switch mode' }).click();
  await captureScreenshots(page, 'settings/development-mode');

  await page.getByRole('button', { name: 'About' }).click();
  await captureScreenshots(page, 'settings/about');
});
