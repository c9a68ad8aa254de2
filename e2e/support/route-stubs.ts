import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Answers the app's requests to `path` with a fixed JSON body. */
export async function stubResponse(
  page: Page,
  path: string,
  json: object,
  status = 200,
): Promise<void> {
  await page.route(`${API_URL}${path}`, (route) => route.fulfill({ json, status }));
}

/** Leaves the app's requests to `path` unanswered, so that a loading state persists. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}${path}`, () => undefined);
}
