import type { Entitlement, PlanId } from '../../src/domain/billing/access';
import { readCredentials } from '../../src/lib/auth/credentials';
import {
  StoreUnavailableError,
  type Billing,
  type Plan,
  type PurchaseResult,
} from '../../src/services/billing';
import type { SecureStore } from '../../src/services/device';
import { DEMO_EMAIL } from '../demoEmail';
import {
  createActiveEntitlement,
  createPresetEntitlement,
  createTrialEntitlement,
  getStoreAccountKey,
  type StoreAccount,
  type StoreBehaviour,
  type SubscriptionPreset,
} from './storeAccount';

export interface FakeBilling extends Billing {
  setSubscription: (preset: SubscriptionPreset) => Promise<void>;
  setBehaviour: (behaviour: StoreBehaviour) => Promise<void>;
}

interface FakeBillingOptions {
  initialEntitlement?: Entitlement | null;
  /** The locale of each `displayPrice`. */
  languageTag?: string;
}

const PLAN_PRICES: Pick<Plan, 'id' | 'price'>[] = [
  { id: 'monthly', price: 3.99 },
  { id: 'quarterly', price: 9.99 },
  { id: 'yearly', price: 29.99 },
];

/**
 * A store with one account for each signed-in address. The demo login starts with an active plan,
 * and every other address with `initialEntitlement`.
 */
export function createFakeBilling(
  secureStore: SecureStore,
  { initialEntitlement = null, languageTag = 'en' }: FakeBillingOptions = {},
): FakeBilling {
  async function readEmail(): Promise<string> {
    return (await readCredentials(secureStore))?.user.email ?? 'signed-out';
  }

  async function readAccount(): Promise<StoreAccount> {
    const email = await readEmail();
    const json = await secureStore.getItem(getStoreAccountKey(email));
    if (json !== null) return JSON.parse(json) as StoreAccount;
    const entitlement =
      email === DEMO_EMAIL ? createActiveEntitlement('yearly', Date.now()) : initialEntitlement;
    return { entitlement, behaviour: 'normal' };
  }

  async function updateAccount(changes: Partial<StoreAccount>): Promise<void> {
    const account = { ...(await readAccount()), ...changes };
    await secureStore.setItem(getStoreAccountKey(await readEmail()), JSON.stringify(account));
  }

  /** Reads the account as a call to the store does, so it can reject or never settle. */
  async function requestAccount(): Promise<StoreAccount> {
    const account = await readAccount();
    if (account.behaviour === 'timeout') return new Promise(() => undefined);
    if (account.behaviour === 'unavailable') {
      throw new StoreUnavailableError('The behaviour of the fake store is unavailable');
    }
    return account;
  }

  async function getPlans(): Promise<Plan[]> {
    const { entitlement } = await requestAccount();
    return PLAN_PRICES.map(({ id, price }) => ({
      id,
      price,
      displayPrice: price.toLocaleString(languageTag, { style: 'currency', currency: 'EUR' }),
      currencyCode: 'EUR',
      isTrialEligible: entitlement === null,
    }));
  }

  async function purchase(planId: PlanId): Promise<PurchaseResult> {
    const { entitlement, behaviour } = await requestAccount();
    if (behaviour === 'cancelled' || behaviour === 'pending') return behaviour;
    const createEntitlement =
      entitlement === null ? createTrialEntitlement : createActiveEntitlement;
    await updateAccount({ entitlement: createEntitlement(planId, Date.now()) });
    return 'purchased';
  }

  /** A trial lapses at its `expiresAt`, as if it had been cancelled. An active plan never does. */
  async function getEntitlement(): Promise<Entitlement | null> {
    const { entitlement } = await requestAccount();
    const hasTrialEnded = entitlement?.status === 'trial' && entitlement.expiresAt <= Date.now();
    return hasTrialEnded ? { ...entitlement, status: 'expired' } : entitlement;
  }

  return {
    getPlans,
    purchase,
    getEntitlement,
    restore: getEntitlement,
    openSubscriptionManagement: async () => {
      await requestAccount();
    },
    setSubscription: (preset) =>
      updateAccount({ entitlement: createPresetEntitlement(preset, Date.now()) }),
    setBehaviour: (behaviour) => updateAccount({ behaviour }),
  };
}
