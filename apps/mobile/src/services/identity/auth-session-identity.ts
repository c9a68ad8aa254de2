import { AuthRequest, exchangeCodeAsync, Prompt, type AuthSessionResult } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Settings } from '@/settings';

import type { IdentityCredential, IdentityProviders } from './identity';
import { APPLE_RETURN_URL, GOOGLE_RETURN_URL } from './return-urls';

const APPLE_DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const GOOGLE_DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const CANCELLATION_ERROR_CODES = ['user_cancelled_authorize', 'access_denied'];

/** Only the digest goes to the provider, so an intercepted redirect is not enough to sign in. */
async function createNonce(): Promise<{ nonce: string; digest: string }> {
  const nonce = randomUUID();
  return { nonce, digest: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}

/** Returns the redirect's parameters, or null if the user cancelled. */
function getRedirectParams(result: AuthSessionResult): Record<string, string> | null {
  if (result.type === 'success') return result.params;
  if (result.type !== 'error' || CANCELLATION_ERROR_CODES.includes(result.error?.code ?? ''))
    return null;
  throw new Error(`Authorization failed with error=${result.error?.code}`);
}

async function authorizeWithApple(settings: Settings): Promise<IdentityCredential | null> {
  const { nonce, digest } = await createNonce();
  const request = new AuthRequest({
    clientId: settings.appleServicesId,
    redirectUri: APPLE_RETURN_URL,
    responseType: 'code id_token',
    scopes: ['email'],
    usePKCE: false,
    extraParams: { nonce: digest, response_mode: 'form_post' },
  });
  // Apple posts only to an HTTPS address; the server's callback redirects to APPLE_RETURN_URL.
  const url = new URL(await request.makeAuthUrlAsync(APPLE_DISCOVERY));
  url.searchParams.set('redirect_uri', `${settings.apiUrl}/auth/apple/callback`);

  const params = getRedirectParams(
    await request.promptAsync(APPLE_DISCOVERY, { url: url.toString() }),
  );
  if (!params) return null;
  if (!params.id_token) throw new Error('The Apple redirect has no id_token parameter');
  return { identityToken: params.id_token, authorizationCode: params.code, nonce };
}

async function authorizeWithGoogle(settings: Settings): Promise<IdentityCredential | null> {
  const { nonce, digest } = await createNonce();
  const client = { clientId: settings.googleClientId, redirectUri: GOOGLE_RETURN_URL };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: digest },
  });

  const params = getRedirectParams(await request.promptAsync(GOOGLE_DISCOVERY));
  if (!params) return null;
  if (!params.code || !request.codeVerifier)
    throw new Error('The Google redirect has no code parameter');
  const { idToken } = await exchangeCodeAsync(
    { ...client, code: params.code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE_DISCOVERY,
  );
  if (!idToken) throw new Error('The Google token response has no id_token');
  return { identityToken: idToken, nonce };
}

export function createAuthSessionIdentity(settings: Settings): IdentityProviders {
  return { apple: () => authorizeWithApple(settings), google: () => authorizeWithGoogle(settings) };
}
