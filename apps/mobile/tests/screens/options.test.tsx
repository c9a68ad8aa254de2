import { AxiosError } from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildProject } from '@dev/in-memory-server/records';

import {
  chooseOption,
  continueToOptions,
  continueToTarget,
  createProject,
  dragTrim,
  fireGesture,
  getFootageRequests,
  getRequests,
  openOptions,
  openTrim,
} from '../support/create-flow';
import { advanceTime, pressButton, setAirplaneMode, typeText } from '../support/render-app';
import { readFrameNumber } from '../support/synthetic-video';

const UNCUTTABLE_VIDEO = { bytes: new Uint8Array(64) };

const getCreateButton = () => screen.getByRole('button', { name: 'Create' });
const getProjectRequest = (app) => getRequests(app, 'POST /projects')[0].body;

async function openGameOptions() {
  const app = await openOptions();
  await chooseOption('Guessing game');
  return app;
}

describe('gates', () => {
  test('acceptance check 2: Paywall gate', async () => {
    const app = await openOptions({ state: 'none' });
    await pressButton('Create');
    expect(screen).toHavePathname('/paywall');
    expect(getFootageRequests(app)).toEqual([]);
  });

  test('a purchase returns to Options with the draft', async () => {
    await openOptions({ state: 'none' });
    await chooseOption('Pink');
    await pressButton('Create');
    await pressButton('Start free trial');
    expect(screen).toHavePathname('/create/options');
    expect(screen.getByRole('radio', { name: 'Pink' })).toBeChecked();
  });

  test('an ended session leads to Sign-in and removes the draft’s footage', async () => {
    const app = await openOptions();
    app.server.state.emailsByToken.clear();
    await pressButton('Create');
    expect(screen).toHavePathname('/sign-in');
    expect(app.services.media.files.listPaths()).toEqual([]);
  });

  test('acceptance check 12: Offline create', async () => {
    await setAirplaneMode(await openOptions(), true);
    expect(getCreateButton()).toBeDisabled();
    expect(screen.getByText('You’re offline')).toBeVisible();
  });

  test('a used-up allowance shows its reset date', async () => {
    await openOptions({ allowanceUsed: 10 });
    expect(getCreateButton()).toBeDisabled();
    expect(screen.getByText(/Your allowance resets on \w+ \d+/)).toBeVisible();
  });

  test('a used-up trial says when the plan starts', async () => {
    await openOptions({ state: 'trial', allowanceUsed: 10 });
    expect(screen.getByText(/Your plan starts on \w+ \d+/)).toBeVisible();
  });

  test('a used-up allowance leads to the other plan', async () => {
    await openOptions({ allowanceUsed: 10 });
    await pressButton('See plans');
    expect(screen.getByRole('button', { name: 'Switch to yearly' })).toBeEnabled();
  });

  test('a refused project leaves no cut on the phone', async () => {
    const app = await openOptions();
    app.account.projects.push(buildProject({ status: 'tracking' }));
    await pressButton('Create');
    expect(app.services.media.files.listPaths().filter((path) => /uploads/.test(path))).toEqual([]);
  });

  test('a project started elsewhere is named, with a link to it', async () => {
    const app = await openOptions();
    const runningProject = buildProject({ status: 'tracking' });
    app.account.projects.push(runningProject);
    await pressButton('Create');
    expect(screen.getByText('Finish current video first')).toBeVisible();
    await pressButton('See its progress');
    expect(screen).toHavePathname(`/projects/${runningProject.id}`);
  });

  test('Create after a failed request repeats the same project id', async () => {
    const app = await openOptions();
    app.server.interceptors['POST /projects'] = jest
      .fn()
      .mockRejectedValueOnce(new AxiosError('Network Error'));
    await pressButton('Create');
    await pressButton('Create');
    const [first, second] = getRequests(app, 'POST /projects');
    expect(second.body.id).toBe(first.body.id);
  });
});

