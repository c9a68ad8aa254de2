import { createApiClient } from '@whozit/api-client';

import type { Settings } from '@/settings';

import { createStoreKitBilling } from './billing/storekit-billing';
import { loadStoreKitModule } from './billing/storekit-module';
import { unsupportedBilling } from './billing/unsupported-billing';
import { createAuthSessionIdentity } from './identity/auth-session-identity';
import { createDeviceMediaServices } from './media/device/device-media-services';
import { deviceNetworkMonitor } from './network-monitor';
import { deviceSecureStorage } from './secure-storage';
import type { Services } from './services';

export function createDeviceServices(settings: Settings): Services {
  const api = createApiClient({ baseUrl: settings.apiUrl });
  const storeKit = loadStoreKitModule();
  return {
    api,
    billing: storeKit ? createStoreKitBilling(storeKit, api) : unsupportedBilling,
    identity: createAuthSessionIdentity(settings),
    media: createDeviceMediaServices(),
    network: deviceNetworkMonitor,
    secureStorage: deviceSecureStorage,
  };
}
