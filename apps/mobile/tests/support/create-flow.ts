import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButton, renderSignedInApp } from './render-app';
import type { AccountOptions } from './test-device';

export const CONSENT_LABEL =
  'I have rights to this video; any private person shown has agreed; the hidden person is an adult.';

/** The filmstrip is 300 px wide, so a 30 s source has 10 px a second. */
export const TRACK_WIDTH = 300;

export type TestApp = Awaited<ReturnType<typeof renderSignedInApp>>;
export type FlowOptions = AccountOptions & { video?: object };

export function setLayout(element, width: number, height: number) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  return advanceTime();
}

export async function fireGesture(testId: string, event: object) {
  act(() => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...event },
      { state: State.ACTIVE, ...event },
      event,
      { state: State.END, ...event },
    ]);
  });
  await advanceTime();
}

export async function fireAccessibilityAction(label: string, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export async function chooseOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export async function toggleConsent() {
  fireEvent.press(screen.getByRole('checkbox', { name: CONSENT_LABEL }));
  await advanceTime();
}

export const tapFrame = (x: number, y: number) => fireGesture('target-tap', { x, y });
export const dragTrim = (part: string, translationX: number) =>
  fireGesture(`trim-${part}`, { translationX });

export function getPlayer() {
  return screen.UNSAFE_getAllByType('VideoView').at(-1).props.player;
}

export function getRequests(app: TestApp, route: string) {
  return app.server.requests.filter((request) => request.route === route);
}

/** Requests that carry footage or create a project. */
export function getFootageRequests(app: TestApp) {
  return ['POST /mask-preview', 'POST /projects', 'PUT /projects/:id/source'].flatMap((route) =>
    getRequests(app, route),
  );
}

export async function openPickVideo({ video, ...options }: FlowOptions = {}) {
  const app = await renderSignedInApp({ ...options, initialUrl: '/create/pick' });
  Object.assign(app.services.media.libraryVideo, video);
  return app;
}

export async function openTrim(options?: FlowOptions) {
  const app = await openPickVideo(options);
  await pressButton('Choose a video');
  await setLayout(screen.getByTestId('trim-filmstrip'), TRACK_WIDTH, 58);
  return app;
}

/** In the 320x300 stage, a 16:9 frame spans y = 60 to 240. */
export async function continueToTarget() {
  await pressButton('Next');
  await setLayout(screen.getByLabelText('Video frame'), 320, 300);
  await setLayout(screen.getByLabelText('Frame'), TRACK_WIDTH + 10, 48);
}

export async function continueToOptions() {
  await tapFrame(160, 150);
  await toggleConsent();
  await pressButton('Next');
}

export async function openSelectTarget(options?: FlowOptions) {
  const app = await openTrim(options);
  await continueToTarget();
  return app;
}

export async function openOptions(options?: FlowOptions) {
  const app = await openSelectTarget(options);
  await continueToOptions();
  return app;
}

/** Returns the app on Processing, with the server's record of the new project. */
export async function createProject(options?: FlowOptions) {
  const app = await openOptions(options);
  await pressButton('Create');
  return { ...app, project: app.account.projects[0] };
}
