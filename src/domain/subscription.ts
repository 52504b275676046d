import type { PlanId } from './access';

export const TRIAL_DAY_COUNT = 30;

export const PLAN_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, quarterly: 3, yearly: 12 };
