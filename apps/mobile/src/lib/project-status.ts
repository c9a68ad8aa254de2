import type { ProjectStatus } from '@whozit/api-client';

/** True while the server works on the project. */
export function isProcessing(status: ProjectStatus): boolean {
  return status === 'queued' || status === 'tracking' || status === 'rendering';
}

/** True until the server has the whole source. */
export function isAwaitingUpload(status: ProjectStatus): boolean {
  return status === 'draft' || status === 'uploading';
}

/** True from creation until the project is ready or has failed. */
export function isInProgress(status: ProjectStatus): boolean {
  return isAwaitingUpload(status) || isProcessing(status);
}
