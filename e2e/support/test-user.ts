import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';
import { createApiClient, type FailureCode } from '@whozit/api-client';

import {
  formatDevReceipt,
  MONTHLY_PRODUCT_ID,
  type DevSubscription,
} from '../../dev/billing/dev-receipt';
import { API_URL, SERVER_LOG_PATH } from './environment';

export type JobOutcome = 'engine' | 'copy' | 'hold_tracking' | 'hold_rendering' | FailureCode;

export type TestUser = ReturnType<typeof createTestUser>;

/** A new person with a unique email address, and the dev server's controls for that account. */
export function createTestUser(page: Page) {
  const email = `maya.${randomUUID().slice(0, 6)}@example.com`;
  const api = createApiClient({ baseUrl: API_URL });
  const subscription = {
    subscriptionId: randomUUID(),
    productId: MONTHLY_PRODUCT_ID,
    purchasedAtMs: Date.now(),
  };

  async function callDevControl(method: string, path: string, data?: object) {
    return page.request.fetch(`${API_URL}/dev${path}`, { method, data, failOnStatusCode: true });
  }

  function findPrintedCode(): string | undefined {
    const lines = readFileSync(SERVER_LOG_PATH, 'utf8').split('\n');
    return lines
      .findLast((line) => line.includes(`Sign-in code for ${email}`))
      ?.match(/: (\d{6})/)?.[1];
  }

  return {
    email,
    /** Authenticated after `signIn`. */
    api,

    /** Signs in over the API and stores the session, so that the next `page.goto` starts signed in. */
    async signIn(): Promise<void> {
      const { token, user } = await api.signInWithGoogle({
        identityToken: `dev:${email}`,
        nonce: randomUUID(),
        ageConfirmed: true,
      });
      api.setSessionToken(token);
      // Any document of the app's origin gives access to its localStorage.
      await page.goto('/status');
      await page.evaluate(
        (session) => {
          localStorage.setItem('session.v1', session);
          localStorage.setItem('age-gate.v1', 'confirmed');
        },
        JSON.stringify({ token, userId: user.id }),
      );
    },

    /** Gives the account a monthly plan, whose allowance is 10. */
    async subscribe(state: DevSubscription['state'] = 'active'): Promise<void> {
      await api.verifyEntitlement(formatDevReceipt({ ...subscription, state }));
    },

    async readSignInCode(): Promise<string> {
      await expect.poll(findPrintedCode).toBeDefined();
      return findPrintedCode() ?? '';
    },

    /** Sets how this user's jobs end. The default is `engine`. */
    async setJobOutcome(outcome: JobOutcome): Promise<void> {
      await callDevControl('PUT', '/outcome', { email, outcome });
    },

    async backdateProject(projectId: string, days: number): Promise<void> {
      await callDevControl('POST', `/projects/${projectId}/backdate`, { days });
    },

    async listStorageKeys(projectId: string): Promise<string[]> {
      const { keys } = (await (await callDevControl('GET', '/storage-keys')).json()) as {
        keys: string[];
      };
      return keys.filter((key) => key.includes(projectId));
    },
  };
}
