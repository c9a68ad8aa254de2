import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { HttpError } from '@dev/in-memory-server/route';
import { buildProject, buildResult } from '@dev/in-memory-server/records';

import { fireAccessibilityAction, getPlayer } from '../support/create-flow';
import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  setAirplaneMode,
} from '../support/render-app';

function navigateToProject(projectId: string) {
  act(() => router.push(`/projects/${projectId}`));
  return advanceTime();
}

/** `prepare` runs on Home, before Result opens. */
async function openResult(fields = {}, prepare = async (_app) => {}) {
  const project = buildProject(fields);
  const app = await renderSignedInApp({ projects: [project] });
  await prepare(app);
  await navigateToProject(project.id);
  return { ...app, project, media: app.services.media };
}

function getResultDownloads(media) {
  return media.files.downloadFile.mock.calls.filter(([, { url }]) => url.endsWith('/result'));
}

describe('private preview', () => {
  test('the result plays from the private cache', async () => {
    const { project, account } = await openResult();
    expect(getPlayer()).toMatchObject({
      playing: true,
      uri: `file:///cache/users/${account.user.id}/projects/${project.id}/Whozit.mp4`,
    });
  });

  test('the download carries the session token', async () => {
    const { media, secrets } = await openResult();
    const { token } = JSON.parse(secrets.get('session.v1'));
    expect(getResultDownloads(media)[0][1].headers).toEqual({ Authorization: `Bearer ${token}` });
  });

  test('nothing reaches Photos until Save', async () => {
    const { media } = await openResult();
    expect(media.photoLibrary.saveVideo).not.toHaveBeenCalled();
    await pressButton('Save to Photos');
    expect(media.photoLibrary.saveVideo).toHaveBeenCalledWith(getPlayer().uri);
  });

  test('a denied permission offers Settings', async () => {
    const { media } = await openResult();
    media.photoLibrary.saveVideo.mockResolvedValue('denied');
    await pressButton('Save to Photos');
    await pressButton('Open Settings');
    expect(media.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a failed save is shown', async () => {
    const { media } = await openResult();
    media.photoLibrary.saveVideo.mockRejectedValue(new Error('Disk full'));
    await pressButton('Save to Photos');
    expect(screen.getByText('The video wasn’t saved')).toBeVisible();
  });

  test('Share passes the local file', async () => {
    const { media } = await openResult();
    await pressButton('Share');
    expect(media.shareVideo).toHaveBeenCalledWith(getPlayer().uri);
  });

  test('the expiry date is shown', async () => {
    const { project } = await openResult();
    expect(screen.getByText(format(project.result.expiresAt, 'MMM d'))).toBeVisible();
  });
});

describe('player', () => {
  test('a game has a shortcut to its reveal', async () => {
    const result = { ...buildResult(), durationSec: 28 };
    await openResult({ mode: 'game', question: 'Who?', countdownSec: 5, result });
    await pressButton('Go to Reveal');
    expect(getPlayer().currentTime).toBeCloseTo(18, 0);
  });

  test('it can be paused and muted', async () => {
    await openResult();
    await pressButton('Pause');
    await pressButton('Mute');
    expect(getPlayer()).toMatchObject({ playing: false, muted: true });
  });

  test('a screen reader can seek', async () => {
    await openResult();
    await fireAccessibilityAction('Playback position', 'increment');
    expect(getPlayer().currentTime).toBe(2);
  });
});

describe('download', () => {
  test('a failure can be retried', async () => {
    await openResult({}, async ({ services }) => {
      services.media.files.downloadFile.mockRejectedValueOnce(new Error('Connection lost'));
    });
    await pressButton('Retry');
    expect(getPlayer().playing).toBe(true);
  });

  test('offline without a copy, Save is disabled', async () => {
    await openResult({}, (app) => setAirplaneMode(app, true));
    expect(screen.getByText(/isn’t on your phone yet/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeDisabled();
  });

  test('offline with a copy, the result plays', async () => {
    const app = await openResult();
    await pressButton('Back');
    await setAirplaneMode(app, true);
    await navigateToProject(app.project.id);
    expect(getPlayer().playing).toBe(true);
  });

  test('an expired result offers none', async () => {
    const { media } = await openResult({ status: 'expired' });
    expect(screen.getByRole('heading', { name: 'Expired' })).toBeVisible();
    expect(getResultDownloads(media)).toEqual([]);
  });

  test('an unknown project is reported as gone', async () => {
    await renderSignedInApp({ initialUrl: `/projects/${crypto.randomUUID()}` });
    expect(screen.getByText('This video is gone')).toBeVisible();
  });
});

describe('delete', () => {
  test('it asks first', async () => {
    const { account } = await openResult();
    await pressButton('Delete');
    await pressButton('Keep it');
    expect(account.projects).toHaveLength(1);
  });

  test('it removes the project and its cached files', async () => {
    const { account, media } = await openResult();
    await pressButton('Delete');
    await pressButton('Delete video');
    expect(account.projects).toEqual([]);
    expect(media.files.listPaths()).toEqual([]);
    expect(screen).toHavePathname('/');
  });

  test('a failure is shown', async () => {
    const { server } = await openResult();
    server.interceptors['DELETE /projects/:id'] = () =>
      Promise.reject(new HttpError(500, 'internal'));
    await pressButton('Delete');
    await pressButton('Delete video');
    expect(screen.getByText(/That didn’t work/)).toBeVisible();
  });
});
