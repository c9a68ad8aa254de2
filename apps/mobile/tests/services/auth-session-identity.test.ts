import { createHash } from 'node:crypto';

import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { redirectSystemPath } from '@/app/+native-intent';
import { createAuthSessionIdentity } from '@/services/identity/auth-session-identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'google-token' })),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
  getRandomValues: (array) => crypto.getRandomValues(array),
  digestStringAsync: async (_algorithm, text, options) =>
    jest.requireActual('node:crypto').hash('sha256', text, options?.encoding ?? 'hex'),
}));

const identity = createAuthSessionIdentity({
  apiUrl: 'https://api.whozit.test',
  appleServicesId: 'apple-client',
  googleClientId: 'google-client',
});

/** The provider redirects with `query` after the request's state, unless `query` has a state. */
function mockRedirect(query) {
  openAuthSessionAsync.mockImplementation(async (authorizationUrl, returnUrl) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams({ state, ...query })}` };
  });
}

const getAuthorizationParams = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
const computeDigest = (text, encoding) => createHash('sha256').update(text).digest(encoding);

test('Apple posts to the server’s callback, and the browser returns to the app', async () => {
  mockRedirect({ id_token: 'apple-token', code: 'apple-code' });
  const credential = await identity.apple();
  expect(getAuthorizationParams()).toMatchObject({
    client_id: 'apple-client',
    redirect_uri: 'https://api.whozit.test/auth/apple/callback',
    response_type: 'code id_token',
    response_mode: 'form_post',
  });
  expect(openAuthSessionAsync.mock.lastCall[1]).toBe('whozit://auth/apple');
  expect(credential).toMatchObject({
    identityToken: 'apple-token',
    authorizationCode: 'apple-code',
  });
});

test('Google’s code is exchanged with the verifier of its PKCE challenge', async () => {
  mockRedirect({ code: 'google-code' });
  const credential = await identity.google();
  const [{ code, extraParams }] = exchangeCodeAsync.mock.lastCall;
  expect(code).toBe('google-code');
  expect(computeDigest(extraParams.code_verifier, 'base64url')).toBe(
    getAuthorizationParams().code_challenge,
  );
  expect(credential.identityToken).toBe('google-token');
});

describe.each([
  ['apple', 'user_cancelled_authorize'],
  ['google', 'access_denied'],
])('%s', (provider, refusalCode) => {
  test('receives only the digest of the nonce', async () => {
    mockRedirect({ id_token: 'token', code: 'code' });
    const { nonce } = await identity[provider]();
    expect(getAuthorizationParams().nonce).toBe(computeDigest(nonce, 'hex'));
  });

  test('closing the browser cancels', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await identity[provider]()).toBeNull();
  });

  test('refusing on the provider’s page cancels', async () => {
    mockRedirect({ error: refusalCode });
    expect(await identity[provider]()).toBeNull();
  });

  test('a redirect with another state is rejected', async () => {
    mockRedirect({ state: 'other', id_token: 'token', code: 'code' });
    await expect(identity[provider]()).rejects.toThrow('state_mismatch');
  });
});

test.each([
  ['whozit://auth/apple?code=1', null],
  ['app.whozit:/oauthredirect?code=1', null],
  ['whozit://account', 'whozit://account'],
])('the router receives %s as %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
