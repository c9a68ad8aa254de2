import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProvider } from '@/stores/context';
import { createStores } from '@/stores/create-stores';

import { createTestDevice, type AccountOptions, type TestDevice } from './test-device';

/** Advances the fake timers and lets pending promises settle. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function setAirplaneMode(device: TestDevice, isEnabled: boolean) {
  act(() => device.setAirplaneMode(isEnabled));
  return advanceTime();
}

/** Launches the whole app, with its real routes and stores, on a test device. */
export async function renderApp(device = createTestDevice(), initialUrl = '/') {
  const stores = createStores(device.services);
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProvider services={device.services} stores={stores}>
        {children}
      </AppProvider>
    ),
  });
  await advanceTime();
  await advanceTime();
  return { ...device, stores };
}

/** `account` is the server's record, which a test may change. The default plan is active. */
export async function renderSignedInApp({
  initialUrl,
  ...options
}: AccountOptions & { initialUrl?: string } = {}) {
  const device = createTestDevice();
  const account = device.storeSession(options);
  return { ...(await renderApp(device, initialUrl)), account };
}

export function restartApp(device: TestDevice, initialUrl?: string) {
  screen.unmount();
  return renderApp(device, initialUrl);
}
