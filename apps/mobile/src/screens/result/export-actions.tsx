import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useServices, useStores } from '@/stores/context';

type SaveStatus = 'idle' | 'saving' | 'saved' | 'denied' | 'failed';

/** The only two ways in which a result leaves the app. Both are disabled until `uri` is known. */
export function ExportActions({ uri }: { uri: string | null }) {
  const { media } = useServices();
  const { showToast } = useStores().toast.getState();
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');

  async function saveVideo() {
    if (!uri) return;
    setSaveStatus('saving');
    const outcome = await media.photoLibrary.saveVideo(uri).catch(() => 'failed' as const);
    setSaveStatus(outcome);
    media.playHaptic(outcome === 'saved' ? 'success' : 'error');
    if (outcome === 'saved') showToast('Saved to Photos');
  }

  function shareVideo() {
    if (uri)
      media.shareVideo(uri).catch(() => showToast('Sharing didn’t open. Try again', 'danger'));
  }

  const isSaved = saveStatus === 'saved';
  return (
    <>
      {saveStatus === 'denied' && (
        <Banner
          tone="warning"
          title="Whozit can’t add to your photos"
          message="Allow it in Settings. Whozit still won’t see your library."
          action={{ label: 'Open Settings', onPress: () => void media.openSettings() }}
        />
      )}
      {saveStatus === 'failed' && (
        <Banner
          tone="danger"
          title="The video wasn’t saved"
          message="Free up some space and try again."
        />
      )}
      <View className="flex-row gap-2.5">
        <Button
          label="Share"
          variant="secondary"
          icon={Share}
          disabled={!uri}
          onPress={shareVideo}
        />
        <Button
          label={isSaved ? 'Saved' : 'Save to Photos'}
          icon={isSaved ? Check : undefined}
          busy={saveStatus === 'saving'}
          disabled={!uri}
          className="flex-1"
          onPress={saveVideo}
        />
      </View>
    </>
  );
}
