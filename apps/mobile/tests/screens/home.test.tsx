import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { buildProject, buildResult } from '@dev/in-memory-server/records';
import { HttpError } from '@dev/in-memory-server/route';

import {
  advanceTime,
  pressButton,
  renderApp,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
} from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const getRowLabels = () =>
  screen
    .getAllByRole('button', { name: /Masked only|Guessing game/ })
    .map((row) => row.props.accessibilityLabel);

function renderWithListInterceptor(interceptor) {
  const device = createTestDevice();
  device.storeSession({ projects: [buildProject()] });
  device.server.interceptors['GET /projects'] = interceptor;
  return renderApp(device);
}

test('acceptance check 1: Empty list', async () => {
  await renderSignedInApp({ state: 'none' });
  expect(screen.getByText('No videos yet')).toBeVisible();
  expect(screen.getByText('0 videos left')).toBeVisible();
});

test('acceptance check 10: Expiry', async () => {
  const { services } = await renderSignedInApp({
    projects: [buildProject({ result: buildResult(31) })],
  });
  await pressButton('Masked clip, Masked only · Square 1:1, Expired');
  expect(screen.queryByRole('button', { name: /Save|Share/ })).toBeNull();
  expect(services.media.files.downloadFile).not.toHaveBeenCalled();
});

test.each(['New video', 'Start a video'])('"%s" opens Pick Video', async (name) => {
  await renderSignedInApp();
  await pressButton(name);
  expect(screen).toHavePathname('/create/pick');
});

test('rows are newest first, with mode, shape, status and days left', async () => {
  await renderSignedInApp({
    projects: [
      buildProject({ createdAt: '2020-01-01T00:00:00Z', result: buildResult(29) }),
      buildProject({ mode: 'game', question: 'Who?', shape: 'tall', status: 'failed' }),
    ],
  });
  expect(getRowLabels()).toEqual([
    'Who?, Guessing game · Tall 9:16, Failed, No allowance used',
    'Masked clip, Masked only · Square 1:1, Ready, 1 day left',
  ]);
});

test.each([
  ['trial', 'Free trial', '7 videos left'],
  ['active', 'Monthly plan', '7 videos left'],
  ['grace', 'Payment due', '7 videos left'],
  ['expired', 'Plan ended', '0 videos left'],
])('the header shows the state %s', async (state, planLabel, allowanceLabel) => {
  await renderSignedInApp({ state, allowanceUsed: 3 });
  expect(screen.getByText(planLabel)).toBeVisible();
  expect(screen.getByText(allowanceLabel)).toBeVisible();
});

test('skeletons show until the list arrives', async () => {
  await renderWithListInterceptor(() => new Promise(() => {}));
  expect(screen.getByLabelText('Loading your videos')).toBeVisible();
});

test('a failed load can be retried', async () => {
  await renderWithListInterceptor(jest.fn().mockRejectedValueOnce(new HttpError(500, 'internal')));
  await pressButton('Try again');
  expect(getRowLabels()).toHaveLength(1);
});

test('pulling down fetches new rows', async () => {
  const { account } = await renderSignedInApp();
  account.projects.push(buildProject());
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(getRowLabels()).toHaveLength(1);
});

test('a thumbnail is downloaded with the session token', async () => {
  const { services } = await renderSignedInApp({ projects: [buildProject()] });
  const [, request] = services.media.files.downloadFile.mock.calls[0];
  expect(request.headers.Authorization).toMatch(/^Bearer .+/);
  expect(screen.getByTestId('project-thumbnail')).toBeOnTheScreen();
});

test('500 projects mount, and download thumbnails for, only the first rows', async () => {
  const { services } = await renderSignedInApp({
    projects: Array.from({ length: 500 }, () => buildProject()),
  });
  expect(getRowLabels().length).toBeLessThan(30);
  expect(services.media.files.downloadFile.mock.calls.length).toBeLessThan(30);
});

describe('live status', () => {
  async function renderRunningProject() {
    const project = buildProject({ status: 'queued' });
    const app = await renderSignedInApp({ projects: [project] });
    async function publish(changes) {
      act(() => app.server.updateProject(project, changes));
      await advanceTime();
    }
    return { ...app, publish };
  }

  test('a row shows the published progress', async () => {
    const { publish } = await renderRunningProject();
    await publish({ status: 'tracking', progress: 0.4 });
    expect(screen.getByRole('progressbar', { name: 'Tracking' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  test('a finished project updates the allowance', async () => {
    const { publish, account } = await renderRunningProject();
    account.entitlement.allowanceRemaining = 9;
    await publish({ status: 'ready', result: buildResult() });
    expect(screen.getByText('9 videos left')).toBeVisible();
  });

  test('the socket is open only while a project runs', async () => {
    const { publish, server } = await renderRunningProject();
    expect(server.countOpenSockets()).toBe(1);
    await publish({ status: 'failed', failureCode: 'lost_track' });
    expect(server.countOpenSockets()).toBe(0);
  });
});

describe('offline', () => {
  test('a restart shows the cached rows, thumbnails and allowance under a banner', async () => {
    const app = await renderSignedInApp({ projects: [buildProject()] });
    await setAirplaneMode(app, true);
    await restartApp(app);
    expect(screen.getByText('You’re offline')).toBeVisible();
    expect(screen.getByText('10 videos left')).toBeVisible();
    expect(screen.getByTestId('project-thumbnail')).toBeOnTheScreen();
  });

  test('a cached row expires and loses its files', async () => {
    const app = await renderSignedInApp({ projects: [buildProject({ result: buildResult(29) })] });
    await setAirplaneMode(app, true);
    jest.setSystemTime(Date.now() + 2 * 86_400_000);
    await restartApp(app);
    expect(screen.getByText('Expired')).toBeVisible();
    expect(app.services.media.files.listPaths()).toEqual([]);
  });

  test('reconnecting refreshes the list', async () => {
    const app = await renderSignedInApp();
    await setAirplaneMode(app, true);
    app.account.projects.push(buildProject());
    await setAirplaneMode(app, false);
    expect(getRowLabels()).toHaveLength(1);
  });
});

test('an unknown link offers a way back to Home', async () => {
  await renderSignedInApp({ initialUrl: '/no-such-page' });
  await pressButton('Go to Whozit');
  expect(screen).toHavePathname('/');
});

test('a rendering error shows the error screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderSignedInApp({ projects: [buildProject({ shape: 'unknown' })] });
  expect(screen.getByText('Something went wrong')).toBeVisible();
  consoleError.mockRestore();
});
