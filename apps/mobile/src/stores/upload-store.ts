import { createStore } from 'zustand';

import { getUploadPaths, withReader } from '@/services/media/private-files';
import { uploadSource } from '@/services/resumable-upload';
import type { Services } from '@/services/services';

import type { ProjectsStore } from './projects-store';
import { requireUserId, type SessionStore } from './session-store';

export type UploadStatus = 'idle' | 'uploading' | 'paused' | 'source_missing';

interface UploadState {
  status: UploadStatus;
  /** Starts or resumes. The file and the server's offset are all the state that an upload has. */
  startUpload: (projectId: string) => Promise<void>;
  stopUpload: () => void;
}

export function createUploadStore(
  { api, media }: Pick<Services, 'api' | 'media'>,
  { session, projects }: { session: SessionStore; projects: ProjectsStore },
) {
  return createStore<UploadState>()((set) => {
    let controller: AbortController | undefined;

    async function runUpload(projectId: string, signal: AbortSignal): Promise<UploadStatus> {
      const { source } = getUploadPaths(requireUserId(session), projectId);
      const { refreshProject, upsertProject } = projects.getState();
      if (!(await media.files.getUri(source))) {
        // The row can be a cached one whose upload has finished since.
        await refreshProject(projectId);
        return 'source_missing';
      }
      await withReader(media.files, source, (reader) =>
        uploadSource({ api, projectId, reader, signal, onProgress: upsertProject }),
      );
      return 'idle';
    }

    return {
      status: 'idle',

      async startUpload(projectId) {
        controller?.abort();
        controller = new AbortController();
        const { signal } = controller;
        set({ status: 'uploading' });
        const status = await runUpload(projectId, signal).catch(() => 'paused' as const);
        if (!signal.aborted) set({ status });
      },

      stopUpload() {
        controller?.abort();
        set({ status: 'idle' });
      },
    };
  });
}
