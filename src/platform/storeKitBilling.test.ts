import { NOW } from '../../test/builders';
import { DAY_MS } from '../domain/time';
import {
  createStoreKitBilling,
  RENEWAL_TIMEOUT_MS,
  type StoreKitModule,
  type StoreTransaction,
} from './storeKitBilling';

const PRODUCT = { displayPrice: '€3.99', price: 3.99, currencyCode: 'EUR', isTrialEligible: true };
const TRANSACTION = {
  purchasedAt: NOW - DAY_MS,
  expiresAt: NOW + DAY_MS,
  isTrial: false,
  isRenewalExpected: false,
};

function createFakeStoreKit(transactions: Record<string, StoreTransaction> = {}): StoreKitModule {
  return {
    getProduct: async () => PRODUCT,
    purchaseProduct: jest.fn(async () => 'purchased' as const),
    syncTransactions: async () => undefined,
    getLatestTransaction: async (productId) => transactions[productId] ?? null,
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

it('lists the three plans with the prices of the store', async () => {
  const plans = await createStoreKitBilling(createFakeStoreKit()).getPlans();

  expect(plans).toEqual(['monthly', 'quarterly', 'yearly'].map((id) => ({ id, ...PRODUCT })));
});

it('purchases the product of the chosen plan', async () => {
  const storeKit = createFakeStoreKit();

  await createStoreKitBilling(storeKit).purchase('quarterly');

  expect(storeKit.purchaseProduct).toHaveBeenCalledWith('bankstick.quarterly');
});

it('has no entitlement for an account that never subscribed', async () => {
  expect(await createStoreKitBilling(createFakeStoreKit()).getEntitlement()).toBeNull();
});

it.each([
  { status: 'trial', isTrial: true, expiresAt: NOW + 1 },
  { status: 'active', isTrial: false, expiresAt: NOW + 1 },
  { status: 'expired', isTrial: true, expiresAt: NOW },
])('derives the status $status from the transaction', async ({ status, isTrial, expiresAt }) => {
  const storeKit = createFakeStoreKit({
    'bankstick.yearly': { ...TRANSACTION, isTrial, expiresAt },
  });

  const entitlement = await createStoreKitBilling(storeKit).getEntitlement();

  expect(entitlement).toEqual({ status, plan: 'yearly', expiresAt });
});

describe('an expected renewal that the device has not received', () => {
  const billing = createStoreKitBilling(
    createFakeStoreKit({
      'bankstick.monthly': { ...TRANSACTION, expiresAt: NOW, isRenewalExpected: true },
    }),
  );

  it('rejects instead of reporting an expiry', async () => {
    jest.setSystemTime(NOW + RENEWAL_TIMEOUT_MS - 1);

    await expect(billing.getEntitlement()).rejects.toThrow('has not delivered the renewal');
  });

  it('counts as expired after the renewal timeout', async () => {
    jest.setSystemTime(NOW + RENEWAL_TIMEOUT_MS);

    expect(await billing.getEntitlement()).toMatchObject({ status: 'expired' });
  });
});

it('follows the latest purchase after a change of plan', async () => {
  const storeKit = createFakeStoreKit({
    'bankstick.monthly': TRANSACTION,
    'bankstick.yearly': { ...TRANSACTION, purchasedAt: NOW },
  });

  const entitlement = await createStoreKitBilling(storeKit).getEntitlement();

  expect(entitlement?.plan).toBe('yearly');
});

it('restores a purchase that the device receives only by syncing', async () => {
  const transactions: Record<string, StoreTransaction> = {};
  const billing = createStoreKitBilling({
    ...createFakeStoreKit(transactions),
    async syncTransactions() {
      transactions['bankstick.monthly'] = TRANSACTION;
    },
  });

  expect(await billing.restore()).toMatchObject({ status: 'active', plan: 'monthly' });
});
