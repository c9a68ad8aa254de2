import { screen } from 'expo-router/testing-library';

import { HttpError } from '@dev/in-memory-server/route';

import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  setAirplaneMode,
  typeText,
} from '../support/render-app';
import { TEST_EMAIL } from '../support/test-device';

async function openSignIn() {
  const app = await renderApp();
  await pressButton('I’m 18 or over');
  return app;
}

async function requestCode(email = TEST_EMAIL) {
  const app = await openSignIn();
  await typeText('Email', email);
  await pressButton('Email me a code');
  return app;
}

const enterCode = (code) => typeText('6-digit code', code);
const enterWrongCode = (app) => enterCode(app.getPrintedCode() === '000000' ? '111111' : '000000');

describe('email', () => {
  test('an invalid address is refused without a request', async () => {
    const { server } = await requestCode('maya@example');
    expect(screen.getByText(/Enter an email address like/)).toBeVisible();
    expect(server.state.codesByEmail.size).toBe(0);
  });

  test('the address is trimmed and lower-cased', async () => {
    const { server } = await requestCode('  Maya@Example.COM ');
    expect([...server.state.codesByEmail.keys()]).toEqual(['maya@example.com']);
  });

  test('a delivery failure is shown beside the field', async () => {
    const { server } = await openSignIn();
    server.interceptors['POST /auth/code'] = () =>
      Promise.reject(new HttpError(503, 'email_delivery_failed'));
    await typeText('Email', TEST_EMAIL);
    await pressButton('Email me a code');
    expect(screen.getByText(/We couldn’t send the email/)).toBeVisible();
  });

  test('going back from the code keeps the address', async () => {
    await requestCode();
    await pressButton('Back');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
  });
});

describe('code', () => {
  test('the sixth digit signs in', async () => {
    const app = await requestCode();
    await enterCode(app.getPrintedCode());
    expect(screen).toHavePathname('/');
  });

  test('a code pasted with a space signs in', async () => {
    const app = await requestCode();
    await enterCode(app.getPrintedCode().replace(/^.../, '$& '));
    expect(screen).toHavePathname('/');
  });

  test('the session survives a restart', async () => {
    const app = await requestCode();
    await enterCode(app.getPrintedCode());
    await restartApp(app);
    expect(screen.getByText('No videos yet')).toBeVisible();
  });

  test('a wrong code shows the tries left', async () => {
    await enterWrongCode(await requestCode());
    expect(screen.getByText('That code isn’t right. 4 tries left.')).toBeVisible();
  });

  test('the fifth wrong code locks it', async () => {
    const app = await requestCode();
    for (let attempt = 0; attempt < 5; attempt += 1) await enterWrongCode(app);
    expect(screen.getByText(/that code is locked/)).toBeVisible();
  });

  test('a code expires after 10 minutes', async () => {
    const app = await requestCode();
    jest.setSystemTime(Date.now() + 601_000);
    await enterCode(app.getPrintedCode());
    expect(screen.getByText(/That code has expired/)).toBeVisible();
  });

  test('a resend is not offered inside 60 s', async () => {
    await requestCode();
    jest.setSystemTime(Date.now() + 58_000);
    await advanceTime(1000);
    expect(screen.getByText('You can send a new code in 0:01')).toBeVisible();
  });

  test('a resend after 60 s restarts the countdown', async () => {
    await requestCode();
    jest.setSystemTime(Date.now() + 60_000);
    await advanceTime(1000);
    await pressButton('Send a new code');
    expect(screen.getByText('You can send a new code in 1:00')).toBeVisible();
  });

  test('a refused resend returns to the code that was already sent', async () => {
    await requestCode();
    await pressButton('Back');
    await pressButton('Email me a code');
    expect(screen.getByText(/we didn’t send another/)).toBeVisible();
  });
});

describe.each(['Apple', 'Google'])('%s', (name) => {
  test('signs in through its own route', async () => {
    const { server } = await openSignIn();
    await pressButton(`Continue with ${name}`);
    expect(screen).toHavePathname('/');
    expect(server.requests.map(({ route }) => route)).toContain(`POST /auth/${name.toLowerCase()}`);
  });

  test.each([
    [null, `Sign-in with ${name} was cancelled.`],
    ['fail', `We couldn’t sign you in with ${name}. Try again, or use your email.`],
  ])('explains the outcome %s', async (answer, message) => {
    const { answerDialog } = await openSignIn();
    answerDialog.mockResolvedValue(answer);
    await pressButton(`Continue with ${name}`);
    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('offline', () => {
  test('every way to sign in is disabled', async () => {
    await setAirplaneMode(await openSignIn(), true);
    for (const name of ['Email me a code', 'Continue with Apple', 'Continue with Google']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('a server on the local network is found although the system reports no connection', async () => {
    const app = await openSignIn();
    await setAirplaneMode(app, true);
    app.server.isReachable = true;
    await advanceTime(3000);
    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeEnabled();
  });

  test('an unreachable server shows the banner until it answers again', async () => {
    const app = await openSignIn();
    app.server.isReachable = false;
    await restartApp(app);
    expect(screen.getByText('You’re offline')).toBeVisible();
    app.server.isReachable = true;
    await advanceTime(3000);
    expect(screen.queryByText('You’re offline')).toBeNull();
  });
});

test('the Privacy Policy opens before sign-in', async () => {
  await openSignIn();
  await pressButton('Privacy Policy');
  expect(screen.getByText('What leaves your phone')).toBeVisible();
});
