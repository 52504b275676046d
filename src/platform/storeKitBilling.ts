import { Linking } from 'react-native';

import type { Entitlement, PlanId } from '../domain/access';
import type { Billing, Plan, PurchaseResult } from '../services/billing';

const PLAN_IDS: PlanId[] = ['monthly', 'quarterly', 'yearly'];
const SUBSCRIPTION_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

/** Instants are epoch milliseconds. `expiresAt` accounts for a refund or a grace period. */
export interface StoreTransaction {
  purchasedAt: number;
  expiresAt: number;
  isTrial: boolean;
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

  const { plan, expiresAt, isTrial } = latestTransaction;
  if (expiresAt <= Date.now()) return { status: 'expired', plan, expiresAt };
  return { status: isTrial ? 'trial' : 'active', plan, expiresAt };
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
