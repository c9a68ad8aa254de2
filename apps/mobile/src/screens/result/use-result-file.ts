import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getProjectFilePath } from '@/services/media/private-files';
import { useIsOnline, useServices, useStores } from '@/stores/context';

export type ResultFile =
  | { status: 'downloading'; fraction: number }
  | { status: 'ready'; uri: string }
  | { status: 'offline' }
  | { status: 'failed' };

const DOWNLOAD_START: ResultFile = { status: 'downloading', fraction: 0 };

/** Provides the result from the app's private cache, and downloads it there when it is absent. */
export function useResultFile(projectId: string): [ResultFile, () => Promise<void>] {
  const { api, media } = useServices();
  const { session, projects } = useStores();
  const userId = useStore(session, (state) => state.userId);
  const isOnline = useIsOnline();
  const [file, setFile] = useState(DOWNLOAD_START);
  const [attemptCount, setAttemptCount] = useState(0);
  const path = userId && getProjectFilePath(userId, projectId, 'result');
  const isReady = file.status === 'ready';

  useEffect(() => {
    if (!path || isReady) return;
    const controller = new AbortController();
    const { signal } = controller;
    const updateFile = (newFile: ResultFile) => !signal.aborted && setFile(newFile);

    async function loadFile(filePath: string): Promise<ResultFile> {
      const cachedUri = await media.files.getUri(filePath);
      if (cachedUri) return { status: 'ready', uri: cachedUri };
      if (!isOnline) return { status: 'offline' };
      updateFile(DOWNLOAD_START);
      let isFinished = false;
      const uri = await media.files
        .downloadFile(filePath, {
          ...api.getResultRequest(projectId),
          signal,
          // Native progress events can arrive after the download has settled.
          onProgress: (fraction) => !isFinished && updateFile({ status: 'downloading', fraction }),
        })
        .finally(() => (isFinished = true));
      return { status: 'ready', uri };
    }

    loadFile(path).then(updateFile, () => {
      if (signal.aborted) return;
      setFile({ status: 'failed' });
      // The native downloader hides the cause, which can be expiry, deletion or an ended session.
      projects
        .getState()
        .refreshProject(projectId)
        .catch(() => undefined);
    });
    return () => controller.abort();
  }, [api, media, projects, projectId, path, isOnline, isReady, attemptCount]);

  async function downloadAgain() {
    if (path) await media.files.remove(path);
    setFile(DOWNLOAD_START);
    setAttemptCount((count) => count + 1);
  }

  return [file, downloadAgain];
}
