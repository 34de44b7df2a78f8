import path from 'node:path';

import { expect, type Page, type ViewportSize } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const SMALL_VIEWPORT = { width: 320, height: 568 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };

/** Reanimated's springs run in JavaScript, so Playwright cannot detect their end. */
const LAYOUT_ANIMATION_MS = 700;
const THEME_CHANGE_MS = 250;

/**
 * Saves screenshots/<name>.<width>.<light|dark>.png for each viewport, then restores the page's
 * viewport and the light theme.
 */
export async function captureScreenshots(
  page: Page,
  name: string,
  viewports = [DEFAULT_VIEWPORT, SMALL_VIEWPORT],
): Promise<void> {
  const initialViewport = page.viewportSize() ?? DEFAULT_VIEWPORT;
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_ANIMATION_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_CHANGE_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport.width}.${colorScheme}.png`),
      });
    }
  }
  await page.setViewportSize(initialViewport);
  await page.waitForTimeout(LAYOUT_ANIMATION_MS);
}

/** Waits until `expectedText` is visible, then calls `captureScreenshots`. */
export async function captureState(
  page: Page,
  name: string,
  expectedText: string | RegExp,
  viewports?: ViewportSize[],
): Promise<void> {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshots(page, name, viewports);
}
