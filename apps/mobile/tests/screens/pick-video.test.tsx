import { act, screen } from 'expo-router/testing-library';

import { openPickVideo, openTrim } from '../support/create-flow';
import { advanceTime, pressButton, restartApp } from '../support/render-app';

test('acceptance check 5: Short source', async () => {
  await openPickVideo({ video: { durationSeconds: 4 } });
  await pressButton('Choose a video');
  expect(screen.getByText('That video is too short')).toBeVisible();
  expect(screen).toHavePathname('/create/pick');
});

test('a video of exactly 5 s is accepted', async () => {
  await openTrim({ video: { durationSeconds: 5 } });
  expect(screen).toHavePathname('/create/trim');
});

test('a refused video leaves no copy on the phone', async () => {
  const { services } = await openPickVideo({ video: { durationSeconds: 4 } });
  await pressButton('Choose a video');
  expect(services.media.files.listPaths()).toEqual([]);
});

test('a long video that cannot be cut is refused', async () => {
  await openPickVideo({ video: { durationSeconds: 31 * 60, bytes: new Uint8Array(64) } });
  await pressButton('Choose a video');
  expect(screen.getByText('That video is too big')).toBeVisible();
});

test('a video that the phone cannot decode is refused', async () => {
  const { services } = await openPickVideo();
  services.media.frames.extractThumbnails.mockRejectedValue(new Error('No decoder'));
  await pressButton('Choose a video');
  expect(screen.getByText('We couldn’t open that video')).toBeVisible();
});

test('a denied permission offers Settings', async () => {
  const { services } = await openPickVideo();
  services.media.picker.pickVideo.mockResolvedValue({ status: 'denied' });
  await pressButton('Choose a video');
  await pressButton('Open Settings');
  expect(services.media.openSettings).toHaveBeenCalledTimes(1);
});

test('a video that is still loading shows progress', async () => {
  const { services } = await openPickVideo();
  services.media.picker.pickVideo.mockReturnValue(new Promise(() => {}));
  await pressButton('Choose a video');
  expect(screen.getByRole('button', { name: 'Getting your video…' })).toBeBusy();
});

describe('a video that arrives late', () => {
  async function startSlowPick() {
    const app = await openPickVideo();
    const { pickVideo } = app.services.media.picker;
    const pickImmediately = pickVideo.getMockImplementation();
    pickVideo.mockImplementation(() =>
      new Promise((resolve) => setTimeout(resolve, 1000)).then(pickImmediately),
    );
    await pressButton('Choose a video');
    return app;
  }

  test('does not open Trim over another screen', async () => {
    await startSlowPick();
    await pressButton('Back');
    await advanceTime(1000);
    expect(screen).toHavePathname('/');
  });

  test('is removed if the session has ended', async () => {
    const { services, stores } = await startSlowPick();
    await act(() => stores.session.getState().expireSession());
    await advanceTime(1000);
    expect(services.media.files.listPaths()).toEqual([]);
  });
});

test('cancelling the picker keeps the previous video', async () => {
  const { services } = await openTrim();
  await pressButton('Back');
  services.media.picker.pickVideo.mockResolvedValue({ status: 'cancelled' });
  await pressButton('Choose a video');
  await pressButton('Continue with your last video');
  expect(screen).toHavePathname('/create/trim');
});

test('choosing another video removes the copy of the previous one', async () => {
  const { services } = await openTrim();
  await pressButton('Back');
  await pressButton('Choose a video');
  expect(services.media.files.listPaths()).toHaveLength(1);
});

test('a restart removes the copy of an abandoned video', async () => {
  const { services } = await restartApp(await openTrim());
  expect(services.media.files.listPaths()).toEqual([]);
});
