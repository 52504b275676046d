import { DAY_MS } from '../time';
import type { Entitlement, PlanId } from './access';

export const TRIAL_DAY_COUNT = 30;

export const PLAN_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, quarterly: 3, yearly: 12 };

const TRIAL_NOTICE_DAY_COUNT = 7;

interface PlanPrice {
  id: PlanId;
  price: number;
}

/** Rounds up, and returns at least 1: a trial lasts until the store reports that it has ended. */
export function countRemainingDays({ expiresAt }: Entitlement, now: number): number {
  return Math.max(1, Math.ceil((expiresAt - now) / DAY_MS));
}

/** Returns whether `entitlement` is a trial in its last week. */
export function isTrialEnding({ status, expiresAt }: Entitlement, now: number): boolean {
  return (
    status === 'trial' && now < expiresAt && expiresAt - now <= TRIAL_NOTICE_DAY_COUNT * DAY_MS
  );
}

export function getMonthlyPrice({ id, price }: PlanPrice): number {
  return price / PLAN_MONTH_COUNTS[id];
}

/** Returns the fraction saved against the highest monthly price, rounded down to whole percent. */
export function getSavingFraction(plan: PlanPrice, plans: readonly PlanPrice[]): number {
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor(100 - (100 * getMonthlyPrice(plan)) / highestMonthlyPrice) / 100;
}
