import type { Page, Route } from '@playwright/test';

import { clickButton } from '../support/actions';
import { generateClip } from '../support/clips';
import {
  chooseVideoFile,
  continueToOptions,
  createProject,
  dropAfterFirstChunk,
  openPickVideo,
  UPLOAD_URL,
  waitForResult,
} from '../support/create-flow';
import { expect, test } from '../support/fixtures';

/** The start offset of every chunk that the app sends. */
function recordChunkOffsets(page: Page): number[] {
  const offsets: number[] = [];
  page.on('request', (request) => {
    const range = /^bytes (\d+)-/.exec(request.headers()['content-range'] ?? '');
    if (range) offsets.push(Number(range[1]));
  });
  return offsets;
}

test.beforeEach(async ({ page, user }) => {
  await openPickVideo(page, user);
  await user.setJobOutcome('copy');
  await chooseVideoFile(page, generateClip(25));
  await continueToOptions(page);
});

for (const [trigger, resumeUpload] of Object.entries({
  Retry: (page: Page) => clickButton(page, 'Retry'),
  'a restart': (page: Page) => page.reload(),
})) {
  test(`a paused upload resumes from the confirmed byte after ${trigger}`, async ({
    page,
    user,
  }) => {
    await page.route(UPLOAD_URL, dropAfterFirstChunk);
    const projectId = await createProject(page);
    await expect(page.getByText('Upload paused')).toBeVisible();
    const { confirmedBytes } = await user.api.getProject(projectId);
    expect(confirmedBytes).toBeGreaterThan(0);

    await page.unroute(UPLOAD_URL);
    const offsets = recordChunkOffsets(page);
    await resumeUpload(page);
    await waitForResult(page);
    expect(offsets[0]).toBe(confirmedBytes);
  });
}

test('a chunk whose response is lost is not sent again', async ({ page }) => {
  const loseResponse = (route: Route) => route.fetch().then(() => route.abort());
  await page.route(UPLOAD_URL, loseResponse, { times: 1 });
  const offsets = recordChunkOffsets(page);
  await createProject(page);
  await waitForResult(page);
  expect(offsets.filter((offset) => offset === 0)).toHaveLength(1);
});
