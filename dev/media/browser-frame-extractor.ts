import {
  FRAME_JPEG_QUALITY,
  FRAME_MAX_SIZE,
  THUMBNAIL_MAX_SIZE,
  type FrameExtractor,
} from '@/services/media/media-services';

function waitForEvent(video: HTMLVideoElement, eventName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve(), { once: true });
    video.onerror = () => reject(new Error(`Video error before the ${eventName} event`));
  });
}

export async function withVideoElement<Result>(
  uri: string,
  callback: (video: HTMLVideoElement) => Promise<Result>,
): Promise<Result> {
  const video = Object.assign(document.createElement('video'), { muted: true, src: uri });
  try {
    await waitForEvent(video, 'loadeddata');
    return await callback(video);
  } finally {
    // Releases the decoder.
    video.removeAttribute('src');
    video.load();
  }
}

/** Returns the frame as a JPEG data URI. */
async function captureFrame(
  video: HTMLVideoElement,
  timeSeconds: number,
  maxSize: number,
): Promise<string> {
  video.currentTime = timeSeconds;
  await waitForEvent(video, 'seeked');
  const scale = Math.min(1, maxSize / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(video.videoWidth * scale);
  canvas.height = Math.round(video.videoHeight * scale);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', FRAME_JPEG_QUALITY);
}

export const browserFrameExtractor: FrameExtractor = {
  extractThumbnails: (videoUri, timesSeconds) =>
    withVideoElement(videoUri, async (video) => {
      const thumbnails = [];
      for (const timeSeconds of timesSeconds) {
        thumbnails.push({ uri: await captureFrame(video, timeSeconds, THUMBNAIL_MAX_SIZE) });
      }
      return thumbnails;
    }),

  exportFrame: (videoUri, timeSeconds) =>
    withVideoElement(videoUri, (video) => captureFrame(video, timeSeconds, FRAME_MAX_SIZE)),
};
