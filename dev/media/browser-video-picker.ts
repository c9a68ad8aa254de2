import type { VideoPicker } from '@/services/media/media-services';

import { showChoiceDialog } from '../choice-dialog/show-choice-dialog';
import { withVideoElement } from './browser-frame-extractor';

/** `npm run dev` copies the sample into dev/public. */
const SAMPLE_VIDEO_URL = '/sample-video.mp4';

function chooseFile(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'video/*' });
  input.click();
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
  });
}

async function chooseVideo(): Promise<Blob | 'denied' | null> {
  const choice = await showChoiceDialog('Photo library (browser preview)', [
    { value: 'file', label: 'Choose a file…' },
    {
      value: 'sample',
      label: 'Use the sample video',
      detail: 'Big Buck Bunny, © Blender Foundation, CC BY 3.0',
    },
    { value: 'denied', label: 'Refuse photo access', detail: 'As a device policy can.' },
  ]);
  if (choice === 'denied') return choice;
  if (choice === 'file') return chooseFile();
  return choice === 'sample' ? (await fetch(SAMPLE_VIDEO_URL)).blob() : null;
}

export const browserVideoPicker: VideoPicker = {
  async pickVideo() {
    const blob = await chooseVideo();
    if (!blob) return { status: 'cancelled' };
    if (blob === 'denied') return { status: 'denied' };
    const uri = URL.createObjectURL(blob);
    return withVideoElement(uri, async (element) => ({
      status: 'picked',
      video: {
        uri,
        fileExtension: '.mp4',
        width: element.videoWidth,
        height: element.videoHeight,
        durationSeconds: element.duration,
      },
    }));
  },
};
