import { isApiError, type ApiClient, type Project } from '@whozit/api-client';

import { isAwaitingUpload } from '@/lib/project-status';

import type { ByteReader } from './media/media-services';

// React Native encodes a request body as base64 on the JavaScript thread, so chunks stay small.
export const CHUNK_BYTES = 512 * 1024;

const RETRY_DELAYS_MS = [500, 1500, 4000];

interface UploadOptions {
  api: Pick<ApiClient, 'getProject' | 'uploadChunk'>;
  projectId: string;
  reader: ByteReader;
  signal: AbortSignal;
  onProgress: (project: Project) => void;
}

/**
 * Sends what the server lacks of a source, one chunk in memory at a time. After a failure it asks
 * for the confirmed offset again. Rejects when the retries pass without progress.
 */
export async function uploadSource(options: UploadOptions): Promise<void> {
  const { api, projectId, reader, signal, onProgress } = options;
  let failureCount = 0;
  let confirmedBytes = 0;

  async function sendRemainingChunks(): Promise<void> {
    let project = await api.getProject(projectId);
    while (!signal.aborted) {
      onProgress(project);
      if (!isAwaitingUpload(project.status)) return;
      if (project.confirmedBytes > confirmedBytes) failureCount = 0;
      confirmedBytes = project.confirmedBytes;
      const bytes = await reader.read(
        confirmedBytes,
        Math.min(confirmedBytes + CHUNK_BYTES, reader.size),
      );
      project = await api.uploadChunk(projectId, bytes, confirmedBytes, reader.size, signal);
    }
  }

  while (!signal.aborted) {
    try {
      return await sendRemainingChunks();
    } catch (error) {
      const delayMs = RETRY_DELAYS_MS[failureCount++];
      const isFinal = isApiError(error, 'cancelled', 'unauthorized', 'not_found');
      if (isFinal || delayMs === undefined) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
}
