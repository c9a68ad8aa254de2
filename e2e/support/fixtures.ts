import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { API_URL, SCREENSHOT_DIRECTORY } from './environment';
import { createTestUser, type TestUser } from './test-user';

const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const SETTLE_DURATION_MS = 500;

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

  capture: ({ page }, use) =>
    use(async (name) => {
      for (const viewport of SCREENSHOT_VIEWPORTS) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({
          path: path.join(
            SCREENSHOT_DIRECTORY,
            `${viewport.width}x${viewport.height}`,
            `${name}.png`,
          ),
        });
      }
    }),
});

export { expect };
