import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export interface NetworkMonitor {
  /** Reports the current connection state, then every change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // An unknown state counts as connected; a failing request corrects it.
    const reportState = ({ isConnected }: { isConnected?: boolean }) =>
      listener(isConnected !== false);
    getNetworkStateAsync().then(reportState, () => reportState({}));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
