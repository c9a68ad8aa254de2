import { request } from '@playwright/test';

import { APP_URL } from './environment';

/** Metro builds on the first request. Requesting the bundle here keeps that out of a test's timeout. */
export default async function buildBundle(): Promise<void> {
  const context = await request.newContext({
    baseURL: APP_URL,
    timeout: 0,
    failOnStatusCode: true,
  });
  const html = await (await context.get('/', { headers: { Accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${APP_URL} has no bundle script`);
  await context.get(bundlePath);
  await context.dispose();
}
