export type IdentityProviderName = 'apple' | 'google';

export interface IdentityCredential {
  identityToken: string;
  /** The raw nonce. The token carries its SHA-256 digest. */
  nonce: string;
  /** Apple only: lets the server revoke the grant when the account is deleted. */
  authorizationCode?: string;
}

/** Each function shows the provider's sign-in page and resolves to null if the user cancels. */
export type IdentityProviders = Record<
  IdentityProviderName,
  () => Promise<IdentityCredential | null>
>;
