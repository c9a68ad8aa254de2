import { Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PickResult, VideoPicker } from '../media-services';

// The system picker needs no permission, but a device policy can still refuse it.
const PERMISSION_ERROR_CODE = /PERMISSION/;

async function launchPicker(): Promise<PickResult> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    shouldDownloadFromNetwork: true,
    // Any other mode transcodes the whole video before the picker closes.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const { uri, width, height, duration: durationMs } = asset;
  const fileExtension = Paths.extname(uri);
  const durationSeconds = (durationMs ?? 0) / 1000;
  return { status: 'picked', video: { uri, fileExtension, width, height, durationSeconds } };
}

export const deviceVideoPicker: VideoPicker = {
  async pickVideo() {
    try {
      return await launchPicker();
    } catch (error) {
      const code = error instanceof Error && 'code' in error ? String(error.code) : '';
      if (PERMISSION_ERROR_CODE.test(code)) return { status: 'denied' };
      throw error;
    }
  },
};
