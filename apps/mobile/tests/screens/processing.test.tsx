import { AxiosError } from 'axios';
import { act, screen } from 'expo-router/testing-library';
import { buildProject, buildResult } from '@dev/in-memory-server/records';
import { HttpError } from '@dev/in-memory-server/route';

import { CHUNK_BYTES } from '@/services/resumable-upload';

import { createProject, getRequests, openOptions } from '../support/create-flow';
import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
} from '../support/render-app';

const UPLOAD_ROUTE = 'PUT /projects/:id/source';
const STATUS_ROUTE = 'GET /projects/:id';
const RETRY_PERIOD_MS = 6000;

function updateProject(app, project, changes) {
  act(() => app.server.updateProject(project, changes));
  return advanceTime();
}

async function openProject(fields) {
  const project = buildProject(fields);
  const app = await renderSignedInApp({
    projects: [project],
    initialUrl: `/projects/${project.id}`,
  });
  return { ...app, project };
}

/** Confirms the first of three chunks, then drops every request until `restoreConnection`. */
async function interruptUpload() {
  const app = await openOptions({ video: { packetBytes: 12_000 } });
  app.server.interceptors[UPLOAD_ROUTE] = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new AxiosError('Network Error'));
  await pressButton('Create');
  await advanceTime(RETRY_PERIOD_MS);
  function restoreConnection() {
    delete app.server.interceptors[UPLOAD_ROUTE];
    app.server.requests.length = 0;
  }
  return { ...app, project: app.account.projects[0], restoreConnection };
}

function getChunkOffsets(app) {
  return getRequests(app, UPLOAD_ROUTE).map(({ contentRange }) => parseInt(contentRange.slice(6)));
}

describe('upload', () => {
  test('a dropped connection pauses it at the confirmed progress', async () => {
    await interruptUpload();
    expect(screen.getByText('Upload paused')).toBeVisible();
    expect(screen.getByText('43%')).toBeVisible();
  });

  test('Retry resumes from the last confirmed byte', async () => {
    const app = await interruptUpload();
    app.restoreConnection();
    await pressButton('Retry');
    expect(getChunkOffsets(app)).toEqual([CHUNK_BYTES, 2 * CHUNK_BYTES]);
  });

  test('it resumes on reconnection after the user has left the screen', async () => {
    const app = await interruptUpload();
    await pressButton('Back');
    await setAirplaneMode(app, true);
    app.restoreConnection();
    await setAirplaneMode(app, false);
    expect(app.project.status).toBe('queued');
  });

  test('it resumes after a restart', async () => {
    const app = await interruptUpload();
    app.restoreConnection();
    await restartApp(app);
    expect(getChunkOffsets(app)).toEqual([CHUNK_BYTES, 2 * CHUNK_BYTES]);
  });

  test('an evicted source is chosen again', async () => {
    const app = await openProject({ status: 'uploading', confirmedBytes: 10 });
    await pressButton('Choose it again');
    expect(screen).toHavePathname('/create/pick');
    expect(app.account.projects).toEqual([]);
  });

  test('Cancel deletes the project and its upload file', async () => {
    const app = await interruptUpload();
    await pressButton('Cancel');
    await pressButton('Stop and delete');
    expect(app.account.projects).toEqual([]);
    expect(app.services.media.files.listPaths()).not.toContainEqual(
      expect.stringContaining('/uploads/'),
    );
  });
});

describe('status', () => {
  test('the current step shows real progress', async () => {
    const app = await createProject();
    await updateProject(app, app.project, { status: 'tracking', progress: 0.4 });
    expect(screen.getByRole('progressbar', { name: 'Tracking' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  test('it is polled every 3 s', async () => {
    const app = await openProject({ status: 'queued' });
    app.server.requests.length = 0;
    await advanceTime(9000);
    expect(getRequests(app, STATUS_ROUTE)).toHaveLength(3);
  });

  test('polling backs off while the server is busy', async () => {
    const app = await openProject({ status: 'queued' });
    app.server.requests.length = 0;
    app.server.interceptors[STATUS_ROUTE] = () => Promise.reject(new HttpError(503, 'server_busy'));
    // The requests are at 3, 9 and 21 s.
    await advanceTime(30_000);
    expect(getRequests(app, STATUS_ROUTE)).toHaveLength(3);
    expect(screen.getByText('Taking longer than usual')).toBeVisible();
  });

  test('polling stops when the user leaves', async () => {
    const app = await openProject({ status: 'queued' });
    await pressButton('Back to my videos');
    app.server.requests.length = 0;
    await advanceTime(9000);
    expect(getRequests(app, STATUS_ROUTE)).toEqual([]);
  });

  test('a finished project leaves none of the original footage on the phone', async () => {
    const app = await createProject();
    await updateProject(app, app.project, { status: 'ready', result: buildResult() });
    const paths = app.services.media.files.listPaths();
    expect(paths.filter((path) => !path.includes('/projects/'))).toEqual([]);
  });
});

describe('failure', () => {
  test('acceptance check 9: Failure not charged', async () => {
    const app = await createProject();
    await updateProject(app, app.project, { status: 'failed', failureCode: 'lost_track' });
    expect(screen.getByText('We lost track of your subject')).toBeVisible();
    expect(screen.getByText('No allowance used')).toBeVisible();
    await pressButton('Back');
    expect(screen.getByText(/10 videos left/)).toBeVisible();
  });

  test.each([
    ['no_target', '/create/target'],
    ['lost_track', '/create/trim'],
    ['unsupported_format', '/create/pick'],
    ['internal', '/create/options'],
  ])('Try again after %s reopens the draft at %s', async (failureCode, expectedPathname) => {
    const app = await createProject();
    await updateProject(app, app.project, { status: 'failed', failureCode });
    await pressButton('Try again');
    expect(screen).toHavePathname(expectedPathname);
  });

  test('Try again without the draft opens Pick Video', async () => {
    await openProject({ status: 'failed', failureCode: 'no_target' });
    await pressButton('Try again');
    expect(screen).toHavePathname('/create/pick');
  });
});
