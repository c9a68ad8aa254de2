import { expect, type Page, type Route } from '@playwright/test';

import { clickButton, getButton } from './actions';
import type { TestUser } from './test-user';

export const UPLOAD_URL = '**/projects/*/source';

export const getOption = (page: Page, name: string) => page.getByRole('radio', { name });

export async function openPickVideo(page: Page, user: TestUser): Promise<void> {
  await user.signIn();
  await user.subscribe();
  await page.goto('/create/pick');
}

export async function chooseVideoFile(page: Page, videoPath: string): Promise<void> {
  await clickButton(page, 'Choose a video');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file…');
  await (await fileChooser).setFiles(videoPath);
}

/** Drags the slider called `name` sideways by `distance` pixels. */
export async function dragSlider(page: Page, name: string, distance: number): Promise<void> {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.hover();
  const box = await slider.boundingBox();
  if (!box) throw new Error(`The slider ${name} has no bounding box`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}

/** Taps a point of Select Target's frame; `x` and `y` are 0-1. */
export async function tapFrame(page: Page, x = 0.5, y = 0.5): Promise<void> {
  const image = getButton(page, 'Video frame').locator('img');
  await expect(image).toBeVisible();
  const box = await image.boundingBox();
  if (!box) throw new Error('The frame has no bounding box');
  await page.mouse.click(box.x + x * box.width, box.y + y * box.height);
}

export async function giveConsent(page: Page): Promise<void> {
  await page.getByRole('checkbox').click();
}

export async function waitForMaskPreview(page: Page): Promise<void> {
  await expect(page.getByText(/^(Whole subject|This is what gets hidden)$/)).toBeVisible();
}

/** Goes from Trim to Options, with a tap on the center of the frame. */
export async function continueToOptions(page: Page): Promise<void> {
  await clickButton(page, 'Next');
  await tapFrame(page);
  await giveConsent(page);
  await waitForMaskPreview(page);
  await clickButton(page, 'Next');
}

/** Presses Create and returns the new project's id. */
export async function createProject(page: Page): Promise<string> {
  await clickButton(page, 'Create');
  await page.waitForURL('**/projects/*');
  return new URL(page.url()).pathname.replace('/projects/', '');
}

export function dropAfterFirstChunk(route: Route): Promise<void> {
  const isFirstChunk = route.request().headers()['content-range']?.startsWith('bytes 0-');
  return isFirstChunk ? route.continue() : route.abort();
}

export async function waitForResult(page: Page): Promise<void> {
  await expect(getButton(page, 'Save to Photos')).toBeEnabled({ timeout: 240_000 });
}

/** Returns the path of every file in the browser stand-in for the app's private storage. */
export function listPrivateFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const paths: string[] = [];
    const directories = [{ path: '', handle: await navigator.storage.getDirectory() }];
    for (const directory of directories) {
      for await (const [name, handle] of directory.handle.entries()) {
        const path = `${directory.path}/${name}`;
        if (handle instanceof FileSystemDirectoryHandle) directories.push({ path, handle });
        else paths.push(path);
      }
    }
    return paths;
  });
}
