import { createApiClient } from '@whozit/api-client';
import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { deviceNetworkMonitor } from '@/services/network-monitor';
import type { Services } from '@/services/services';

import { createFakeStore } from './billing/fake-store';
import { ChoiceDialogHost } from './choice-dialog/choice-dialog-host';
import { showChoiceDialog } from './choice-dialog/show-choice-dialog';
import { createFakeIdentity } from './identity/fake-identity';

const DEV_SERVER_PORT = 8000;

/** By default the API runs on the machine that serves the bundle. */
export function getDevApiUrl(metroHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHostname}:${DEV_SERVER_PORT}`;
}

export function registerDevApp(
  apiUrl: string,
  platformServices: Pick<Services, 'media' | 'secureStorage'>,
): void {
  const App = createApp({
    ...platformServices,
    api: createApiClient({ baseUrl: apiUrl }),
    billing: createFakeStore(showChoiceDialog),
    identity: createFakeIdentity(showChoiceDialog),
    network: deviceNetworkMonitor,
  });

  registerRootComponent(function DevApp() {
    return (
      <>
        <App />
        <ChoiceDialogHost />
      </>
    );
  });
}
