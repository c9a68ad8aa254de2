import type { Project } from '@whozit/api-client';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getProjectFilePath, loadCachedFile } from '@/services/media/private-files';
import { useIsOnline, useServices, useStores } from '@/stores/context';

/** Returns the URI of a ready project's thumbnail in the private cache, or null until it is there. */
export function useThumbnailUri({ id, status }: Project): string | null {
  const { api, media } = useServices();
  const userId = useStore(useStores().session, (state) => state.userId);
  const isOnline = useIsOnline();
  const [uri, setUri] = useState<string | null>(null);
  const isReady = status === 'ready';

  useEffect(() => {
    if (!userId || !isReady || uri) return;
    const controller = new AbortController();
    const path = getProjectFilePath(userId, id, 'thumbnail');
    const loading = isOnline
      ? loadCachedFile(media.files, path, {
          ...api.getThumbnailRequest(id),
          signal: controller.signal,
        })
      : media.files.getUri(path);
    // After a failure the placeholder stays, and the next mount or reconnection tries again.
    loading.then(setUri, () => undefined);
    return () => controller.abort();
  }, [api, media, userId, id, isReady, isOnline, uri]);

  return isReady ? uri : null;
}
