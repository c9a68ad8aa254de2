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

export function getAllowanceNotice(entitlement: Entitlement | undefined): BannerProps | null {
  if (!entitlement?.periodEnd || !hasSubscription(entitlement)) return null;
  if (canCreateProject(entitlement)) return null;
  const resetDate = format(entitlement.periodEnd, 'MMM d');
  const isRenewing = entitlement.state !== 'grace' && entitlement.willRenew !== false;
  return {
    tone: 'warning',
    title: 'No videos left',
    message: `Your allowance resets ${isRenewing ? `on ${resetDate}` : 'when your plan renews'}.`,
  };
}
