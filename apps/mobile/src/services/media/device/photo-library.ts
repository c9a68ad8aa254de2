import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../media-services';

export const devicePhotoLibrary: PhotoLibrary = {
  async saveVideo(uri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
