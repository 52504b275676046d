import moment from 'moment';
import type { Entitlement, PlanId } from '../../src/domain/billing/access';
import { PLAN_MONTH_COUNTS, TRIAL_DAY_COUNT } from '../../src/domain/billing/subscription';
import { DAY_MS } from '../../src/domain/time';

export const SUBSCRIPTION_PRESETS = ['none', 'trial', 'trialEnding', 'active', 'expired'] as const;
export type SubscriptionPreset = (typeof SUBSCRIPTION_PRESETS)[number];

/** `cancelled` and `pending` are the result of a purchase. The last two affect every call. */
export const STORE_BEHAVIOURS = [
  'normal',
  'cancelled',
  'pending',
  'timeout',
  'unavailable',
] as const;
export type StoreBehaviour = (typeof STORE_BEHAVIOURS)[number];

/** What the fake store persists for one signed-in address. */
export interface StoreAccount {
  entitlement: Entitlement | null;
  behaviour: StoreBehaviour;
}

const TRIAL_ENDING_DAY_COUNT = 3;

/** A SecureStore key may contain only alphanumeric characters, ".", "-" and "_". */
export function getStoreAccountKey(email: string): string {
  return `bankstick.dev.billing.${email.replace(/[^\w.-]/g, '_')}`;
}

export function createTrialEntitlement(
  plan: PlanId,
  now: number,
  dayCount = TRIAL_DAY_COUNT,
): Entitlement {
  return { status: 'trial', plan, expiresAt: now + dayCount * DAY_MS };
}

export function createActiveEntitlement(plan: PlanId, now: number): Entitlement {
  const expiresAt = moment(now).add(PLAN_MONTH_COUNTS[plan], 'months').valueOf();
  return { status: 'active', plan, expiresAt };
}

export function createPresetEntitlement(
  preset: SubscriptionPreset,
  now: number,
): Entitlement | null {
  switch (preset) {
    case 'none':
      return null;
    case 'trial':
      return createTrialEntitlement('yearly', now);
    case 'trialEnding':
      return createTrialEntitlement('yearly', now, TRIAL_ENDING_DAY_COUNT);
    case 'active':
      return createActiveEntitlement('yearly', now);
    case 'expired':
      return { status: 'expired', plan: 'yearly', expiresAt: now };
  }
}
