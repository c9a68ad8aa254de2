import { randomUUID } from 'expo-crypto';

import type { IdentityCredential, IdentityProviders } from '@/services/identity/identity';

import type { ShowChoiceDialog } from '../choice-dialog/show-choice-dialog';

/** Issues `dev:<email>` identity tokens, which only the development server accepts. */
export function createFakeIdentity(showDialog: ShowChoiceDialog): IdentityProviders {
  async function authorize(
    providerName: string,
    email: string,
  ): Promise<IdentityCredential | null> {
    const choice = await showDialog(`Test sign-in with ${providerName}`, [
      { value: 'continue', label: `Continue as ${email}` },
      { value: 'fail', label: 'Simulate a failure' },
    ]);
    if (choice === 'fail') throw new Error(`Simulated failure of provider=${providerName}`);
    return choice && { identityToken: `dev:${email}`, nonce: randomUUID() };
  }

  return {
    apple: () => authorize('Apple', 'alex@example.com'),
    google: () => authorize('Google', 'sam@example.com'),
  };
}
