import type { Page } from '@playwright/test';

import { generateClip } from '../support/clips';
import {
  chooseVideoFile,
  createProject,
  dragSlider,
  dropAfterFirstChunk,
  getButton,
  getOption,
  giveConsent,
  openPickVideo,
  tapFrame,
  UPLOAD_URL,
  waitForMaskPreview,
  waitForResult,
} from '../support/create-flow';
import { expect, test } from '../support/fixtures';
import { seedProject, seedReadyProject } from '../support/seed-project';

/** Waits for the eight thumbnails of each filmstrip. */
async function waitForThumbnails(page: Page, filmstripCount = 1): Promise<void> {
  await expect(page.locator('img[src^="data:"]:visible')).toHaveCount(8 * filmstripCount);
}

/** Opens Select Target on the middle of the sample, where the rabbit stands in the open. */
async function openRabbitFrame(page: Page): Promise<void> {
  await getButton(page, 'Next').click();
  await dragSlider(page, 'Frame', 0);
}

async function tapRabbit(page: Page): Promise<void> {
  await tapFrame(page, 0.36, 0.55);
}

async function chooseSample(page: Page): Promise<void> {
  await getButton(page, 'Choose a video').click();
  await getButton(page, /Use the sample video/).click();
  await getButton(page, 'Pause').click();
}

test('the sample, from Pick Video to a game', async ({ page, user, capture }) => {
  await openPickVideo(page, user);
  await expect(getButton(page, 'Choose a video')).toBeVisible();
  await capture('pick');
  await chooseSample(page);
  await waitForThumbnails(page);
  await capture('trim');

  await openRabbitFrame(page);
  await waitForThumbnails(page);
  await capture('target-no-tap');
  await tapRabbit(page);
  await capture('target-tapped');
  await getButton(page, 'About these rules').click();
  await capture('target-rules');
  await getButton(page, 'Got it').click();
  await giveConsent(page);
  await waitForMaskPreview(page);
  await capture('target-mask');

  await getButton(page, 'Next').click();
  await capture('options-masked');
  await getOption(page, 'Guessing game').click();
  await getButton(page, 'Create').click();
  await capture('options-empty-question');
  await page.getByLabel('Question').fill('Who just woke up?');
  await getOption(page, 'Square').click();
  await capture('options-game');
  await getButton(page, /^Countdown/).click();
  await capture('options-countdown');
  await getButton(page, 'Done').click();

  await createProject(page);
  await expect(page.getByRole('progressbar', { name: 'Tracking' }).last()).toBeVisible();
  await capture('processing-tracking');
  await waitForResult(page);
  await getButton(page, 'Pause').click();
  await capture('result-game-question');
  await getButton(page, 'Go to Masked').click();
  await capture('result-game');
});

test('Pick Video and Trim states', async ({ page, user, capture }) => {
  await openPickVideo(page, user);
  await chooseVideoFile(page, generateClip(4));
  await expect(page.getByText('That video is too short')).toBeVisible();
  await capture('pick-too-short');
  await chooseVideoFile(page, __filename);
  await expect(page.getByText('We couldn’t open that video')).toBeVisible();
  await capture('pick-unreadable');
  await chooseVideoFile(page, generateClip(90));
  await dragSlider(page, 'Position in the whole video', 0);
  await capture('trim-loading');
  await waitForThumbnails(page, 2);
  await capture('trim-long-source');
  await dragSlider(page, 'Clip end', -100);
  await capture('trim-minimum');
  await dragSlider(page, 'Clip end', 160);
  await capture('trim-maximum');
});

test('Options and upload states', async ({ page, context, user, capture }) => {
  await openPickVideo(page, user);
  await chooseSample(page);
  await openRabbitFrame(page);
  await tapRabbit(page);
  await giveConsent(page);
  await waitForMaskPreview(page);
  await getButton(page, 'Next').click();
  await getOption(page, 'Tall').click();
  await getOption(page, 'Yellow').click();
  await getOption(page, 'Guessing game').click();
  await page
    .getByLabel('Question')
    .fill('Who finally crawled out of bed after sleeping through three alarms this morning?');
  await context.setOffline(true);
  await capture('options-offline');
  await context.setOffline(false);

  await user.setJobOutcome('hold_tracking');
  const runningProjectId = await seedProject(user);
  await getButton(page, 'Create').click();
  await expect(page.getByText('Finish current video first')).toBeVisible();
  await capture('options-in-progress');
  await user.api.deleteProject(runningProjectId);
  await expect(getButton(page, 'Create')).toBeEnabled();

  await page.route(UPLOAD_URL, dropAfterFirstChunk);
  await createProject(page);
  await capture('processing-uploading');
  await expect(page.getByText('Upload paused')).toBeVisible();
  await capture('processing-paused');
  await getButton(page, 'Cancel').click();
  await capture('processing-cancel');

  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('users', { recursive: true }),
  );
  await page.reload();
  await expect(getButton(page, 'Choose it again')).toBeVisible();
  await capture('processing-source-missing');
});

test('Options without allowance', async ({ page, user, capture }) => {
  await user.signIn();
  await user.subscribe('trial');
  const { entitlement } = await user.api.getAccount();
  for (let index = 0; index < entitlement.allowanceTotal; index++) await seedReadyProject(user);
  await page.goto('/create/pick');
  await chooseSample(page);
  await openRabbitFrame(page);
  await tapRabbit(page);
  await giveConsent(page);
  await capture('target-no-allowance');
  await getButton(page, 'Next').click();
  await capture('options-no-allowance');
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
  await getButton(page, 'Save to Photos').click();
  await getButton(page, 'Don’t allow').click();
  await capture('result-permission-denied');
  await getButton(page, 'Open Settings').click();
  await getButton(page, /^Allow/).click();
  await getButton(page, 'Save to Photos').click();
  await capture('result-saved');
  await context.setOffline(true);
  await capture('result-offline-cached');
  await context.setOffline(false);
  await getButton(page, 'Delete').click();
  await capture('result-delete');

  await user.backdateProject(projectId, 31);
  await page.reload();
  await expect(getButton(page, 'New video')).toBeVisible();
  await capture('result-expired');
});
