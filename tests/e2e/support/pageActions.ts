import type { Page } from '@playwright/test';

/**
 * Clicks the buttons in order. A string must equal the whole accessible name. Stacked sheets may
 * repeat a name, and the last match is the topmost.
 */
export async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).and(page.locator('input')).fill(text);
}

/** Clicks the button that opens the file chooser, and selects `filePath`. */
export async function chooseFile(page: Page, buttonName: string, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons(page, buttonName);
  await (await fileChooser).setFiles(filePath);
}
