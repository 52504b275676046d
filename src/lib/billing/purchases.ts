import { sort } from 'd3-array';
import pTimeout, { TimeoutError } from 'p-timeout';
import { hasFullAccess, type PlanId } from '../../domain/billing/access';
import { PLAN_MONTH_COUNTS } from '../../domain/billing/subscription';
import { StoreUnavailableError, type Billing, type Plan } from '../../services/billing';
import type { AccountContext } from '../account/accountContext';
import { cacheEntitlement, refreshEntitlement } from './entitlementRefresh';
import { STORE_PROMPT_TIMEOUT_MS, STORE_QUERY_TIMEOUT_MS } from './storeTimeouts';

export type StoreOutcome =
  | 'subscribed'
  | 'cancelled'
  | 'pending'
  | 'nothingToRestore'
  | 'timedOut'
  | 'unavailable'
  | 'failed';

/** Returns the store's plans, longest term first. */
export async function loadPlans(billing: Billing): Promise<Plan[]> {
  const plans = await pTimeout(billing.getPlans(), { milliseconds: STORE_QUERY_TIMEOUT_MS });
  return sort(plans, (plan) => -PLAN_MONTH_COUNTS[plan.id]);
}

export function purchasePlan(context: AccountContext, planId: PlanId): Promise<StoreOutcome> {
  return runStoreRequest(context, async () => {
    const result = await context.services.billing.purchase(planId);
    if (result !== 'purchased') return result;
    return hasFullAccess(await refreshEntitlement(context)) ? 'subscribed' : 'pending';
  });
}

export function restoreSubscription(context: AccountContext): Promise<StoreOutcome> {
  return runStoreRequest(context, async () => {
    const entitlement = await context.services.billing.restore();
    if (entitlement !== null) await cacheEntitlement(context, entitlement);
    return hasFullAccess(entitlement) ? 'subscribed' : 'nothingToRestore';
  });
}

/** A timeout does not cancel `request`, so a purchase that completes late is still cached. */
async function runStoreRequest(
  { services }: AccountContext,
  request: () => Promise<StoreOutcome>,
): Promise<StoreOutcome> {
  try {
    return await pTimeout(request(), { milliseconds: STORE_PROMPT_TIMEOUT_MS });
  } catch (error) {
    if (error instanceof TimeoutError) return 'timedOut';
    if (error instanceof StoreUnavailableError) return 'unavailable';
    services.reportError(error);
    return 'failed';
  }
}
