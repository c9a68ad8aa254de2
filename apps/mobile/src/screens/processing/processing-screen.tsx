import type { Project } from '@whozit/api-client';
import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DeleteProjectDialog } from '@/components/project/delete-project-dialog';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { isAwaitingUpload } from '@/lib/project-status';
import { useIsOnline, useStores } from '@/stores/context';

import { MissingSourceScreen } from './missing-source-screen';
import { ProcessingSteps } from './processing-steps';
import { ScanningFrame } from './scanning-frame';
import { useStatusPolling } from './use-status-polling';

export function ProcessingScreen({ project }: { project: Project }) {
  const { status: uploadStatus, startUpload } = useStore(useStores().upload);
  const isOnline = useIsOnline();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isUploading = isAwaitingUpload(project.status);
  const isPaused = isUploading && (uploadStatus === 'paused' || !isOnline);
  // A running upload gets the status with each chunk.
  const isSlow = useStatusPolling(project.id, uploadStatus !== 'uploading');

  if (isUploading && uploadStatus === 'source_missing') {
    return <MissingSourceScreen projectId={project.id} />;
  }

  const footer = (
    <View className="flex-row gap-2.5">
      <Button label="Cancel" variant="secondary" onPress={() => setIsConfirmingCancel(true)} />
      {isPaused ? (
        <Button label="Retry" className="flex-1" onPress={() => void startUpload(project.id)} />
      ) : (
        <Button
          label="Back to my videos"
          className="flex-1"
          onPress={() => router.dismissTo('/')}
        />
      )}
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader title="Making your video" />}
      footer={footer}
      contentClassName="gap-4"
    >
      {isPaused && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title="Upload paused"
          message={`${isOnline ? 'It was interrupted' : 'You’re offline'}. What’s already uploaded is kept.`}
        />
      )}
      {!isUploading && (
        <OfflineBanner message="We’re still making your video. Reconnect to see it." />
      )}
      {!isUploading && isSlow && (
        <Banner
          title="Taking longer than usual"
          message="Our server is busy. Your video is safe."
        />
      )}
      <ScanningFrame project={project} isPaused={isPaused} />
      <ProcessingSteps project={project} isPaused={isPaused} />
      <Text variant="caption" tone="secondary" className="text-center">
        {isUploading
          ? 'You can leave this screen. Keep Whozit open until the upload is done.'
          : 'You can leave. We’ll keep working on it.'}
      </Text>
      <DeleteProjectDialog
        projectId={project.id}
        variant="cancel"
        visible={isConfirmingCancel}
        onClose={() => setIsConfirmingCancel(false)}
      />
    </Screen>
  );
}
