import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { API_URL, SCREENSHOT_DIRECTORY } from './environment';
import { createTestUser, type TestUser } from './test-user';

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const SETTLE_DURATION_MS = 700;

interface Fixtures {
  user: TestUser;
  /** Saves the current screen at each phone size. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  // Points the app at the tests' server, and fails a test in which the app throws.
  async page({ page }, use) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript((apiUrl) => localStorage.setItem('dev.api-url', apiUrl), API_URL);
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  user: ({ page }, use) => use(createTestUser(page)),

  async capture({ page }, use) {
    const devTools = await page.context().newCDPSession(page);
    await use(async (name) => {
      for (const { viewport, insets } of PHONES) {
        await page.setViewportSize(viewport);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.waitForTimeout(SETTLE_DURATION_MS);
        const sizeName = `${viewport.width}x${viewport.height}`;
        await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, sizeName, `${name}.png`) });
      }
    });
  },
});

export { expect };
