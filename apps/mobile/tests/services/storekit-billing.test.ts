import { createStoreKitBilling } from '@/services/billing/storekit-billing';
import { unsupportedBilling } from '@/services/billing/unsupported-billing';

const api = {
  listPlans: async () => ({
    plans: [
      { productId: 'monthly-id', plan: 'monthly', allowance: 10, trialAllowance: 3 },
      { productId: 'yearly-id', plan: 'yearly', allowance: 150, trialAllowance: 3 },
    ],
  }),
};

const createBilling = (storeKit) => createStoreKitBilling(storeKit, api);

test('plans join the store’s prices and trials with the server’s allowances', async () => {
  const duration = { count: 1, unit: 'week' };
  const products = [
    { id: 'yearly-id', displayPrice: '39,99 €', freeTrial: duration },
    { id: 'monthly-id', displayPrice: '4,99 €' },
  ];
  expect(await createBilling({ getProducts: async () => products }).getPlans()).toEqual([
    { id: 'monthly-id', period: 'monthly', price: '4,99 €', allowance: 10, trialEligible: false },
    {
      id: 'yearly-id',
      period: 'yearly',
      price: '39,99 €',
      allowance: 150,
      trialEligible: true,
      trial: { duration, allowance: 3 },
    },
  ]);
});

test('an empty product list counts as unavailable', async () => {
  const billing = createBilling({ getProducts: async () => [] });
  await expect(billing.getPlans()).rejects.toMatchObject({
    code: 'unavailable',
    isPermanent: false,
  });
});

test('a purchase returns the signed transaction', async () => {
  const billing = createBilling({
    purchase: async () => ({ status: 'purchased', transaction: 'jws' }),
  });
  expect(await billing.purchase('monthly-id')).toBe('jws');
});

test.each(['cancelled', 'pending'])('a %s purchase rejects with that code', async (status) => {
  const billing = createBilling({ purchase: async () => ({ status }) });
  await expect(billing.purchase('monthly-id')).rejects.toMatchObject({ code: status });
});

test('a StoreKit error counts as unavailable', async () => {
  const billing = createBilling({ purchase: () => Promise.reject(new Error('networkError')) });
  await expect(billing.purchase('monthly-id')).rejects.toMatchObject({ code: 'unavailable' });
});

test('restoring returns the transaction found after the sync', async () => {
  const billing = createBilling({
    syncTransactions: async () => true,
    getCurrentTransaction: async () => 'jws',
  });
  expect(await billing.restore()).toBe('jws');
});

test('dismissing the App Store’s sign-in cancels a restore', async () => {
  const billing = createBilling({ syncTransactions: async () => false });
  await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
});

test('a device without StoreKit is permanently unavailable', async () => {
  await expect(unsupportedBilling.getPlans()).rejects.toMatchObject({
    code: 'unavailable',
    isPermanent: true,
  });
});
