import type { Page } from '@playwright/test';

import { maskColors } from '@/theme/tokens';

import { buildProject, buildResult } from '../../dev/in-memory-server/records';
import { clickButton } from '../support/actions';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { stallRequests, stubResponse } from '../support/route-stubs';

const GAME = { mode: 'game', countdownSec: 5, shape: 'tall' } as const;

const PROJECTS = [
  buildProject({
    ...GAME,
    question: 'Who’s behind the grill?',
    status: 'tracking',
    progress: 0.62,
  }),
  buildProject({
    ...GAME,
    question: 'Who’s that dancing?',
    result: { ...buildResult(), durationSec: 28 },
  }),
  buildProject({ maskColor: 'pink', shape: 'wide', result: buildResult(28) }),
  buildProject({
    ...GAME,
    question: 'Which of my friends fell off the paddleboard twice?',
    status: 'failed',
    failureCode: 'lost_track',
  }),
  buildProject({ status: 'expired' }),
].map((project, index) => ({
  ...project,
  createdAt: new Date(Date.now() - index * 1000).toISOString(),
}));

/** Serves the Welcome illustration, in each project's mask color, as the thumbnails. */
async function stubThumbnails(page: Page): Promise<void> {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/welcome');
  const illustration = page.getByRole('img', { name: /A dancer/ });
  const { x, y, width, height } = await illustration.boundingBox();
  const side = width * 0.9;
  const clip = { x: x + (width - side) / 2, y: y + height - side, width: side, height: side };
  for (const { id, maskColor } of PROJECTS) {
    const body = await page.screenshot({
      type: 'jpeg',
      clip,
      style: `path[fill="${maskColors.sky}"] { fill: ${maskColors[maskColor]} }`,
    });
    await page.route(`${API_URL}/projects/${id}/thumbnail`, (route) =>
      route.fulfill({ body, contentType: 'image/jpeg' }),
    );
  }
}

test('Home without rows', async ({ page, user, capture }) => {
  await user.signIn();
  await stallRequests(page, '/{account,projects}');
  await page.goto('/');
  await page.getByLabel('Loading your videos').waitFor();
  await capture('home-loading');

  await page.goto('/status');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await stubResponse(page, '/projects', { code: 'internal' }, 500);
  await page.goto('/');
  await page.getByText('Couldn’t load your videos').waitFor();
  await capture('home-load-error');

  await page.unrouteAll();
  await clickButton(page, 'Try again');
  await capture('home-empty');
});

test('Home with rows', async ({ page, user, capture }) => {
  await stubThumbnails(page);
  await user.signIn();
  await user.subscribe();
  await stubResponse(page, '/projects', { projects: PROJECTS });
  await stubResponse(page, `/projects/${PROJECTS[0].id}`, PROJECTS[0]);
  await page.goto('/');
  await page.getByText('Your videos').waitFor();
  await capture('home');
  await page.context().setOffline(true);
  await capture('home-offline');
});

test('The error boundary', async ({ page, user, capture }) => {
  await user.signIn();
  await stubResponse(page, '/projects', { projects: [{ ...buildProject(), shape: 'unknown' }] });
  await page.goto('/');
  await page.getByText('Something went wrong').waitFor();
  await capture('error-boundary');
});
