import { captureState } from '../e2e/support/captureScreenshots';
import { test } from '../e2e/support/fixtures';
import { seedWorkspace } from '../e2e/support/seedRecords';

test('record not found', async ({ page, preview }) => {
  await seedWorkspace(preview, {});
  await page.goto('/table/deleted');

  await captureState(page, 'errors/not-found', 'Table not found');
});

test('storage failure at start', async ({ page }) => {
  await page.addInitScript(() => {
    function ownKeys(): never {
      throw new Error('injected storage failure');
    }
    Object.defineProperty(window, 'localStorage', { value: new Proxy(localStorage, { ownKeys }) });
  });
  await page.goto('/');

  await captureState(page, 'errors/storage', 'Your workspaces could not be read');
});
