import { fireEvent, screen } from 'expo-router/testing-library';

import { setFakeStoreState } from '@dev/billing/fake-store';
import { HttpError } from '@dev/in-memory-server/route';

import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
} from '../support/render-app';

async function openPaywall(storeState = 'none') {
  await setFakeStoreState(storeState);
  const app = await renderSignedInApp({ state: 'none' });
  await pressButton('See plans');
  return app;
}

test('each plan shows its price, allowance and trial', async () => {
  await openPaywall();
  const [monthly, yearly] = screen.getAllByRole('radio');
  expect(monthly).toHaveTextContent(/\$4\.99.*10 videos a month.*7 days free, with 3 videos/);
  expect(yearly).toHaveTextContent(/\$39\.99.*150 videos a year.*7 days free, with 3 videos/);
});

test('the renewal terms follow the selected plan', async () => {
  await openPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /Yearly/ }));
  expect(screen.getByText(/Free for 7 days, then \$39\.99 a year\. Renews/)).toBeVisible();
});

test('a former subscriber is offered no trial', async () => {
  await openPaywall('expired');
  expect(screen.getAllByText('No free trial')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('a subscriber cannot buy the current plan again', async () => {
  await renderSignedInApp({ initialUrl: '/paywall' });
  await advanceTime();
  fireEvent.press(screen.getByRole('radio', { name: /Your current plan/ }));
  expect(screen.getByRole('button', { name: 'Already subscribed' })).toBeDisabled();
});

test('a purchase entitles the account to the selected plan and closes the Paywall', async () => {
  const { account } = await openPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /Yearly/ }));
  await pressButton('Start free trial');
  expect(account.entitlement).toMatchObject({ state: 'trial', plan: 'yearly' });
  expect(screen).toHavePathname('/');
});

test('a purchase that ends after the Paywall was closed leaves the current screen open', async () => {
  const { answerDialog } = await openPaywall();
  let answer;
  answerDialog.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await pressButton('Start free trial');
  await pressButton('Close');
  await pressButton('New video');
  answer('confirm');
  await advanceTime();
  expect(screen).toHavePathname('/create/pick');
});

test('the button is busy while the store works', async () => {
  const { answerDialog } = await openPaywall();
  answerDialog.mockReturnValue(new Promise(() => {}));
  await pressButton('Start free trial');
  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeBusy();
});

test.each([
  [null, 'Purchase cancelled. You weren’t charged.'],
  ['pending', 'Waiting for approval'],
])('the store answer %s is explained', async (answer, message) => {
  const { answerDialog } = await openPaywall();
  answerDialog.mockResolvedValue(answer);
  await pressButton('Start free trial');
  expect(screen.getByText(message)).toBeVisible();
});

test('a pending purchase applies at the first launch after its approval', async () => {
  const app = await openPaywall();
  app.answerDialog.mockResolvedValue('pending');
  await pressButton('Start free trial');
  await setFakeStoreState('active');
  await restartApp(app);
  expect(screen.getByText('Monthly plan')).toBeVisible();
});

test('a purchase that the server missed is sent again at launch', async () => {
  const app = await openPaywall();
  app.server.interceptors['POST /entitlements/verify'] = jest
    .fn()
    .mockRejectedValueOnce(new HttpError(503, 'service_unavailable'));
  await pressButton('Start free trial');
  await restartApp(app);
  expect(screen.getByText('Free trial')).toBeVisible();
});

test('another account’s subscription on this phone is not taken without Restore', async () => {
  const { account } = await openPaywall('active');
  expect(account.entitlement.state).toBe('none');
});

test('Restore entitles the account', async () => {
  await openPaywall('active');
  await pressButton('Restore');
  expect(screen.getByText('Monthly plan')).toBeVisible();
});

test.each(['none', 'expired'])(
  'Restore finds nothing in the store state %s',
  async (storeState) => {
    await openPaywall(storeState);
    await pressButton('Restore');
    expect(screen.getByText('Nothing to restore')).toBeVisible();
  },
);

test('nothing can be bought until the plans have loaded', async () => {
  await openPaywall('stalled');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('an unreachable store can be retried', async () => {
  await openPaywall('unreachable');
  await setFakeStoreState('none');
  await pressButton('Retry');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('a device without a store is told so, with no Retry', async () => {
  await openPaywall('unsupported');
  expect(screen.getByText('Plans aren’t sold on this device')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('nothing can be bought offline', async () => {
  await setAirplaneMode(await openPaywall(), true);
  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeDisabled();
});
