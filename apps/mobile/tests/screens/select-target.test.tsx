import { screen } from 'expo-router/testing-library';

import { HttpError } from '@dev/in-memory-server/route';

import {
  chooseOption,
  CONSENT_LABEL,
  continueToTarget,
  dragTrim,
  fireAccessibilityAction,
  fireGesture,
  getFootageRequests,
  getRequests,
  openSelectTarget,
  tapFrame,
  toggleConsent,
  type FlowOptions,
} from '../support/create-flow';
import { advanceTime, pressButton, setAirplaneMode } from '../support/render-app';

const getNextButton = () => screen.getByRole('button', { name: 'Next' });
const getConsent = () => screen.getByRole('checkbox', { name: CONSENT_LABEL });

async function tapAndConsent(options?: FlowOptions) {
  const app = await openSelectTarget(options);
  await tapFrame(80, 105);
  await toggleConsent();
  return app;
}

describe('consent', () => {
  test('acceptance check 6: Consent required', async () => {
    await openSelectTarget();
    await tapFrame(160, 150);
    expect(getConsent()).not.toBeChecked();
    expect(getNextButton()).toBeDisabled();
  });

  test('a tap and the tick enable Next', async () => {
    await tapAndConsent();
    expect(getNextButton()).toBeEnabled();
  });

  test('a new tap clears the tick', async () => {
    await tapAndConsent();
    await tapFrame(200, 150);
    expect(getConsent()).not.toBeChecked();
  });

  test('another frame clears the tap and the tick', async () => {
    await tapAndConsent();
    await fireAccessibilityAction('Frame', 'increment');
    expect(getConsent()).not.toBeChecked();
    expect(screen.getByText('Tap the person or thing to hide')).toBeVisible();
  });

  test('a changed trim clears the tick', async () => {
    await tapAndConsent();
    await pressButton('Back');
    await dragTrim('end', 10);
    await continueToTarget();
    expect(getConsent()).not.toBeChecked();
  });

  test('Back without a change keeps the tick', async () => {
    await tapAndConsent();
    await pressButton('Back');
    await continueToTarget();
    expect(getConsent()).toBeChecked();
  });

  test('a sheet explains the rules', async () => {
    await openSelectTarget();
    await pressButton('About these rules');
    await advanceTime(500);
    expect(screen.getByText('Only adults are hidden')).toBeOnTheScreen();
  });
});

describe('tap', () => {
  test('coordinates are relative to the letterboxed frame', async () => {
    const app = await tapAndConsent();
    expect(getRequests(app, 'POST /mask-preview')[0].body).toMatchObject({
      targetX: 0.25,
      targetY: 0.25,
    });
  });

  test('the letterbox is not a target', async () => {
    await openSelectTarget();
    await tapFrame(160, 30);
    expect(getConsent()).toBeDisabled();
  });

  test('a screen reader can mark a point and move it', async () => {
    await openSelectTarget();
    await fireAccessibilityAction('Video frame', 'activate');
    await fireAccessibilityAction('Video frame', 'moveLeft');
    expect(screen.getByLabelText('Video frame')).toHaveAccessibilityValue({
      text: 'Marked 40% from the left, 50% from the top',
    });
  });

  test('a frame that cannot be exported asks for another', async () => {
    const { services } = await openSelectTarget();
    services.media.frames.exportFrame.mockRejectedValue(new Error('Decoder error'));
    await fireGesture('Frame', { x: 100 });
    expect(screen.getByText('That frame won’t load')).toBeVisible();
  });
});

describe('mask preview', () => {
  test('nothing is sent before consent', async () => {
    const app = await openSelectTarget();
    await tapFrame(160, 150);
    expect(getFootageRequests(app)).toEqual([]);
  });

  test.each([{ state: 'none' }, { allowanceUsed: 10 }])(
    'nothing is sent with %j',
    async (options) => {
      expect(getFootageRequests(await tapAndConsent(options))).toEqual([]);
    },
  );

  test('it waits while offline and loads on reconnection', async () => {
    const app = await openSelectTarget();
    await setAirplaneMode(app, true);
    await tapFrame(160, 150);
    await toggleConsent();
    expect(screen.getByText('No mask preview while you’re offline.')).toBeVisible();
    await setAirplaneMode(app, false);
    expect(screen.getByRole('radio', { name: 'Whole subject' })).toBeChecked();
  });

  test('the chosen outline goes with the project', async () => {
    const app = await tapAndConsent();
    await chooseOption('Just this part');
    await pressButton('Next');
    await pressButton('Create');
    const [polygon] = getRequests(app, 'POST /projects')[0].body.targetOutline;
    expect(polygon[0]).toEqual([0.4, 0.4]);
  });

  test('a late answer for an earlier tap is dropped', async () => {
    const app = await openSelectTarget();
    app.server.interceptors['POST /mask-preview'] = () =>
      new Promise((resolve) => setTimeout(resolve, 1000));
    await tapFrame(80, 105);
    await toggleConsent();
    await tapFrame(200, 150);
    await advanceTime(1000);
    expect(screen.queryByRole('radio', { name: 'Whole subject' })).toBeNull();
  });

  test('a failure does not block Next', async () => {
    const app = await openSelectTarget();
    app.server.interceptors['POST /mask-preview'] = () =>
      Promise.reject(new HttpError(503, 'server_busy'));
    await tapFrame(160, 150);
    await toggleConsent();
    expect(screen.getByText('No mask preview right now')).toBeVisible();
    expect(getNextButton()).toBeEnabled();
  });
});
