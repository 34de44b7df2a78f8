import type { Page } from '@playwright/test';

export function getTagRow(page: Page, label: string) {
  return page.getByTestId('tag-list').getByRole('button', { name: label });
}

export async function swipeTagRow(page: Page, label: string): Promise<void> {
  const { x, y, width, height } = (await getTagRow(page, label).boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + height / 2, { steps: 4 });
  await page.mouse.up();
}
