import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { PlanId } from '../../domain/billing/access';
import { refreshEntitlement } from '../../lib/billing/entitlementRefresh';
import {
  loadPlans,
  purchasePlan,
  restoreSubscription,
  type StoreOutcome,
} from '../../lib/billing/purchases';
import type { Plan } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { useAccountContext } from '../account/useAccount';
import { useToast } from '../common/useToast';

type StoreRequest = { type: 'purchase'; planId: PlanId } | { type: 'restore' };

export interface StoreRequests {
  startPurchase: (planId: PlanId) => void;
  startRestore: () => void;
  runningRequestType: StoreRequest['type'] | null;
  /** The outcome of the latest request, and undefined until that has finished. */
  outcome: StoreOutcome | undefined;
}

const APPROVAL_POLL_INTERVAL_MS = 5000;

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  // Prices and trial eligibility can change between two visits.
  return useQuery({ queryKey: ['plans'], queryFn: () => loadPlans(billing), gcTime: 0 });
}

export function useStoreRequests(): StoreRequests {
  const context = useAccountContext();
  const mutation = useMutation({
    mutationFn: (request: StoreRequest) =>
      request.type === 'purchase'
        ? purchasePlan(context, request.planId)
        : restoreSubscription(context),
  });

  // Billing has no event for the approval of a pending purchase.
  useQuery({
    queryKey: ['purchaseApproval'],
    queryFn: () => refreshEntitlement(context),
    enabled: mutation.data === 'pending',
    refetchInterval: APPROVAL_POLL_INTERVAL_MS,
  });

  return {
    startPurchase: (planId) => mutation.mutate({ type: 'purchase', planId }),
    startRestore: () => mutation.mutate({ type: 'restore' }),
    runningRequestType: mutation.isPending ? mutation.variables.type : null,
    outcome: mutation.data,
  };
}

/** Returns a function that opens the store's page for changing or cancelling the subscription. */
export function useSubscriptionManagement(): () => void {
  const { t } = useTranslation();
  const { billing, reportError } = useServices();
  const showToast = useToast();

  return () => {
    billing.openSubscriptionManagement().catch((error: unknown) => {
      reportError(error);
      showToast(t('billing.outcomes.unavailable'));
    });
  };
}
