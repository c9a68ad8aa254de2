import type { Entitlement } from '@whozit/api-client';
import { format } from 'date-fns/format';
import { router } from 'expo-router';

import type { BannerProps } from '@/components/ui/banner';
import { canCreateProject, hasSubscription } from '@/lib/entitlement';
import type { SubmissionRefusal } from '@/stores/submission-store';

const RUNNING_PROJECT_NOTICE: BannerProps = {
  tone: 'warning',
  title: 'Finish current video first',
  message: 'Whozit makes one video at a time.',
};

// The other refusals lead to the Paywall, a dialog or the allowance notice.
const REFUSAL_NOTICES: Partial<Record<SubmissionRefusal, BannerProps>> = {
  project_in_progress: RUNNING_PROJECT_NOTICE,
  too_large: {
    tone: 'danger',
    title: 'This video is too big to upload',
    message: 'Shorten it in Photos to under 30 minutes and 2 GB, then choose it again.',
  },
  rate_limited: {
    tone: 'warning',
    title: 'That’s a lot of tries',
    message: 'Wait a little while, then try again.',
  },
  request_failed: {
    tone: 'danger',
    title: 'We couldn’t start your video',
    message: 'No allowance used. Please try again.',
  },
  storage_failed: {
    tone: 'danger',
    title: 'We couldn’t prepare your video',
    message: 'Free up some space on your phone and try again.',
  },
};

export function getRefusalNotice(refusal: SubmissionRefusal | null): BannerProps | undefined {
  return refusal ? REFUSAL_NOTICES[refusal] : undefined;
}

export function getRunningProjectNotice(projectId: string | undefined): BannerProps | null {
  if (!projectId) return null;
  const action = {
    label: 'See its progress',
    onPress: () => router.push(`/projects/${projectId}`),
  };
  return { ...RUNNING_PROJECT_NOTICE, action };
}

function describeAllowanceReset({ state, willRenew }: Entitlement, periodEnd: string): string {
  const endDate = format(periodEnd, 'MMM d, yyyy');
  if (state === 'grace') return 'Your allowance resets once your payment goes through.';
  if (willRenew === false)
    return `Your ${state === 'trial' ? 'trial' : 'plan'} ends on ${endDate} and won’t renew.`;
  return state === 'trial'
    ? `Your plan starts on ${endDate}, with its full allowance.`
    : `Your allowance resets on ${endDate}.`;
}

export function getAllowanceNotice(entitlement: Entitlement | undefined): BannerProps | null {
  if (!entitlement?.periodEnd || !hasSubscription(entitlement)) return null;
  if (canCreateProject(entitlement)) return null;
  return {
    tone: 'warning',
    title: entitlement.state === 'trial' ? 'No trial videos left' : 'No videos left',
    message: describeAllowanceReset(entitlement, entitlement.periodEnd),
    action: { label: 'See plans', onPress: () => router.push('/paywall') },
  };
}
