import { playHaptic } from '@/services/media/device/haptics';
import type { MediaServices } from '@/services/media/media-services';

import { showChoiceDialog } from '../choice-dialog/show-choice-dialog';
import { browserFileStore } from './browser-file-store';
import { browserFrameExtractor } from './browser-frame-extractor';
import { browserVideoPicker } from './browser-video-picker';

function downloadVideo(uri: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: 'Whozit.mp4' }).click();
}

/** expo-video's web player ignores the promise of play(), which rejects on a pause or without a user gesture. */
function ignorePlayRejection(event: PromiseRejectionEvent): void {
  if (!(event.reason instanceof DOMException && event.reason.message.includes('play()'))) return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** Stand-ins for the phone's media features. Saved and shared videos become downloads. */
export function createBrowserMediaServices(): MediaServices {
  window.addEventListener('unhandledrejection', ignorePlayRejection, { capture: true });
  let canAddPhotos: boolean | null = null;

  async function requestPhotoPermission(): Promise<void> {
    const choice = await showChoiceDialog('Allow Whozit to add to your photos?', [
      { value: 'allow', label: 'Allow', detail: 'The browser preview saves to Downloads.' },
      { value: 'deny', label: 'Don’t allow' },
    ]);
    canAddPhotos = choice === 'allow';
  }

  return {
    picker: browserVideoPicker,
    frames: browserFrameExtractor,
    files: browserFileStore,
    photoLibrary: {
      async saveVideo(uri) {
        if (canAddPhotos === null) await requestPhotoPermission();
        if (!canAddPhotos) return 'denied';
        downloadVideo(uri);
        return 'saved';
      },
    },
    shareVideo: async (uri) => downloadVideo(uri),
    openSettings: requestPhotoPermission,
    playHaptic,
  };
}
