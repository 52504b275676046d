import type { Session } from '../records';

export const PLAN_IDS = ['monthly', 'quarterly', 'yearly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Entitlement {
  status: 'trial' | 'active' | 'expired';
  plan: PlanId | null;
  expiresAt: number;
}

/**
 * Only the store's `status` counts. A past `expiresAt` may be a renewal that a device with no
 * network has not received yet.
 */
export function hasFullAccess(entitlement: Entitlement | null): boolean {
  return entitlement !== null && entitlement.status !== 'expired';
}

/** Without full access, a session accepts only actions made at a time `at` when it was running. */
export function canEditSession(
  entitlement: Entitlement | null,
  session: Pick<Session, 'endedAt'>,
  at: number,
): boolean {
  return hasFullAccess(entitlement) || session.endedAt === null || at < session.endedAt;
}
