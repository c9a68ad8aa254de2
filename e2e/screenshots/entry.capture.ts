import { clickButton, requestSignInCode } from '../support/actions';
import { test } from '../support/fixtures';
import { stubResponse } from '../support/route-stubs';

test('Welcome', async ({ page, capture }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/no-such-page');
  await page.getByText('Nothing to see here').waitFor();
  await capture('not-found');
  await clickButton(page, 'Go to Whozit');
  await capture('welcome');
  await clickButton(page, 'I’m under 18');
  await capture('welcome-decline-dialog');
  await clickButton(page, 'Yes, I’m under 18');
  await capture('welcome-declined');
});

test('Sign-in', async ({ page, user, capture }) => {
  await page.goto('/');
  await clickButton(page, 'I’m 18 or over');
  await capture('sign-in');
  await clickButton(page, 'Privacy Policy');
  await capture('privacy');
  await clickButton(page, 'Back');
  await clickButton(page, 'Terms of Use');
  await capture('terms');
  await clickButton(page, 'Back');

  await clickButton(page, 'Continue with Apple');
  await clickButton(page, 'Cancel');
  await capture('sign-in-provider-cancelled');
  await clickButton(page, 'Continue with Google');
  await clickButton(page, 'Simulate a failure');
  await capture('sign-in-provider-failed');
  await requestSignInCode(page, 'maya@example');
  await capture('sign-in-invalid-email');

  await requestSignInCode(page, user.email);
  await page.getByLabel('6-digit code').fill('482');
  await capture('sign-in-code');
  for (const code of ['code_invalid', 'code_expired', 'code_locked']) {
    await stubResponse(page, '/auth/verify', { code, attemptsLeft: 4 }, 400);
    await page.getByLabel('6-digit code').fill('482913');
    await capture(`sign-in-${code.replace('_', '-')}`);
  }
  await clickButton(page, 'Back');
  await clickButton(page, 'Email me a code');
  await capture('sign-in-resend-refused');

  await clickButton(page, 'Back');
  await page.context().setOffline(true);
  await capture('sign-in-offline');
});

test('Sign-in after a session ended', async ({ page, user, capture }) => {
  await user.signIn();
  await user.api.signOut();
  await page.goto('/');
  await page.getByText('Your session ended').waitFor();
  await capture('sign-in-session-expired');
});
