import { act, screen } from 'expo-router/testing-library';

import {
  dragTrim,
  fireAccessibilityAction,
  fireGesture,
  getPlayer,
  openTrim,
  setLayout,
  TRACK_WIDTH,
} from '../support/create-flow';
import { pressButton, renderSignedInApp } from '../support/render-app';

test('acceptance check 3: Trim lower limit', async () => {
  await openTrim();
  await dragTrim('end', -70);
  expect(screen.getByText('5.0 s')).toBeVisible();
  await dragTrim('start', 20);
  expect(screen.getByText('5.0 s')).toBeVisible();
});

test('acceptance check 4: Trim upper limit', async () => {
  await openTrim();
  await dragTrim('end', 200);
  expect(screen.getByText('25.0 s')).toBeVisible();
  expect(screen.getByText('End 0:25.0')).toBeVisible();
});

test('reaching a limit gives one haptic', async () => {
  const { services } = await openTrim();
  await dragTrim('end', 200);
  await dragTrim('selection', 20);
  expect(services.media.playHaptic.mock.calls).toEqual([['limit']]);
});

test('dragging the middle moves the selection', async () => {
  await openTrim();
  await dragTrim('selection', 124);
  expect(screen.getByText('Start 0:12.4')).toBeVisible();
  expect(screen.getByText('End 0:22.4')).toBeVisible();
});

test('a screen reader moves a handle by one second', async () => {
  await openTrim();
  await fireAccessibilityAction('Clip end', 'increment');
  expect(screen.getByLabelText('Clip end')).toHaveAccessibilityValue({ text: '0:11.0' });
});

test('one touch on the overview reaches the middle of a ten-minute source', async () => {
  await openTrim({ video: { durationSeconds: 600 } });
  await setLayout(screen.getByLabelText('Position in the whole video'), TRACK_WIDTH, 44);
  await fireGesture('trim-overview', { x: TRACK_WIDTH / 2 });
  expect(screen.getByText('Start 4:55.0')).toBeVisible();
});

test('handles keep their precision on a ten-minute source', async () => {
  await openTrim({ video: { durationSeconds: 600 } });
  await dragTrim('end', 2);
  expect(screen.getByText('10.3 s')).toBeVisible();
});

test('the preview loops the selection', async () => {
  await openTrim();
  await dragTrim('selection', 50);
  act(() => getPlayer().emit('timeUpdate', { currentTime: 15.05 }));
  expect(getPlayer().currentTime).toBe(5);
});

test('playback continues after a drag', async () => {
  await openTrim();
  await dragTrim('end', 10);
  expect(getPlayer()).toMatchObject({
    playing: true,
    scrubbingModeOptions: { scrubbingModeEnabled: false },
  });
});

test('the preview stops behind the next screen', async () => {
  await openTrim();
  const player = getPlayer();
  await pressButton('Next');
  expect(player.playing).toBe(false);
});

test.each(['trim', 'target', 'options'])(
  '/create/%s without a video opens Pick Video',
  async (step) => {
    await renderSignedInApp({ initialUrl: `/create/${step}` });
    expect(screen).toHavePathname('/create/pick');
  },
);
