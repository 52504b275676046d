import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasFullAccess, type Entitlement } from '../../domain/billing/access';
import { loadEntitlement } from '../../lib/billing/entitlementRefresh';
import type { StoreOutcome } from '../../lib/billing/purchases';
import { useServices } from '../../services/ServicesContext';
import { useAccountContext, useAuthentication } from '../account/useAccount';
import { useToast } from '../common/useToast';

/** Opens the Paywall after a sign-in that finds no entitlement, but not at a later launch. */
export function usePaywallAfterSignIn(): void {
  const { account } = useAuthentication();
  const context = useAccountContext();
  const { data: entitlement } = useQuery({
    queryKey: ['entitlementAtSignIn'],
    queryFn: () => loadEntitlement(context),
    enabled: account.status === 'signedIn' && account.isNewSignIn,
    gcTime: 0,
  });

  useEffect(() => {
    if (entitlement === null) router.navigate('/paywall');
  }, [entitlement]);
}

/** Leaves the Paywall for Home when a request succeeds, or when the store grants access later. */
export function usePaywallExit(
  entitlement: Entitlement | null,
  outcome: StoreOutcome | undefined,
): void {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const showToast = useToast();
  const [hadAccess] = useState(hasFullAccess(entitlement));
  const hasSubscribed = outcome === 'subscribed' || (!hadAccess && hasFullAccess(entitlement));

  const exitPaywall = useEffectEvent(() => {
    playHaptic('success');
    showToast(t('billing.outcomes.subscribed'));
    router.dismissTo('/');
  });

  useEffect(() => {
    if (hasSubscribed) exitPaywall();
  }, [hasSubscribed]);
}
