import type { Page } from '@playwright/test';

import { clickButton } from '../support/actions';
import { generateClip } from '../support/clips';
import {
  chooseVideoFile,
  continueToOptions,
  createProject,
  dragSlider,
  getOption,
  openPickVideo,
  waitForResult,
} from '../support/create-flow';
import { expect, test } from '../support/fixtures';
import { inspectVideo } from '../support/inspect-video';

/** The browser's stand-in for the photo library downloads the video. */
async function saveToPhotos(page: Page): Promise<string> {
  await clickButton(page, 'Save to Photos');
  const download = page.waitForEvent('download');
  await clickButton(page, /^Allow/);
  return (await download).path();
}

test('acceptance check 7: Masked result', async ({ page, user }) => {
  await openPickVideo(page, user);
  await chooseVideoFile(page, generateClip(30));
  await dragSlider(page, 'Clip position', 77);
  await expect(page.getByText('Start 0:00.0')).toBeHidden();
  await continueToOptions(page);
  await getOption(page, 'Square').click();
  await createProject(page);
  await waitForResult(page);

  const times = Array.from({ length: 21 }, (_, index) => Math.min(index / 2, 9.98));
  const video = await inspectVideo(page, await saveToPhotos(page), times);
  expect(video.width).toBe(video.height);
  expect(video.durationSeconds).toBeCloseTo(10, 1);
  for (const { subjectShare, maskShare } of video.frames) {
    expect(subjectShare).toBe(0);
    expect(maskShare).toBeGreaterThan(0.05);
    expect(maskShare).toBeLessThan(0.2);
  }
  const { entitlement } = await user.api.getAccount();
  expect(entitlement).toMatchObject({ allowanceTotal: 10, allowanceUsed: 1 });
});

test('acceptance check 8: Game result', async ({ page, user }) => {
  await openPickVideo(page, user);
  await chooseVideoFile(page, generateClip(10));
  await continueToOptions(page);
  await getOption(page, 'Guessing game').click();
  await page.getByLabel('Question').fill('What is hiding here?');
  await createProject(page);
  await waitForResult(page);

  // Early and late in the question, the masked clip, the countdown and the reveal.
  const times = [0, 2.5, 3.1, 12.9, 13.5, 17.5, 18.1, 27.9];
  const video = await inspectVideo(page, await saveToPhotos(page), times);
  const parts = video.frames.map(({ subjectShare, cardShare }) => {
    if (subjectShare > 0) return 'uncovered';
    return cardShare > 0.02 ? 'card' : 'masked';
  });
  expect(video.durationSeconds).toBeCloseTo(28, 1);
  expect(parts).toEqual([
    'card',
    'card',
    'masked',
    'masked',
    'card',
    'card',
    'uncovered',
    'uncovered',
  ]);
  expect((await user.api.getAccount()).entitlement.allowanceUsed).toBe(1);
});

test('a failed project uses no allowance and reopens its draft', async ({ page, user }) => {
  await openPickVideo(page, user);
  await user.setJobOutcome('lost_track');
  await chooseVideoFile(page, generateClip(6));
  await continueToOptions(page);
  await createProject(page);

  await expect(page.getByText('No allowance used').last()).toBeVisible();
  expect((await user.api.getAccount()).entitlement.allowanceUsed).toBe(0);
  await clickButton(page, 'Try again');
  await expect(page.getByText('6.0 s')).toBeVisible();
});
