import type { Locator, Page } from '@playwright/test';

import type { TestUser } from './test-user';

/** A string must be the button's whole name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await clickButton(page, 'Email me a code');
}

/** Goes from Welcome to Home as a user does. */
export async function signInWithCode(page: Page, user: TestUser): Promise<void> {
  await clickButton(page, 'I’m 18 or over');
  await requestSignInCode(page, user.email);
  await page.getByLabel('6-digit code').fill(await user.readSignInCode());
}
