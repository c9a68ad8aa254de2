import type { Page } from '@playwright/test';

import { clickButton } from '../support/actions';
import { test } from '../support/fixtures';
import { stallRequests } from '../support/route-stubs';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function setStoreState(page: Page, label: string): Promise<void> {
  await clickButton(page, 'Manage subscription');
  await clickButton(page, new RegExp(`^${label}`));
}

test.beforeEach(async ({ page, user }) => {
  await user.signIn();
  await page.goto('/account');
  await page.getByText('No plan').waitFor();
});

test('Account and Home in each subscription state', async ({ page, capture }) => {
  await capture('account-no-plan');
  for (const state of ['Trial', 'Active', 'Grace', 'Expired']) {
    await setStoreState(page, state);
    await capture(`account-${state.toLowerCase()}`);
    await openTab(page, 'Videos');
    await capture(`home-plan-${state.toLowerCase()}`);
    await openTab(page, 'Account');
  }
});

test('Account actions', async ({ page, capture }) => {
  await page.context().setOffline(true);
  await capture('account-offline');
  await page.context().setOffline(false);
  await clickButton(page, 'How videos are kept');
  await capture('account-retention');
  await clickButton(page, 'Close');
  await clickButton(page, 'Sign out');
  await capture('account-sign-out');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Delete account');
  await capture('account-delete');
  await stallRequests(page, '/account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete my account');
  await capture('account-deleting');
});

test('Paywall', async ({ page, capture }) => {
  await setStoreState(page, 'Store unreachable');
  await clickButton(page, 'See plans');
  await capture('paywall-unreachable');
  await clickButton(page, 'Close');
  await setStoreState(page, 'Store never answers');
  await clickButton(page, 'See plans');
  await capture('paywall-loading');
  await clickButton(page, 'Close');
  await setStoreState(page, 'Not sold');
  await clickButton(page, 'See plans');
  await capture('paywall-not-sold');
  await clickButton(page, 'Close');
  await setStoreState(page, 'None');

  await clickButton(page, 'See plans');
  await capture('paywall');
  await clickButton(page, 'Restore');
  await capture('paywall-nothing-to-restore');
  await page.getByRole('radio', { name: /Yearly/ }).click();
  await clickButton(page, 'Start free trial');
  await clickButton(page, 'Cancel');
  await capture('paywall-cancelled');
  await clickButton(page, 'Start free trial');
  await clickButton(page, 'Leave it pending');
  await capture('paywall-pending');
  await stallRequests(page, '/entitlements/verify');
  await clickButton(page, 'Start free trial');
  await clickButton(page, /Confirm purchase/);
  await capture('paywall-purchasing');
});
