import { clickButton, getButton } from '../support/actions';
import { openPickVideo, waitForResult } from '../support/create-flow';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { seedProject, seedReadyProject } from '../support/seed-project';

test('Processing on another phone, with a slow server', async ({ page, user, capture }) => {
  await openPickVideo(page, user);
  await user.setJobOutcome('hold_rendering');
  const projectId = await seedProject(user);
  await page.goto(`/projects/${projectId}`);
  await expect(page.getByText('Painting the mask')).toBeVisible();
  await capture('processing-rendering');
  await page.route(`${API_URL}/projects/${projectId}`, (route) => route.abort());
  await expect(page.getByText('Taking longer than usual')).toBeVisible();
  await capture('processing-slow');
  await user.api.deleteProject(projectId);
});

test('failures', async ({ page, user, capture }) => {
  await openPickVideo(page, user);
  const failureCodes = [
    'no_target',
    'lost_track',
    'too_short',
    'too_long',
    'unsupported_format',
    'internal',
  ] as const;
  for (const failureCode of failureCodes) {
    await user.setJobOutcome(failureCode);
    await page.goto(`/projects/${await seedProject(user)}`);
    await expect(getButton(page, 'Try again')).toBeVisible();
    await capture(`failed-${failureCode}`);
  }
});

test('Result states', async ({ page, context, user, capture }) => {
  await openPickVideo(page, user);
  const projectId = await seedReadyProject(user);
  await page.route('**/result', (route) => route.abort());
  await page.goto(`/projects/${projectId}`);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('result-download-failed');
  await context.setOffline(true);
  await capture('result-offline-uncached');
  await page.route('**/result', () => undefined);
  await context.setOffline(false);
  await expect(page.getByText('Getting your video…')).toBeVisible();
  await capture('result-downloading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await waitForResult(page);
  await clickButton(page, 'Save to Photos');
  await clickButton(page, 'Don’t allow');
  await capture('result-permission-denied');
  await clickButton(page, 'Open Settings');
  await clickButton(page, /^Allow/);
  await clickButton(page, 'Save to Photos');
  await capture('result-saved');
  await context.setOffline(true);
  await capture('result-offline-cached');
  await context.setOffline(false);
  await clickButton(page, 'Delete');
  await capture('result-delete');

  await user.backdateProject(projectId, 31);
  await page.reload();
  await expect(getButton(page, 'New video')).toBeVisible();
  await capture('result-expired');
});
