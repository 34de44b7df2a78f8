import type { Page } from '@playwright/test';

import type { Server } from '@/models/records/server';
import type { Settings } from '@/models/records/settings';

import type { Preview } from './Preview';
import { createServerPlatform } from '../../support/connectionFixtures';

/** Gives the preview the records and secrets of `createServerPlatform`. */
export function seedServer(
  preview: Preview,
  server: Partial<Server>,
  settings?: Partial<Settings>,
): Promise<void> {
  const source = createServerPlatform(server, settings);
  return preview.seedStorage(({ storage, secrets }) => {
    source.storage.entries.forEach((text, key) => storage.entries.set(key, text));
    source.secrets.entries.forEach((secret, secretRef) => secrets.entries.set(secretRef, secret));
  });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByLabel(name, { exact: true }).and(page.locator('input')).fill(text);
}
