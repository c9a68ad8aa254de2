import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import type { MediaServices } from '../media-services';
import { deviceFileStore } from './file-store';
import { deviceFrameExtractor } from './frame-extractor';
import { playHaptic } from './haptics';
import { devicePhotoLibrary } from './photo-library';
import { deviceVideoPicker } from './video-picker';

export function createDeviceMediaServices(): MediaServices {
  return {
    picker: deviceVideoPicker,
    frames: deviceFrameExtractor,
    files: deviceFileStore,
    photoLibrary: devicePhotoLibrary,
    shareVideo: (uri) => shareAsync(uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' }),
    openSettings,
    playHaptic,
  };
}
