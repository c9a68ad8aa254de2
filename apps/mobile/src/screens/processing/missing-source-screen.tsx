import { router } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScreenMessage } from '@/components/ui/screen-message';
import { useIsOnline, useStores } from '@/stores/context';

import { NoChargeChip } from './no-charge-chip';

/** For an unfinished upload whose file the system has evicted, or which another phone began. */
export function MissingSourceScreen({ projectId }: { projectId: string }) {
  const { projects, toast } = useStores();
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);

  async function restartProject() {
    setIsDeleting(true);
    try {
      await projects.getState().deleteProject(projectId);
      router.replace('/create/pick');
    } catch {
      setIsDeleting(false);
      toast.getState().showToast('That didn’t work. Please try again', 'danger');
    }
  }

  const footer = (
    <Button
      label="Choose it again"
      busy={isDeleting}
      disabled={!isOnline}
      onPress={restartProject}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Making your video" />} footer={footer}>
      <OfflineBanner message="Reconnect to start again." />
      <ScreenMessage
        icon={VideoOff}
        tone="warning"
        title="The clip isn’t on this phone"
        message="It was cleared before the upload finished, or you started on another phone. Choose it again to start over."
      >
        <NoChargeChip />
      </ScreenMessage>
    </Screen>
  );
}
