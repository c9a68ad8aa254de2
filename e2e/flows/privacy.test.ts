import type { Page } from '@playwright/test';

import { clickButton } from '../support/actions';
import { generateClip } from '../support/clips';
import {
  chooseVideoFile,
  continueToOptions,
  giveConsent,
  listPrivateFiles,
  openPickVideo,
  tapFrame,
  waitForMaskPreview,
  waitForResult,
} from '../support/create-flow';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { seedReadyProject } from '../support/seed-project';
import { createTestUser, type TestUser } from '../support/test-user';

/** The path of every request that has a body for the API. */
function recordSentPaths(page: Page): string[] {
  const paths: string[] = [];
  page.on('request', (request) => {
    const hasBody = ['POST', 'PUT'].includes(request.method());
    if (hasBody && request.url().startsWith(API_URL)) paths.push(new URL(request.url()).pathname);
  });
  return paths;
}

async function tapSubject(page: Page): Promise<void> {
  await chooseVideoFile(page, generateClip(6));
  await clickButton(page, 'Next');
  await tapFrame(page);
}

async function openResult(page: Page, user: TestUser): Promise<string> {
  await user.signIn();
  await user.subscribe();
  const projectId = await seedReadyProject(user);
  await page.goto(`/projects/${projectId}`);
  await waitForResult(page);
  return projectId;
}

test('the first footage to leave the phone is one frame, after consent', async ({ page, user }) => {
  await openPickVideo(page, user);
  const sentPaths = recordSentPaths(page);
  await tapSubject(page);
  await expect(page.getByRole('checkbox')).toBeEnabled();
  expect(sentPaths).toEqual([]);
  await giveConsent(page);
  await waitForMaskPreview(page);
  expect(sentPaths).toEqual(['/mask-preview']);
});

test('without a plan, Create opens the Paywall and nothing is sent', async ({ page, user }) => {
  await user.signIn();
  const sentPaths = recordSentPaths(page);
  await page.goto('/create/pick');
  await tapSubject(page);
  await giveConsent(page);
  await clickButton(page, 'Next');
  await clickButton(page, 'Create');
  await expect(page).toHaveURL(/\/paywall$/);
  expect(sentPaths).toEqual([]);
});

test('a video that cannot be cut is uploaded only after a confirmation', async ({ page, user }) => {
  await openPickVideo(page, user);
  await user.setJobOutcome('copy');
  await chooseVideoFile(page, generateClip(6, 'mkv'));
  await continueToOptions(page);
  const sentPaths = recordSentPaths(page);
  await clickButton(page, 'Create');
  await expect(page.getByText('Upload the whole video?')).toBeVisible();
  expect(sentPaths).toEqual([]);
  await clickButton(page, 'Upload all of it');
  await waitForResult(page);
});

test('Delete removes the server’s files and the cached copy', async ({ page, user }) => {
  const projectId = await openResult(page, user);
  expect(await listPrivateFiles(page)).toContainEqual(expect.stringContaining('Whozit.mp4'));
  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete video');
  await expect(page.getByText('No videos yet')).toBeVisible();
  expect(await user.listStorageKeys(projectId)).toEqual([]);
  await expect.poll(() => listPrivateFiles(page)).toEqual([]);
});

test('a revoked session clears the cached result', async ({ page, user }) => {
  await openResult(page, user);
  await user.api.signOut();
  await page.reload();
  await expect(page).toHaveURL(/\/sign-in$/);
  await expect.poll(() => listPrivateFiles(page)).toEqual([]);
});

test('another account cannot open a result by its link', async ({ page, user }) => {
  const projectId = await openResult(page, user);
  await createTestUser(page).signIn();
  await page.goto(`/projects/${projectId}`);
  await expect(page.getByText('This video is gone')).toBeVisible();
});
