import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmationDialog } from '@/components/ui/confirmation-dialog';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Text } from '@/components/ui/text';
import { canCreateProject, hasSubscription } from '@/lib/entitlement';
import { getGameDuration } from '@/lib/game-timeline';
import { formatCount } from '@/lib/plural';
import { isInProgress } from '@/lib/project-status';
import { formatSeconds, formatTimecode } from '@/lib/time-format';
import { getDuration } from '@/lib/trim-range';
import { useIsOnline, useStores } from '@/stores/context';
import type { CompleteDraft } from '@/stores/draft-store';
import type { SubmissionRefusal, UploadScope } from '@/stores/submission-store';

import { getAllowanceNotice, getRefusalNotice, getRunningProjectNotice } from './create-notices';

interface CreateFooterProps {
  draft: CompleteDraft;
  /** Shows the form's errors and returns false if there are any. */
  validateOptions: () => boolean;
}

function getOutputSeconds({ range, options }: CompleteDraft): number {
  const clipSeconds = getDuration(range);
  return options.mode === 'game'
    ? getGameDuration(clipSeconds, options.countdownSeconds)
    : clipSeconds;
}

function describeWholeUpload({ source }: CompleteDraft): string {
  const size = `${formatTimecode(source.durationSeconds)}, ${Math.ceil(source.sizeBytes / 1e6)} MB`;
  return `This video can’t be trimmed on your phone, so all of it (${size}) would be uploaded. Only your selection is used, and the upload is deleted within 24 hours.`;
}

/** The Create button with the video's length, its cost and whatever stands in the way. */
export function CreateFooter({ draft, validateOptions }: CreateFooterProps) {
  const { account, projects, submission } = useStores();
  const entitlement = useStore(account, (state) => state.account?.entitlement);
  const runningProjectId = useStore(
    projects,
    (state) => state.projects.find(({ status }) => isInProgress(status))?.id,
  );
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [refusal, setRefusal] = useState<SubmissionRefusal | null>(null);

  async function createProject(scope: UploadScope) {
    if (!validateOptions()) return;
    Keyboard.dismiss();
    setRefusal(null);
    setIsSubmitting(true);
    const result = await submission.getState().submitDraft(draft, scope);
    // The user may have left meanwhile; a created project still appears in the list.
    if (!navigation.isFocused()) return setIsSubmitting(false);
    if ('projectId' in result) {
      router.dismissTo('/');
      router.push(`/projects/${result.projectId}`);
      return;
    }
    setIsSubmitting(false);
    setRefusal(result.refusal);
    if (result.refusal === 'subscription_required') router.push('/paywall');
  }

  const blockingNotice =
    getRunningProjectNotice(runningProjectId) ?? getAllowanceNotice(entitlement);
  const notice = blockingNotice ?? getRefusalNotice(refusal);
  return (
    <>
      <OfflineBanner message="Reconnect to create this video." />
      {isOnline && !isSubmitting && notice && <Banner {...notice} />}
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text variant="label">{formatSeconds(getOutputSeconds(draft))} video</Text>
        <Text variant="callout" tone="secondary">
          {!hasSubscription(entitlement) && 'Needs a plan'}
          {entitlement &&
            canCreateProject(entitlement) &&
            `Uses 1 of ${formatCount(entitlement.allowanceRemaining, 'video')}`}
        </Text>
      </View>
      <Button
        label="Create"
        busy={isSubmitting}
        disabled={!isOnline || blockingNotice !== null}
        onPress={() => void createProject('selection')}
      />
      <ConfirmationDialog
        visible={refusal === 'cannot_cut'}
        title="Upload the whole video?"
        message={describeWholeUpload(draft)}
        confirmLabel="Upload all of it"
        onConfirm={() => void createProject('whole_file')}
        onCancel={() => setRefusal(null)}
      />
    </>
  );
}
