export interface TrialDuration {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Plan {
  id: string;
  period: 'monthly' | 'yearly';
  /** The billed amount, localized by the store. */
  price: string;
  /** Videos per billing period. */
  allowance: number;
  trialEligible: boolean;
  /** The free trial's terms, present when `trialEligible` is true. */
  trial?: { duration: TrialDuration; allowance: number };
}

export type BillingErrorCode = 'cancelled' | 'pending' | 'unavailable';

export class BillingError extends Error {
  /** True when this device has no supported store, so that a retry cannot succeed. */
  readonly isPermanent: boolean;

  constructor(
    readonly code: BillingErrorCode,
    options: ErrorOptions & { isPermanent?: boolean } = {},
  ) {
    super(`Billing failed with code=${code}`, options);
    this.name = 'BillingError';
    this.isPermanent = options.isPermanent ?? false;
  }
}

/** The device's store. Methods reject with `BillingError`. Only the server interprets a receipt. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<string>;
  /** Refreshes from the store, which may ask the user to sign in. Null if nothing is subscribed. */
  restore(): Promise<string | null>;
  /** Reads the receipt that the device already holds, without any prompt. */
  getCurrentReceipt(): Promise<string | null>;
  openManagement(): Promise<void>;
}
