import { createStore } from 'zustand';

import type { Services } from '@/services/services';

const PROBE_INTERVAL_MS = 3000;

interface ConnectivityState {
  /** False from a lost connection or a failed health check until the server answers again. */
  isOnline: boolean;
  /** Starts monitoring. Returns the function that stops it. */
  startMonitoring: () => () => void;
}

export function createConnectivityStore({ api, network }: Pick<Services, 'api' | 'network'>) {
  return createStore<ConnectivityState>()((set) => ({
    isOnline: true,

    startMonitoring() {
      let isProbing = false;
      let isStopped = false;
      let probeTimer: ReturnType<typeof setTimeout> | undefined;

      // The system's report can be stale or ignore a local network, so probing continues.
      function markOffline(): void {
        set({ isOnline: false });
        clearTimeout(probeTimer);
        probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
      }

      // One failed request may only be slow, so the health check decides.
      async function probeServer(): Promise<void> {
        if (isProbing) return;
        isProbing = true;
        try {
          await api.getHealth();
        } catch {
          if (!isStopped) markOffline();
        } finally {
          isProbing = false;
        }
      }

      const unsubscribeFromApi = api.subscribe((event) => {
        if (event === 'success') set({ isOnline: true });
        if (event === 'no_response') void probeServer();
      });
      const unsubscribeFromNetwork = network.subscribe((isConnected) => {
        if (isConnected) void probeServer();
        else markOffline();
      });

      return () => {
        isStopped = true;
        clearTimeout(probeTimer);
        unsubscribeFromApi();
        unsubscribeFromNetwork();
      };
    },
  }));
}
