import type { Page } from '@playwright/test';

import { copySampleVideo } from '../../scripts/copy-sample-video';
import { clickButton, getButton } from '../support/actions';
import { generateClip } from '../support/clips';
import {
  chooseVideoFile,
  continueToOptions,
  createProject,
  dragSlider,
  dropAfterFirstChunk,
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

async function waitForThumbnails(page: Page): Promise<void> {
  await expect(page.locator('[data-testid="filmstrip"][aria-busy="true"]:visible')).toHaveCount(0);
}

/** Opens Select Target on the middle of the sample, where the rabbit stands in the open. */
async function openRabbitFrame(page: Page): Promise<void> {
  await clickButton(page, 'Next');
  await dragSlider(page, 'Frame', 0);
}

async function tapRabbit(page: Page): Promise<void> {
  await tapFrame(page, 0.36, 0.55);
}

async function chooseSample(page: Page): Promise<void> {
  await clickButton(page, 'Choose a video');
  await clickButton(page, /Use the sample video/);
  await clickButton(page, 'Pause');
}

test.beforeAll(() => copySampleVideo());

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
  await tapFrame(page, 0.7, 0.9);
  await giveConsent(page);
  await expect(page.getByText('Nothing found there')).toBeVisible();
  await capture('target-nothing-found');
  await tapRabbit(page);
  await capture('target-tapped');
  await clickButton(page, 'About these rules');
  await capture('target-rules');
  await clickButton(page, 'Got it');
  await giveConsent(page);
  await waitForMaskPreview(page);
  await capture('target-mask');

  await clickButton(page, 'Next');
  await capture('options-masked');
  await getOption(page, 'Guessing game').click();
  await clickButton(page, 'Create');
  await capture('options-empty-question');
  await page.getByLabel('Question').fill('Who just woke up?');
  await getOption(page, 'Square').click();
  await capture('options-game');
  await clickButton(page, /^Countdown/);
  await capture('options-countdown');
  await clickButton(page, 'Done');

  await createProject(page);
  await expect(page.getByRole('progressbar', { name: 'Tracking' }).last()).toBeVisible();
  await capture('processing-tracking');
  await waitForResult(page);
  await clickButton(page, 'Pause');
  await capture('result-game-question');
  await clickButton(page, 'Go to Masked');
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
  await waitForThumbnails(page);
  await capture('trim-long-source');
  await dragSlider(page, 'Clip end', -100);
  await capture('trim-minimum');
  await dragSlider(page, 'Clip end', 160);
  await capture('trim-maximum');
});

test('Pick Video when denied, over the limit and loading', async ({ page, user, capture }) => {
  await openPickVideo(page, user);
  await clickButton(page, 'Choose a video');
  await clickButton(page, /Refuse photo access/);
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await capture('pick-denied');

  // Encoding 31 real minutes would take longer than all other captures together.
  await page.evaluate(() => {
    Object.defineProperty(HTMLMediaElement.prototype, 'duration', { value: 31 * 60 });
  });
  await chooseVideoFile(page, generateClip(6, 'mkv'));
  await expect(page.getByText('That video is too big')).toBeVisible();
  await capture('pick-too-large');

  await page.route('**/sample-video.mp4', () => undefined);
  await clickButton(page, 'Choose a video');
  await clickButton(page, /Use the sample video/);
  await capture('pick-loading');
});

test('Options and upload states', async ({ page, context, user, capture }) => {
  await openPickVideo(page, user);
  await chooseSample(page);
  await openRabbitFrame(page);
  await tapRabbit(page);
  await giveConsent(page);
  await waitForMaskPreview(page);
  await clickButton(page, 'Next');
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
  await clickButton(page, 'Create');
  await expect(page.getByText('Finish current video first')).toBeVisible();
  await capture('options-in-progress');
  await user.api.deleteProject(runningProjectId);
  await expect(getButton(page, 'Create')).toBeEnabled();

  await page.route(UPLOAD_URL, dropAfterFirstChunk);
  await createProject(page);
  await capture('processing-uploading');
  await expect(page.getByText('Upload paused')).toBeVisible();
  await capture('processing-paused');
  await clickButton(page, 'Cancel');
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
  await clickButton(page, 'Next');
  await capture('options-no-allowance');
  await clickButton(page, 'See plans');
  await expect(page.getByText('Your current plan')).toBeVisible();
  await capture('paywall-subscribed');
});

test('Options with a video that cannot be cut', async ({ page, user, capture }) => {
  await openPickVideo(page, user);
  await chooseVideoFile(page, generateClip(6, 'mkv'));
  await continueToOptions(page);
  await clickButton(page, 'Create');
  await expect(page.getByText('Upload the whole video?')).toBeVisible();
  await capture('options-whole-upload');
});
