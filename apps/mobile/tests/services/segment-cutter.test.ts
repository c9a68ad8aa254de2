import { cutSegment } from '@/services/media/segment-cutter';
import { resolveFrameTime } from '@/services/media/video-index';

import { createFakeFileStore } from '../support/fake-media-services';
import {
  buildSyntheticVideo,
  openSyntheticVideo,
  readFrameNumber,
} from '../support/synthetic-video';

async function storeVideo() {
  const files = createFakeFileStore();
  files.writeFile('source', await buildSyntheticVideo(30));
  return files;
}

async function cutVideo(start: number, end: number) {
  const files = await storeVideo();
  const request = { sourcePath: 'source', destinationPath: 'cut', range: { start, end } };
  const offsetSeconds = await cutSegment(files, request);
  return { offsetSeconds, bytes: files.contents.get('cut') };
}

test('a cut between key frames begins with the selection’s first frame', async () => {
  const { bytes } = await cutVideo(12.7, 22.7);
  expect(await readFrameNumber(bytes, 0.001)).toBe(127);
});

test('a cut holds no frame after the selection', async () => {
  const { bytes } = await cutVideo(12.7, 22.7);
  expect(await readFrameNumber(bytes, 99)).toBe(226);
});

test('a start inside a frame moves to that frame’s start', async () => {
  expect((await cutVideo(12.73, 22.73)).offsetSeconds).toBeCloseTo(12.7, 6);
});

test('a cut drops the source’s metadata tags', async () => {
  const { bytes } = await cutVideo(0, 10);
  expect((await openSyntheticVideo(bytes).getMetadataTags()).comment).toBeUndefined();
});

test('a truncated file is rejected', async () => {
  const files = await storeVideo();
  files.writeFile('source', files.contents.get('source').slice(0, 100));
  const request = { sourcePath: 'source', destinationPath: 'cut', range: { start: 0, end: 10 } };
  await expect(cutSegment(files, request)).rejects.toThrow();
});

test('a time late in a frame resolves to just after that frame’s start', async () => {
  expect(await resolveFrameTime(await storeVideo(), 'source', 3.49)).toBeCloseTo(3.401, 6);
});
