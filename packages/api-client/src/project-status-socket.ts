import { io } from 'socket.io-client';

import type { ProjectStatusEvent } from './types';

export interface ProjectStatusListener {
  onStatus(event: ProjectStatusEvent): void;
  /** Events may have been missed, so the listener should fetch the current status. */
  onStale(): void;
}

/** Opens the live-status socket, which reconnects by itself. Returns the function that closes it. */
export function openProjectStatusSocket(
  baseUrl: string,
  token: string | null,
  listener: ProjectStatusListener,
): () => void {
  const socket = io(baseUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
  socket.on('project_status', listener.onStatus);
  socket.on('connect', listener.onStale);
  socket.on('connect_error', listener.onStale);
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') listener.onStale();
  });
  return () => socket.disconnect();
}
