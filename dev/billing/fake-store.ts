import AsyncStorage from '@react-native-async-storage/async-storage';
import type { EntitlementState } from '@whozit/api-client';
import { randomUUID } from 'expo-crypto';

import { BillingError, type Billing, type Plan } from '@/services/billing/billing';

import type { Choice, ShowChoiceDialog } from '../choice-dialog/show-choice-dialog';
import {
  formatDevReceipt,
  MONTHLY_PRODUCT_ID,
  YEARLY_PRODUCT_ID,
  type DevSubscription,
} from './dev-receipt';

const STORAGE_KEY = 'fake-store.v1';

const PLANS = [
  { id: MONTHLY_PRODUCT_ID, period: 'monthly', price: '$4.99', allowance: 10 },
  { id: YEARLY_PRODUCT_ID, period: 'yearly', price: '$39.99', allowance: 150 },
] as const;
const TRIAL: Plan['trial'] = { duration: { count: 7, unit: 'day' }, allowance: 3 };

type Outage = 'unreachable' | 'stalled' | 'unsupported';
type FakeStoreState = EntitlementState | Outage;

const STATE_CHOICES: Choice<FakeStoreState>[] = [
  { value: 'trial', label: 'Trial' },
  { value: 'active', label: 'Active', detail: 'Starts a new period.' },
  { value: 'grace', label: 'Grace' },
  { value: 'expired', label: 'Expired' },
  {
    value: 'none',
    label: 'None',
    detail: 'The store forgets the subscription; an account keeps its plan.',
  },
  { value: 'unreachable', label: 'Store unreachable' },
  { value: 'stalled', label: 'Store never answers' },
  { value: 'unsupported', label: 'Not sold on this device' },
];

interface StoreData {
  subscription: DevSubscription | null;
  outage?: Outage;
}

async function readData(): Promise<StoreData> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as StoreData) : { subscription: null };
}

async function readDataIfReachable(): Promise<StoreData> {
  const data = await readData();
  if (data.outage === 'stalled') await new Promise(() => undefined);
  if (data.outage)
    throw new BillingError('unavailable', { isPermanent: data.outage === 'unsupported' });
  return data;
}

function writeData(data: StoreData): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(data));
}

async function saveSubscription(
  state: DevSubscription['state'],
  productId?: string,
): Promise<string> {
  const { subscription: previous } = await readData();
  const continuesPeriod = previous && (state === 'grace' || state === 'expired');
  const subscription = {
    subscriptionId: previous?.subscriptionId ?? randomUUID(),
    productId: productId ?? previous?.productId ?? MONTHLY_PRODUCT_ID,
    state,
    purchasedAtMs: continuesPeriod ? previous.purchasedAtMs : Date.now(),
  };
  await writeData({ subscription });
  return formatDevReceipt(subscription);
}

export async function setFakeStoreState(state: FakeStoreState): Promise<void> {
  if (state === 'unreachable' || state === 'stalled' || state === 'unsupported')
    await writeData({ ...(await readData()), outage: state });
  else if (state === 'none') await writeData({ subscription: null });
  else await saveSubscription(state);
}

const getReceipt = ({ subscription }: StoreData) => subscription && formatDevReceipt(subscription);

/** A store with two plans. Its "Manage subscription" page sets the store's state. */
export function createFakeStore(showDialog: ShowChoiceDialog): Billing {
  return {
    async getPlans() {
      const trialEligible = (await readDataIfReachable()).subscription === null;
      return PLANS.map((plan) => ({
        ...plan,
        trialEligible,
        trial: trialEligible ? TRIAL : undefined,
      }));
    },

    async purchase(planId) {
      const { subscription } = await readDataIfReachable();
      const choice = await showDialog('Test store', [
        { value: 'confirm', label: 'Confirm purchase', detail: 'No money is charged.' },
        { value: 'pending', label: 'Leave it pending' },
      ]);
      if (choice !== 'confirm') throw new BillingError(choice ?? 'cancelled');
      return saveSubscription(subscription ? 'active' : 'trial', planId);
    },

    restore: () => readDataIfReachable().then(getReceipt),
    getCurrentReceipt: () => readData().then(getReceipt),

    async openManagement() {
      const state = await showDialog('Set the test store’s state', STATE_CHOICES);
      if (state) await setFakeStoreState(state);
    },
  };
}
