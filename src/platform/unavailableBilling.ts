import { type Billing, StoreUnavailableError } from '../services/billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new StoreUnavailableError('This build includes no Google Play Billing'));
}

/** Google Play can only be reached through a billing library, and the app includes none. */
export function createUnavailableBilling(): Billing {
  return {
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: () => Promise.resolve(null),
    openSubscriptionManagement: rejectAsUnavailable,
  };
}
