import type { Page } from '@playwright/test';

import { buildProject, buildResult } from '../../dev/in-memory-server/records';
import { clickButton } from '../support/actions';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { stallRequests, stubResponse } from '../support/route-stubs';
import { silhouette } from '@/theme/silhouette';
import { maskColors } from '@/theme/tokens';

const GAME = { mode: 'game', countdownSec: 5, shape: 'tall' } as const;

const PROJECTS = [
  buildProject({
    ...GAME,
    question: 'Who’s behind the grill?',
    status: 'uploading',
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

/** Serves a drawn landscape with a mask as each project's thumbnail. */
async function stubThumbnails(page: Page): Promise<void> {
  for (const { id, maskColor } of PROJECTS) {
    const body = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      <rect width="100" height="100" fill="#4b2f6e"/><circle cx="76" cy="48" r="15" fill="#f79a6b"/>
      <path d="M0 66Q28 44 56 62T100 58V100H0Z" fill="#2a1c45"/>
      <path d="${silhouette.figurePath}" transform="translate(4 28) scale(.78)" fill="${maskColors[maskColor]}"/>
    </svg>`;
    const drawingPage = await page.context().newPage();
    await drawingPage.setContent(body);
    const image = await drawingPage.locator('svg').screenshot({ type: 'jpeg', scale: 'css' });
    await drawingPage.close();
    await page.route(`${API_URL}/projects/${id}/thumbnail`, (route) =>
      route.fulfill({ body: image, contentType: 'image/jpeg' }),
    );
  }
}

test.beforeEach(({ user }) => user.signIn());

test('Home without rows', async ({ page, capture }) => {
  await stallRequests(page, '/{account,projects}');
  await page.goto('/');
  await page.getByLabel('Loading your videos').waitFor();
  await capture('home-loading');

  await page.goto('about:blank');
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
  await user.subscribe();
  await stubResponse(page, '/projects', { projects: PROJECTS });
  await stubThumbnails(page);
  await page.goto('/');
  await page.getByText('Your videos').waitFor();
  await capture('home');
  await page.context().setOffline(true);
  await capture('home-offline');
});

test('The error boundary', async ({ page, capture }) => {
  await stubResponse(page, '/projects', { projects: [{ ...buildProject(), shape: 'unknown' }] });
  await page.goto('/');
  await page.getByText('Something went wrong').waitFor();
  await capture('error-boundary');
});
