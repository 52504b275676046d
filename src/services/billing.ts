import type { Entitlement, PlanId } from '../domain/billing/access';

export interface Plan {
  id: PlanId;
  /** The price of one term as the store formats it, such as "€29.99". */
  displayPrice: string;
  /** The same price in major units of `currencyCode`. */
  price: number;
  /** An ISO 4217 code. */
  currencyCode: string;
  /** Whether buying this plan starts the free trial. */
  isTrialEligible: boolean;
}

/** A purchase is `pending` while it awaits approval, for example by a parent or a bank. */
export type PurchaseResult = 'purchased' | 'cancelled' | 'pending';

/** This build has no store to charge through, so retrying cannot succeed. */
export class StoreUnavailableError extends Error {
  override readonly name = 'StoreUnavailableError';
}

/** A method rejects when the store cannot answer. The caller then keeps the last entitlement. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** Reloads purchases from the store account. Resolves to null when there is none to restore. */
  restore: () => Promise<Entitlement | null>;
  /** Resolves to null when the store account has never had a subscription. */
  getEntitlement: () => Promise<Entitlement | null>;
  openSubscriptionManagement: () => Promise<void>;
}
