import { createStores } from '@/stores/create-stores';
import { MONTHLY_PRODUCT_ID } from '@dev/billing/dev-receipt';

import { createTestDevice } from '../support/test-device';

test('an account response older than a purchase does not undo it', async () => {
  const device = createTestDevice();
  const { user, entitlement } = device.storeSession({ state: 'none' });
  const { session, account } = createStores(device.services);
  await session.getState().restoreSession();
  let respond;
  jest
    .spyOn(device.services.api, 'getAccount')
    .mockReturnValueOnce(new Promise((resolve) => (respond = resolve)));

  const refresh = account.getState().refreshAccount();
  await account.getState().purchasePlan(MONTHLY_PRODUCT_ID);
  respond({ user, entitlement });
  await refresh;
  expect(account.getState().account.entitlement.state).toBe('trial');
});
