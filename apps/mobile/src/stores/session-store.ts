import type { SignInResponse } from '@whozit/api-client';
import { createStore } from 'zustand';

import type { IdentityProviderName } from '@/services/identity/identity';
import type { Services } from '@/services/services';

import type { AgeGateStore } from './age-gate-store';

const STORAGE_KEY = 'session.v1';

interface StoredSession {
  token: string;
  userId: string;
}

interface SessionState {
  /** False until the stored session and the age answer have been read. */
  isRestored: boolean;
  userId: string | null;
  /** True after a 401, until the next sign-in. */
  hasExpired: boolean;
  restoreSession: () => Promise<void>;
  signInWithCode: (email: string, code: string) => Promise<void>;
  /** Resolves to false if the user cancels on the provider's page. */
  signInWithProvider: (provider: IdentityProviderName) => Promise<boolean>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  expireSession: () => Promise<void>;
}

export function createSessionStore(
  { api, identity, secureStorage }: Pick<Services, 'api' | 'identity' | 'secureStorage'>,
  ageGate: AgeGateStore,
) {
  return createStore<SessionState>()((set) => {
    const isAgeConfirmed = () => ageGate.getState().answer === 'confirmed';

    async function readStoredSession(): Promise<StoredSession | null> {
      try {
        return JSON.parse(
          (await secureStorage.getItem(STORAGE_KEY)) ?? 'null',
        ) as StoredSession | null;
      } catch {
        // Android cannot decrypt the value after its key was invalidated; a new sign-in replaces it.
        return null;
      }
    }

    async function startSession({ token, user }: SignInResponse): Promise<void> {
      const session: StoredSession = { token, userId: user.id };
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
      api.setSessionToken(token);
      set({ userId: user.id, hasExpired: false });
    }

    function endSession(hasExpired: boolean): Promise<void> {
      api.setSessionToken(null);
      set({ userId: null, hasExpired });
      return secureStorage.removeItem(STORAGE_KEY);
    }

    async function returnToWelcome(): Promise<void> {
      await Promise.all([ageGate.getState().resetAnswer(), endSession(false)]);
    }

    return {
      isRestored: false,
      userId: null,
      hasExpired: false,

      async restoreSession() {
        const [session] = await Promise.all([
          readStoredSession(),
          ageGate.getState().restoreAnswer(),
        ]);
        api.setSessionToken(session?.token ?? null);
        set({ isRestored: true, userId: session?.userId ?? null });
      },

      async signInWithCode(email, code) {
        await startSession(await api.verifyCode({ email, code, ageConfirmed: isAgeConfirmed() }));
      },

      async signInWithProvider(provider) {
        const credential = await identity[provider]();
        if (!credential) return false;
        const signIn = provider === 'apple' ? api.signInWithApple : api.signInWithGoogle;
        await startSession(await signIn({ ...credential, ageConfirmed: isAgeConfirmed() }));
        return true;
      },

      signOut() {
        // Signing out must work offline; an unrevoked token is discarded and expires on the server.
        api.signOut().catch(() => undefined);
        return returnToWelcome();
      },

      async deleteAccount() {
        await api.deleteAccount();
        await returnToWelcome();
      },

      async expireSession() {
        // A session proves the confirmation, also when only the keychain survived a reinstall.
        await Promise.all([ageGate.getState().confirmAge(), endSession(true)]);
      },
    };
  });
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/** For store actions that only signed-in screens can start. */
export function requireUserId(session: SessionStore): string {
  const { userId } = session.getState();
  if (!userId) throw new Error('userId is null: no session is active');
  return userId;
}
