import type { Entitlement, EntitlementState, Project, ProjectResult } from '@whozit/api-client';
import { addDays } from 'date-fns/addDays';

const RETENTION_DAYS = 30;
const PERIOD_DAYS = 30;

/** A monthly plan with an allowance of 10 in the given state. */
export function buildEntitlement(state: EntitlementState, allowanceUsed = 0): Entitlement {
  const hasPlan = state !== 'none';
  const allowanceTotal = hasPlan ? 10 : 0;
  const hasPeriodEnded = state === 'grace' || state === 'expired';
  const periodStart = addDays(new Date(), hasPeriodEnded ? -PERIOD_DAYS : 0);
  return {
    state,
    plan: hasPlan ? 'monthly' : 'none',
    allowanceTotal,
    allowanceUsed,
    allowanceRemaining: state === 'expired' ? 0 : allowanceTotal - allowanceUsed,
    periodStart: hasPlan ? periodStart.toISOString() : null,
    periodEnd: hasPlan ? addDays(periodStart, PERIOD_DAYS).toISOString() : null,
    graceEnd: state === 'grace' ? addDays(new Date(), 6).toISOString() : null,
    storeTransactionId: hasPlan ? 'transaction-1' : null,
    willRenew: null,
  };
}

export function buildResult(ageDays = 0): ProjectResult {
  const readyAt = addDays(new Date(), -ageDays);
  return {
    width: 1080,
    height: 1080,
    durationSec: 10,
    sizeBytes: 1000,
    readyAt: readyAt.toISOString(),
    expiresAt: addDays(readyAt, RETENTION_DAYS).toISOString(),
  };
}

/** A masked 10 s square project, ready unless `fields` gives another status. */
export function buildProject(fields: Partial<Project> = {}): Project {
  const { status = 'ready' } = fields;
  const hasResult = status === 'ready' || status === 'expired';
  const now = new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    status,
    createdAt: now,
    consentAt: now,
    mode: 'masked',
    question: null,
    countdownSec: null,
    shape: 'square',
    maskColor: 'sky',
    muteUntilReveal: false,
    sourceDurationSec: 10,
    sourceSizeBytes: 1000,
    confirmedBytes: 1000,
    trimStartSec: 0,
    trimEndSec: 10,
    clipDurationSec: 10,
    targetFrameSec: 0,
    targetX: 0.5,
    targetY: 0.5,
    progress: hasResult ? 1 : 0,
    failureCode: null,
    charged: hasResult,
    result: hasResult ? buildResult(status === 'expired' ? RETENTION_DAYS + 1 : 0) : null,
    ...fields,
  };
}
