import { expect, test } from './support/fixtures';

test('opens without sample data', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Create your first workspace')).toBeVisible();
});
