import type { Page } from '@playwright/test';

import type { NetworkInterface } from '@/platform/network';

import { SECRET_KEY_PREFIX, STORAGE_KEY_PREFIX } from '../../../dev/browser/browserStorage';
import { createFakePlatform, type FakePlatform } from '../../../dev/fakes/createFakePlatform';

function addKeyPrefix(prefix: string, entries: Map<string, string>): [string, string][] {
  return [...entries].map(([key, value]) => [prefix + key, value]);
}

/** Controls the stand-ins of the preview in `page`. */
export class Preview {
  constructor(private readonly page: Page) {}

  /**
   * Runs `writeRecords` on an in-memory platform and copies its storage and secrets to the browser.
   * Call it once, before the first navigation. A reload keeps what the app has saved since.
   */
  async seedStorage(writeRecords: (platform: FakePlatform) => unknown): Promise<void> {
    const platform = createFakePlatform();
    await writeRecords(platform);
    await this.page.addInitScript(
      (entries) => {
        if (location.protocol !== 'http:' || sessionStorage.getItem('isSeeded')) return;
        sessionStorage.setItem('isSeeded', 'true');
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      },
      [
        ...addKeyPrefix(STORAGE_KEY_PREFIX, platform.storage.entries),
        ...addKeyPrefix(SECRET_KEY_PREFIX, platform.secrets.entries),
      ],
    );
  }

  unplugNetwork(): Promise<void> {
    return this.page.evaluate(() => window.preview.network.unplugInterface());
  }

  replugNetwork(): Promise<void> {
    return this.page.evaluate(() => window.preview.network.replugInterface());
  }

  /** Changes only what the app sees; its sockets stay on loopback. */
  setInterfaces(interfaces: NetworkInterface[]): Promise<void> {
    return this.page.evaluate((list) => window.preview.network.setInterfaces(list), interfaces);
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.page.evaluate(
      (value) => window.preview.appState.setForeground(value),
      isForeground,
    );
  }
}
