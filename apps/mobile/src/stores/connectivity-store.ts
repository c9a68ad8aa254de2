import { isApiError } from '@whozit/api-client';
import { createStore } from 'zustand';

import type { Services } from '@/services/services';

const PROBE_INTERVAL_MS = 3000;

interface ConnectivityState {
  /** True while the phone has a connection and the server answers. */
  isOnline: boolean;
  /** Starts monitoring. Returns the function that stops it. */
  startMonitoring: () => () => void;
}

export function createConnectivityStore({ api, network }: Pick<Services, 'api' | 'network'>) {
  return createStore<ConnectivityState>()((set) => ({
    isOnline: true,

    startMonitoring() {
      let isConnected = true;
      let isProbing = false;
      let isStopped = false;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      // One failed request may only be slow, so the health check decides.
      async function probeServer(): Promise<void> {
        if (isProbing || !isConnected) return;
        clearTimeout(retryTimer);
        isProbing = true;
        try {
          await api.getHealth();
        } catch (error) {
          if (isStopped) return;
          if (!isApiError(error, 'cancelled')) set({ isOnline: false });
          retryTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
        } finally {
          isProbing = false;
        }
      }

      const unsubscribeFromApi = api.subscribe((event) => {
        if (event === 'success') set({ isOnline: isConnected });
        if (event === 'no_response') void probeServer();
      });
      const unsubscribeFromNetwork = network.subscribe((isNowConnected) => {
        isConnected = isNowConnected;
        if (isConnected) void probeServer();
        else set({ isOnline: false });
      });

      return () => {
        isStopped = true;
        clearTimeout(retryTimer);
        unsubscribeFromApi();
        unsubscribeFromNetwork();
      };
    },
  }));
}

export type ConnectivityStore = ReturnType<typeof createConnectivityStore>;
