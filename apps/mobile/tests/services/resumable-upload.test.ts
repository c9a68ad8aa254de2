import { ApiError } from '@whozit/api-client';

import { CHUNK_BYTES, uploadSource } from '@/services/resumable-upload';

const SOURCE_BYTES = 5 * CHUNK_BYTES + 7;

/** `onChunk` runs after the server has stored a chunk, so throwing there loses the response. */
function startUpload(onChunk = (_controller: AbortController) => {}) {
  const controller = new AbortController();
  const chunks: { start: number; length: number }[] = [];
  let confirmedBytes = 0;
  const getProject = async () => ({
    confirmedBytes,
    status: confirmedBytes < SOURCE_BYTES ? 'uploading' : 'queued',
  });
  async function uploadChunk(_projectId, bytes, start) {
    chunks.push({ start, length: bytes.length });
    confirmedBytes = start + bytes.length;
    onChunk(controller);
    return getProject();
  }
  const upload = uploadSource({
    api: { getProject, uploadChunk },
    projectId: 'project-1',
    reader: { size: SOURCE_BYTES, read: async (start, end) => new Uint8Array(end - start) },
    signal: controller.signal,
    onProgress() {},
  });
  return { upload, chunks };
}

beforeEach(() => jest.useFakeTimers());

test('no request holds more than one chunk', async () => {
  const { upload, chunks } = startUpload();
  await upload;
  expect(chunks.map(({ length }) => length)).toEqual([...Array(5).fill(CHUNK_BYTES), 7]);
});

test('an upload whose every response is lost still finishes, sending each byte once', async () => {
  const { upload, chunks } = startUpload(() => {
    throw new ApiError('network');
  });
  await Promise.all([upload, jest.runAllTimersAsync()]);
  expect(chunks.map(({ start }) => start / CHUNK_BYTES)).toEqual([0, 1, 2, 3, 4, 5]);
});

test('an aborted upload sends no further chunk', async () => {
  const { upload, chunks } = startUpload((controller) => controller.abort());
  await upload;
  expect(chunks).toHaveLength(1);
});

test('a deleted project is not retried', async () => {
  const { upload } = startUpload(() => {
    throw new ApiError('not_found');
  });
  await expect(upload).rejects.toMatchObject({ code: 'not_found' });
});
