import { AppState } from 'react-native';

import { removeAllPrivateFiles } from '@/services/media/private-files';
import type { Services } from '@/services/services';
import { removeAllUserRecords } from '@/services/user-records';

import type { Stores } from './create-stores';
import { startCreationLifecycle } from './creation-lifecycle';
import { startLiveStatus } from './live-status';

/** Fetches the account and the projects. Never rejects. */
export async function refreshUserData({ session, account, projects }: Stores): Promise<void> {
  if (!session.getState().userId) return;
  await Promise.all([account.getState().refreshAccount(), projects.getState().refreshProjects()]);
  await account.getState().resendReceipt();
}

async function loadUserData(stores: Stores): Promise<void> {
  await Promise.all([
    stores.account.getState().restoreAccount(),
    stores.projects.getState().restoreProjects(),
  ]);
  await refreshUserData(stores);
}

async function clearUserData({ media }: Services, { account, projects }: Stores): Promise<void> {
  account.setState(account.getInitialState());
  projects.setState(projects.getInitialState());
  await Promise.all([removeAllUserRecords(), removeAllPrivateFiles(media.files)]);
}

/** Restores the session and keeps the stores in step with it. Returns the function that stops. */
export function startAppLifecycle(services: Services, stores: Stores): () => void {
  const { session, connectivity } = stores;
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refreshUserData(stores);
  });

  const stopFunctions = [
    () => appStateSubscription.remove(),
    services.api.subscribe((event) => {
      if (event === 'unauthorized') void session.getState().expireSession();
    }),
    // A launch without a session also clears, in case the app was killed during a sign-out.
    session.subscribe(({ userId, isRestored }, previous) => {
      if (userId === previous.userId && isRestored === previous.isRestored) return;
      void (userId ? loadUserData(stores) : clearUserData(services, stores));
    }),
    connectivity.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) void refreshUserData(stores);
    }),
    connectivity.getState().startMonitoring(),
    startLiveStatus(services.api, stores),
    startCreationLifecycle(services.media.files, stores),
  ];

  void session.getState().restoreSession();
  return () => stopFunctions.forEach((stop) => stop());
}