describe('leaving during Create', () => {
  async function leaveDuringCreate() {
    const app = await openOptions();
    app.server.interceptors['POST /projects'] = () =>
      new Promise((resolve) => setTimeout(resolve, 1000));
    await pressButton('Create');
    await pressButton('Back');
    return app;
  }

  test('the current screen stays open', async () => {
    await leaveDuringCreate();
    await advanceTime(1000);
    expect(screen).toHavePathname('/create/target');
  });

  test('a video chosen meanwhile outlives the project', async () => {
    const app = await leaveDuringCreate();
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Choose a video');
    await advanceTime(1000);
    act(() => app.server.updateProject(app.account.projects[0], { status: 'ready' }));
    await advanceTime();
    expect(screen).toHavePathname('/create/trim');
  });
});

describe('choices', () => {
  test('a portrait source defaults to the tall shape', async () => {
    await openOptions({ video: { width: 1080, height: 1920 } });
    expect(screen.getByRole('radio', { name: 'Tall 9:16' })).toBeChecked();
  });

  test('the footer gives the length of a game and its cost', async () => {
    await openGameOptions();
    expect(screen.getByText('28 s video')).toBeVisible();
    expect(screen.getByText('Uses 1 of 10 videos')).toBeVisible();
  });

  test.each([
    ['   ', 'Add a question, or pick one below.'],
    ['x'.repeat(81), 'Keep it to 80 characters.'],
  ])('the question %j is refused', async (question, expectedError) => {
    const app = await openGameOptions();
    await typeText('Question', question);
    await pressButton('Create');
    expect(screen.getByText(expectedError)).toBeVisible();
    expect(getRequests(app, 'POST /projects')).toEqual([]);
  });

  test('every choice of a game reaches the server', async () => {
    const app = await openGameOptions();
    await pressButton('Who is this?');
    await chooseOption('Square 1:1');
    await chooseOption('Pink');
    fireEvent(screen.getByLabelText('Mute until the reveal'), 'valueChange', true);
    await pressButton('Countdown, 5 seconds');
    await advanceTime(500);
    await chooseOption('10 seconds');
    await pressButton('Create');
    expect(getProjectRequest(app)).toMatchObject({
      mode: 'game',
      question: 'Who is this?',
      countdownSec: 10,
      muteUntilReveal: true,
      shape: 'square',
      maskColor: 'pink',
      consent: { accepted: true, statementVersion: 1 },
    });
  });

  test('a masked clip carries no question', async () => {
    const app = await openGameOptions();
    await typeText('Question', 'Who?');
    await chooseOption('Masked only');
    await pressButton('Create');
    expect(getProjectRequest(app)).toMatchObject({ question: null, countdownSec: null });
  });
});

describe('what leaves the phone', () => {
  test('only the selection is uploaded', async () => {
    const app = await createProject({ video: { durationSeconds: 60, packetBytes: 1000 } });
    // 10 s are 100 packets, of the source's 600.
    expect(getProjectRequest(app).sourceSizeBytes).toBeLessThan(105_000);
  });

  test('the previewed frame is the target frame of the cut file', async () => {
    const app = await openTrim();
    await dragTrim('selection', 124);
    await continueToTarget();
    await fireGesture('Frame', { x: 107 });
    await continueToOptions();
    await pressButton('Create');

    const previewedTime = Number(atob(getRequests(app, 'POST /mask-preview')[0].body.imageBase64));
    const upload = new Uint8Array(getRequests(app, 'PUT /projects/:id/source')[0].body);
    expect(previewedTime).toBeCloseTo(15.701, 4);
    expect(await readFrameNumber(upload, getProjectRequest(app).targetFrameSec)).toBe(157);
  });

  test('a video that cannot be cut stays on the phone if the user declines', async () => {
    const app = await createProject({ video: UNCUTTABLE_VIDEO });
    expect(screen.getByText('Upload the whole video?')).toBeVisible();
    await pressButton('Cancel');
    expect(getRequests(app, 'POST /projects')).toEqual([]);
  });

  test('a video that cannot be cut is uploaded whole if the user agrees', async () => {
    const app = await createProject({ video: UNCUTTABLE_VIDEO });
    await pressButton('Upload all of it');
    expect(app.account.projects[0]).toMatchObject({
      status: 'queued',
      sourceDurationSec: 30,
      trimEndSec: 10,
    });
  });
});
