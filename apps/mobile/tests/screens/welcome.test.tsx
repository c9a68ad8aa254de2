import { screen } from 'expo-router/testing-library';

import { advanceTime, pressButton, renderApp, restartApp } from '../support/render-app';

async function declineAgeGate() {
  const app = await renderApp();
  await pressButton('I’m under 18');
  await pressButton('Yes, I’m under 18');
  return app;
}

test('a first launch opens Welcome', async () => {
  await renderApp();
  expect(screen).toHavePathname('/welcome');
});

test('confirming the age leads to Sign-in', async () => {
  await renderApp();
  await pressButton('I’m 18 or over');
  expect(screen).toHavePathname('/sign-in');
});

test('a link cannot skip the age gate', async () => {
  await renderApp(undefined, '/sign-in');
  expect(screen).toHavePathname('/welcome');
});

test('an unknown link offers a way back to Welcome', async () => {
  await renderApp(undefined, '/no-such-page');
  await pressButton('Go to Whozit');
  expect(screen).toHavePathname('/welcome');
});

test('Back leaves a legal page that a link opened', async () => {
  await renderApp(undefined, '/terms');
  await pressButton('Back');
  expect(screen).toHavePathname('/welcome');
});

test('a decline can be withdrawn before it is confirmed', async () => {
  await renderApp();
  await pressButton('I’m under 18');
  await pressButton('Go back');
  expect(screen).toHavePathname('/welcome');
});

test('a confirmed decline leaves nothing to press', async () => {
  await declineAgeGate();
  expect(screen.getByText('Whozit is for adults')).toBeVisible();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test.each(['/', '/welcome', '/sign-in', '/create/pick'])(
  'a decline still blocks %s after a restart',
  async (url) => {
    await restartApp(await declineAgeGate(), url);
    expect(screen).toHavePathname('/age-restricted');
  },
);

test('the demo moves from the tap to the question', async () => {
  await renderApp();
  expect(screen.getByText('Tap someone')).toBeVisible();
  await advanceTime(1700);
  expect(screen.getByText('Who’s that dancing?')).toBeVisible();
});
