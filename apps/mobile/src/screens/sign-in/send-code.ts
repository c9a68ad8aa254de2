import { isApiError, type ApiClient } from '@whozit/api-client';

export interface SentCode {
  email: string;
  /** Epoch time from which the server accepts a resend. */
  resendAtMs: number;
  /** False when the server refused a resend, so that the previous code still applies. */
  isNew: boolean;
}

export async function sendCode(api: ApiClient, email: string): Promise<SentCode> {
  try {
    const { resendAfterSec } = await api.requestCode(email);
    return { email, resendAtMs: Date.now() + resendAfterSec * 1000, isNew: true };
  } catch (error) {
    if (!isApiError(error, 'resend_too_soon')) throw error;
    return {
      email,
      resendAtMs: Date.now() + (error.details.retryAfterSec ?? 0) * 1000,
      isNew: false,
    };
  }
}
