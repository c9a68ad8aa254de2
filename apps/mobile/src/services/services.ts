import type { ApiClient } from '@whozit/api-client';

import type { Billing } from './billing/billing';
import type { IdentityProviders } from './identity/identity';
import type { MediaServices } from './media/media-services';
import type { NetworkMonitor } from './network-monitor';
import type { SecureStorage } from './secure-storage';

/** Everything outside the JavaScript runtime. The entry point builds it and hands it in. */
export interface Services {
  api: ApiClient;
  billing: Billing;
  identity: IdentityProviders;
  media: MediaServices;
  network: NetworkMonitor;
  secureStorage: SecureStorage;
}
