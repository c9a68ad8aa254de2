import { isAwaitingUpload, isInProgress } from '@/lib/project-status';
import type { FileStore } from '@/services/media/media-services';
import {
  getDraftsDirectory,
  getUploadsDirectory,
  pruneDirectory,
} from '@/services/media/private-files';

import type { Stores } from './create-stores';

/** Runs the upload whenever a project waits for one, whichever screen is open. */
function startAutomaticUpload({ projects, connectivity, upload }: Stores): (() => void)[] {
  const { startUpload, stopUpload } = upload.getState();
  let projectId: string | undefined;
  return [
    stopUpload,
    projects.subscribe((state) => {
      const waitingId = state.projects.find(({ status }) => isAwaitingUpload(status))?.id;
      if (waitingId === projectId) return;
      projectId = waitingId;
      if (projectId) void startUpload(projectId);
      else stopUpload();
    }),
    connectivity.subscribe(({ isOnline }, previous) => {
      const isPaused = upload.getState().status === 'paused';
      if (projectId && isPaused && isOnline && !previous.isOnline) void startUpload(projectId);
    }),
  ];
}

/** Removes the user's original footage from the app's storage as soon as nothing needs it. */
function startFootageCleanup(files: FileStore, stores: Stores): (() => void)[] {
  const { session, projects, draft, submission } = stores;
  let runningId: string | null | undefined;
  return [
    session.subscribe(({ userId }, previous) => {
      if (userId === previous.userId) return;
      runningId = undefined;
      draft.setState(draft.getInitialState());
      // A draft does not outlive the app, so any file here is left from an earlier launch.
      if (userId) files.remove(getDraftsDirectory(userId)).catch(console.warn);
    }),
    projects.subscribe((state) => {
      const { userId } = session.getState();
      if (!userId || !state.isLoaded) return;
      const currentId = state.projects.find(({ status }) => isInProgress(status))?.id ?? null;
      if (currentId === runningId) return;
      runningId = currentId;

      const { pendingProjectId } = submission.getState();
      const isPendingListed = state.projects.some(({ id }) => id === pendingProjectId);
      const retainedIds = new Set([runningId, isPendingListed ? null : pendingProjectId]);
      pruneDirectory(files, getUploadsDirectory(userId), retainedIds).catch(console.warn);
      const { projectId, discardDraft } = draft.getState();
      const isReady = state.projects.some(
        ({ id, status }) => id === projectId && status === 'ready',
      );
      if (isReady) discardDraft().catch(console.warn);
    }),
  ];
}

/** Returns the function that stops. */
export function startCreationLifecycle(files: FileStore, stores: Stores): () => void {
  const stopFunctions = [...startAutomaticUpload(stores), ...startFootageCleanup(files, stores)];
  return () => stopFunctions.forEach((stop) => stop());
}
