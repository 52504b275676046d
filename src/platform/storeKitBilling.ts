import { Linking } from 'react-native';
import { PLAN_IDS, type Entitlement, type PlanId } from '../domain/billing/access';
import { DAY_MS } from '../domain/time';
import type { Billing, Plan, PurchaseResult } from '../services/billing';

const SUBSCRIPTION_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

/** Covers a long trip with no network. After it, a renewal that has not arrived counts as expiry. */
export const RENEWAL_TIMEOUT_MS = 14 * DAY_MS;

/** Instants are epoch milliseconds. `expiresAt` accounts for a refund or a grace period. */
export interface StoreTransaction {
  purchasedAt: number;
  expiresAt: number;
  isTrial: boolean;
  /** False once the device knows of a cancellation, a failed payment or a refund. */
  isRenewalExpected: boolean;
}

/** Implemented in modules/store-kit. */
export interface StoreKitModule {
  getProduct: (productId: string) => Promise<Omit<Plan, 'id'>>;
  purchaseProduct: (productId: string) => Promise<PurchaseResult>;
  syncTransactions: () => Promise<void>;
  getLatestTransaction: (productId: string) => Promise<StoreTransaction | null>;
}

function getProductId(planId: PlanId): string {
  return `bankstick.${planId}`;
}

/** Throws while the status is unknown, so that the caller keeps the last entitlement. */
function getStatus(transaction: StoreTransaction, now: number): Entitlement['status'] {
  const { expiresAt, isTrial, isRenewalExpected } = transaction;
  if (now < expiresAt) return isTrial ? 'trial' : 'active';
  if (isRenewalExpected && now < expiresAt + RENEWAL_TIMEOUT_MS) {
    throw new Error(`StoreKit has not delivered the renewal due at expiresAt ${expiresAt}`);
  }
  return 'expired';
}

/** The plans share one subscription group, so the latest purchase supersedes the others. */
async function readEntitlement(storeKit: StoreKitModule): Promise<Entitlement | null> {
  const transactionsByPlan = await Promise.all(
    PLAN_IDS.map(async (plan) => {
      const transaction = await storeKit.getLatestTransaction(getProductId(plan));
      return transaction ? [{ ...transaction, plan }] : [];
    }),
  );
  const [latestTransaction] = transactionsByPlan
    .flat()
    .sort((first, second) => second.purchasedAt - first.purchasedAt);
  if (!latestTransaction) return null;

  const { plan, expiresAt } = latestTransaction;
  return { status: getStatus(latestTransaction, Date.now()), plan, expiresAt };
}

export function createStoreKitBilling(storeKit: StoreKitModule): Billing {
  return {
    getPlans: () =>
      Promise.all(
        PLAN_IDS.map(async (id) => ({ id, ...(await storeKit.getProduct(getProductId(id))) })),
      ),
    purchase: (planId) => storeKit.purchaseProduct(getProductId(planId)),
    async restore() {
      await storeKit.syncTransactions();
      return readEntitlement(storeKit);
    },
    getEntitlement: () => readEntitlement(storeKit),
    openSubscriptionManagement: () => Linking.openURL(SUBSCRIPTION_MANAGEMENT_URL),
  };
}
