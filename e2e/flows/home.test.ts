import { expect, test } from '../support/fixtures';
import { seedProject, seedReadyProject } from '../support/seed-project';

test.beforeEach(async ({ user }) => {
  await user.signIn();
  await user.subscribe();
});

test('acceptance check 10: Expiry', async ({ page, user }) => {
  await user.backdateProject(await seedReadyProject(user), 31);

  await page.goto('/');
  await page.getByRole('button', { name: /Masked clip.*Expired/ }).click();

  await expect(page.getByRole('heading', { name: /expired/i })).toBeVisible();
  await expect(page.getByRole('button', { name: /Save|Share|Download/ })).toHaveCount(0);
});

test('a running row turns ready over the socket and uses one video', async ({ page, user }) => {
  await user.setJobOutcome('hold_tracking');
  await seedProject(user);
  await page.goto('/');
  await expect(page.getByText('Tracking')).toBeVisible();

  await user.setJobOutcome('copy');

  await expect(page.getByText('Ready')).toBeVisible();
  await expect(page.getByText('9 videos left')).toBeVisible();
});

test('the list keeps its rows under a banner while offline', async ({ page, user }) => {
  await seedReadyProject(user);
  await page.goto('/');
  await expect(page.getByText('Ready')).toBeVisible();

  await page.context().setOffline(true);

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByText('Ready')).toBeVisible();
});
