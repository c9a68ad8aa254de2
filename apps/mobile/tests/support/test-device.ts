import type { EntitlementState, Project } from '@whozit/api-client';
import { createFakeStore } from '@dev/billing/fake-store';
import { createFakeIdentity } from '@dev/identity/fake-identity';
import { createSession } from '@dev/in-memory-server/auth-routes';
import { createInMemoryServer } from '@dev/in-memory-server/in-memory-server';
import { buildEntitlement } from '@dev/in-memory-server/records';

import { createFakeMediaServices } from './fake-media-services';

export const TEST_EMAIL = 'maya@example.com';

export interface AccountOptions {
  state?: EntitlementState;
  allowanceUsed?: number;
  projects?: Project[];
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A phone and its server. Its storage outlives an app instance, so a second launch is a restart. */
export function createTestDevice() {
  const printedLines: string[] = [];
  const server = createInMemoryServer((line) => printedLines.push(line));
  const secrets = new Map<string, string>();
  const networkListeners = new Set<(isConnected: boolean) => void>();
  // The answer to the stand-ins' dialogs: the first choice, unless a test mocks another.
  const answerDialog = jest.fn(async (_title, choices) => choices[0].value);
  let isConnected = true;

  return {
    server,
    secrets,
    answerDialog,
    getPrintedCode: () => printedLines.at(-1).slice(-6),

    services: {
      api: server.createClient(),
      billing: createFakeStore(answerDialog),
      identity: createFakeIdentity(answerDialog),
      media: createFakeMediaServices(),
      network: {
        subscribe(listener) {
          networkListeners.add(listener);
          listener(isConnected);
          return () => networkListeners.delete(listener);
        },
      },
      secureStorage: {
        getItem: async (key) => secrets.get(key) ?? null,
        setItem: async (key, value) => void secrets.set(key, value),
        removeItem: async (key) => void secrets.delete(key),
      },
    },

    setAirplaneMode(isEnabled: boolean) {
      isConnected = !isEnabled;
      server.isReachable = isConnected;
      networkListeners.forEach((listener) => listener(isConnected));
    },

    /** Stores a session as an earlier sign-in would have, and returns the server's account record. */
    storeSession({ state = 'active', allowanceUsed = 0, projects = [] }: AccountOptions = {}) {
      const { token, user } = createSession(server.state, TEST_EMAIL, 'email');
      secrets.set('session.v1', JSON.stringify({ token, userId: user.id }));
      const account = server.state.accountsByEmail.get(TEST_EMAIL);
      return Object.assign(account, {
        entitlement: buildEntitlement(state, allowanceUsed),
        projects,
      });
    },
  };
}
