import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import {
  FRAME_JPEG_QUALITY,
  FRAME_MAX_SIZE,
  THUMBNAIL_MAX_SIZE,
  type FrameExtractor,
} from '../media-services';

const LOAD_TIMEOUT_MS = 15_000;

/** On iOS, `generateThumbnailsAsync` returns nothing until the player has loaded its item. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => handleStatus('error'), LOAD_TIMEOUT_MS);
    const subscription = player.addListener('statusChange', ({ status }) => handleStatus(status));
    handleStatus(player.status);

    function handleStatus(status: VideoPlayer['status']) {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timeout);
      subscription.remove();
      if (status === 'readyToPlay') resolve();
      else reject(new Error(`The video player failed to load within ${LOAD_TIMEOUT_MS} ms`));
    }
  });
}

async function generateImages(
  videoUri: string,
  timesSeconds: number[],
  maxSize: number,
): Promise<VideoThumbnail[]> {
  const player = createVideoPlayer(videoUri);
  try {
    await waitUntilReady(player);
    const options = { maxWidth: maxSize, maxHeight: maxSize };
    return await player.generateThumbnailsAsync(timesSeconds, options);
  } finally {
    player.release();
  }
}

export const deviceFrameExtractor: FrameExtractor = {
  extractThumbnails: (videoUri, timesSeconds) =>
    generateImages(videoUri, timesSeconds, THUMBNAIL_MAX_SIZE),

  async exportFrame(videoUri, timeSeconds) {
    const [frame] = await generateImages(videoUri, [timeSeconds], FRAME_MAX_SIZE);
    if (!frame) throw new Error(`No frame at timeSeconds=${timeSeconds}`);
    const context = ImageManipulator.manipulate(frame);
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: FRAME_JPEG_QUALITY,
    });
    [image, context, frame].forEach((nativeObject) => nativeObject.release());
    return uri;
  },
};
