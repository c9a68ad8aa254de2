import { randomInt } from 'node:crypto';

import type {
  AuthProvider,
  CodeDelivery,
  CodeSignInRequest,
  IdentitySignInRequest,
  SignInResponse,
} from '@whozit/api-client';

import { buildEntitlement } from './records';
import { authenticate, HttpError, type RouteRequest, type Routes, type ServerState } from './route';

const CODE_LIFETIME_SEC = 600;
const RESEND_INTERVAL_SEC = 60;
const MAX_ATTEMPT_COUNT = 5;

/** Opens a session, creating the account on a first sign-in. */
export function createSession(
  state: ServerState,
  email: string,
  provider: AuthProvider,
): SignInResponse {
  const now = new Date().toISOString();
  const account = state.accountsByEmail.get(email) ?? {
    user: {
      id: crypto.randomUUID(),
      email,
      authProviders: [provider],
      ageConfirmedAt: now,
      createdAt: now,
    },
    entitlement: buildEntitlement('none'),
    projects: [],
  };
  const token = crypto.randomUUID();
  state.accountsByEmail.set(email, account);
  state.emailsByToken.set(token, email);
  return { token, user: account.user, entitlement: account.entitlement };
}

export function createAuthRoutes(state: ServerState, printLine: (line: string) => void): Routes {
  const getCodeAgeSec = (email: string) =>
    (Date.now() - (state.codesByEmail.get(email)?.sentAtMs ?? 0)) / 1000;

  function signIn(email: string, provider: AuthProvider, ageConfirmed: boolean): SignInResponse {
    if (!ageConfirmed) throw new HttpError(400, 'age_confirmation_required');
    return createSession(state, email, provider);
  }

  function signInWithToken(provider: AuthProvider, body: IdentitySignInRequest): SignInResponse {
    const [prefix, email] = body.identityToken.split(':');
    if (prefix !== 'dev' || !email || !body.nonce)
      throw new HttpError(400, 'identity_token_invalid');
    return signIn(email, provider, body.ageConfirmed);
  }

  return {
    'POST /auth/code'({ body: { email } }: RouteRequest<{ email: string }>): CodeDelivery {
      const retryAfterSec = Math.ceil(RESEND_INTERVAL_SEC - getCodeAgeSec(email));
      if (retryAfterSec > 0) throw new HttpError(429, 'resend_too_soon', { retryAfterSec });
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      state.codesByEmail.set(email, { code, sentAtMs: Date.now(), attemptCount: 0 });
      printLine(`Sign-in code for ${email}: ${code}`);
      return { expiresInSec: CODE_LIFETIME_SEC, resendAfterSec: RESEND_INTERVAL_SEC };
    },

    'POST /auth/verify'({ body }: RouteRequest<CodeSignInRequest>) {
      const entry = state.codesByEmail.get(body.email);
      if (!entry || getCodeAgeSec(body.email) > CODE_LIFETIME_SEC)
        throw new HttpError(400, 'code_expired');
      if (entry.code !== body.code) entry.attemptCount += 1;
      const attemptsLeft = MAX_ATTEMPT_COUNT - entry.attemptCount;
      if (attemptsLeft <= 0) throw new HttpError(400, 'code_locked');
      if (entry.code !== body.code) throw new HttpError(400, 'code_invalid', { attemptsLeft });
      state.codesByEmail.delete(body.email);
      return signIn(body.email, 'email', body.ageConfirmed);
    },

    'POST /auth/apple': ({ body }) => signInWithToken('apple', body),
    'POST /auth/google': ({ body }) => signInWithToken('google', body),
    'POST /auth/sign-out': ({ token }) => void state.emailsByToken.delete(token),
    'DELETE /account': ({ token }) =>
      void state.accountsByEmail.delete(authenticate(state, token).user.email ?? ''),
  };
}
