/** The server records the version, so a changed wording needs a new one on both sides. */
export const CONSENT_STATEMENT =
  'I have rights to this video; any private person shown has agreed; the hidden person is an adult.';

export const ACCEPTED_CONSENT = { accepted: true, statementVersion: 1 } as const;
