import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

/** Shares of a frame's pixels, 0-1, in the generated clip's red, the default mask color and a game card's white. */
interface FrameColors {
  subjectShare: number;
  maskShare: number;
  cardShare: number;
}

interface VideoInspection {
  width: number;
  height: number;
  durationSeconds: number;
  frames: FrameColors[];
}

/** Decodes a video file in the browser and measures its frames at `timesSeconds`. */
export function inspectVideo(
  page: Page,
  videoPath: string,
  timesSeconds: number[],
): Promise<VideoInspection> {
  const dataUri = `data:video/mp4;base64,${readFileSync(videoPath).toString('base64')}`;
  return page.evaluate(
    async ({ src, times }) => {
      const video = Object.assign(document.createElement('video'), { src });
      await new Promise((resolve) => (video.onloadeddata = resolve));
      const size = 240;
      const context = new OffscreenCanvas(size, size).getContext('2d', {
        willReadFrequently: true,
      });
      if (!context) throw new Error('The canvas has no 2d context');

      const frames = [];
      for (const time of times) {
        video.currentTime = time;
        await new Promise((resolve) => (video.onseeked = resolve));
        context.drawImage(video, 0, 0, size, size);
        const { data } = context.getImageData(0, 0, size, size);
        let subjectCount = 0;
        let maskCount = 0;
        let cardCount = 0;
        for (let offset = 0; offset < data.length; offset += 4) {
          const [red = 0, green = 0, blue = 0] = data.subarray(offset, offset + 3);
          if (red > 150 && green < 90 && blue < 90) subjectCount++;
          if (Math.hypot(red - 56, green - 189, blue - 248) < 25) maskCount++;
          if (Math.min(red, green, blue) > 230) cardCount++;
        }
        frames.push({
          subjectShare: subjectCount / size ** 2,
          maskShare: maskCount / size ** 2,
          cardShare: cardCount / size ** 2,
        });
      }
      return {
        width: video.videoWidth,
        height: video.videoHeight,
        durationSeconds: video.duration,
        frames,
      };
    },
    { src: dataUri, times: timesSeconds },
  );
}
