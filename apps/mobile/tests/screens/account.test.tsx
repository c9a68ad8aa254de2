import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { buildProject } from '@dev/in-memory-server/records';
import { HttpError } from '@dev/in-memory-server/route';

import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  setAirplaneMode,
  typeText,
} from '../support/render-app';
import { TEST_EMAIL } from '../support/test-device';

async function openAccount() {
  const app = await renderSignedInApp({
    allowanceUsed: 2,
    projects: [buildProject(), buildProject()],
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  await advanceTime();
  return app;
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

async function deleteAccount() {
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
}

async function revokeSession({ server }) {
  server.state.emailsByToken.clear();
  await pressButton('Manage subscription');
}

test('it shows the email, sign-in method and usage', async () => {
  await openAccount();
  expect(screen.getByText(TEST_EMAIL)).toBeVisible();
  expect(screen.getByText('Signs in with an emailed code')).toBeVisible();
  expect(screen.getByText('2 of 10 used')).toBeVisible();
});

test('a change made in the store’s settings shows at once', async () => {
  const { answerDialog } = await openAccount();
  answerDialog.mockResolvedValue('grace');
  await pressButton('Manage subscription');
  expect(screen.getByText('Payment due')).toBeVisible();
});

test('a sheet explains how videos are kept', async () => {
  await openAccount();
  await pressButton('How videos are kept');
  await advanceTime(100);
  expect(screen.getByText('Finished videos last 30 days')).toBeOnTheScreen();
});

test('signing out revokes the session', async () => {
  const { server } = await openAccount();
  await signOut();
  expect(server.state.emailsByToken.size).toBe(0);
});

test('signing out works offline', async () => {
  await setAirplaneMode(await openAccount(), true);
  await signOut();
  expect(screen).toHavePathname('/welcome');
});

test('a 401 leads to Sign-in with an explanation', async () => {
  await revokeSession(await openAccount());
  expect(screen).toHavePathname('/sign-in');
  expect(screen.getByText(/Your session ended/)).toBeVisible();
});

test.each([
  ['sign-out', signOut],
  ['account deletion', deleteAccount],
  ['a 401', revokeSession],
])('%s leaves no token, row or file on the phone', async (_name, endSession) => {
  const app = await openAccount();
  const { files } = app.services.media;
  expect(files.listPaths()).toHaveLength(2);

  await endSession(app);

  expect(app.secrets.size).toBe(0);
  expect(files.listPaths()).toEqual([]);
  expect(
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(app.account.user.id)),
  ).toEqual([]);
});

describe('deleting the account', () => {
  test('acceptance check 11: Delete account', async () => {
    const app = await openAccount();
    await deleteAccount();
    expect(screen).toHavePathname('/welcome');

    await pressButton('I’m 18 or over');
    await typeText('Email', TEST_EMAIL);
    await pressButton('Email me a code');
    await typeText('6-digit code', app.getPrintedCode());
    expect(screen.getByText('No videos yet')).toBeVisible();
  });

  test.each(['', 'delete', 'DELET'])('"%s" does not enable the button', async (text) => {
    await openAccount();
    await pressButton('Delete account');
    await typeText('Type DELETE to confirm', text);
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('it says to cancel billing in the store', async () => {
    await openAccount();
    await pressButton('Delete account');
    expect(screen.getByText(/cancel it in your store settings/)).toBeVisible();
  });

  test('a failure is shown and keeps the session', async () => {
    const { server, secrets } = await openAccount();
    server.interceptors['DELETE /account'] = () => Promise.reject(new HttpError(500, 'internal'));
    await deleteAccount();
    expect(screen.getByText(/Something went wrong on our side/)).toBeVisible();
    expect(secrets.size).toBe(1);
  });

  test('it is unavailable offline', async () => {
    await setAirplaneMode(await openAccount(), true);
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });
});
