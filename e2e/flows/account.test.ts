import { clickButton, signInWithCode } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { seedReadyProject } from '../support/seed-project';

test('acceptance check 1: Empty list', async ({ page, user }) => {
  await page.goto('/');
  await signInWithCode(page, user);

  await expect(page.getByText('No videos yet')).toBeVisible();
  await expect(page.getByText('0 videos left')).toBeVisible();
});

test('acceptance check 11: Delete account', async ({ page, user }) => {
  await user.signIn();
  await user.subscribe();
  const projectIds = [await seedReadyProject(user), await seedReadyProject(user)];
  const listStorageKeys = async () =>
    (await Promise.all(projectIds.map(user.listStorageKeys))).flat();
  expect(await listStorageKeys()).not.toEqual([]);
  await page.goto('/account');

  await clickButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete my account');

  await expect(page).toHaveURL('/welcome');
  expect(await listStorageKeys()).toEqual([]);
  await signInWithCode(page, user);
  await expect(page.getByText('No videos yet')).toBeVisible();
});

test('a declined age gate still blocks the app after a reload', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'I’m under 18');
  await clickButton(page, 'Yes, I’m under 18');

  await page.goto('/sign-in');

  await expect(page.getByText('Whozit is for adults')).toBeVisible();
});

test('a revoked session leads to Sign-in', async ({ page, user }) => {
  await user.signIn();
  await user.api.signOut();

  await page.goto('/');

  await expect(page.getByText('Your session ended')).toBeVisible();
});

test('a trial from the store gives the trial allowance', async ({ page, user }) => {
  await user.signIn();
  await page.goto('/');

  await clickButton(page, 'See plans');
  await clickButton(page, 'Start free trial');
  await clickButton(page, /Confirm purchase/);

  await expect(page.getByText('3 videos left')).toBeVisible();
});
