import type { ApiClient } from '@whozit/api-client';

import { isProcessing } from '@/lib/project-status';

import type { Stores } from './create-stores';

/** Keeps the status socket open while a project is processing. Returns the function that stops. */
export function startLiveStatus(
  api: ApiClient,
  { account, projects, session }: Stores,
): () => void {
  let watchedProjectId: string | undefined;
  let closeSocket: (() => void) | undefined;

  const unsubscribe = projects.subscribe((state) => {
    const projectId = state.projects.find(({ status }) => isProcessing(status))?.id;
    if (projectId === watchedProjectId) return;

    closeSocket?.();
    // A project that became ready has used allowance.
    if (watchedProjectId && session.getState().userId) void account.getState().refreshAccount();
    watchedProjectId = projectId;
    closeSocket = projectId
      ? api.watchProjectStatus({
          onStatus: state.applyStatusEvent,
          onStale: () => void state.refreshProject(projectId).catch(() => undefined),
        })
      : undefined;
  });

  return () => {
    unsubscribe();
    closeSocket?.();
  };
}
