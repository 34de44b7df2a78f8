import type { Page } from '@playwright/test';

/** Clicks the buttons in order. A string must equal the whole accessible name. */
export async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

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
