import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { readEntitlement } from '../../db/entitlement';
import { hasFullAccess, type Entitlement } from '../../domain/billing/access';
import { useLogQuery } from '../log/useLogQuery';

export function useEntitlement(): UseQueryResult<Entitlement | null> {
  return useLogQuery(['entitlement'], ({ database }) => readEntitlement(database));
}

/** For display only, and false while loading. The use cases enforce access. */
export function useIsReadOnly(): boolean {
  const { data: entitlement } = useEntitlement();
  return entitlement !== undefined && !hasFullAccess(entitlement);
}

/** Returns a function that runs `action`, or opens the Paywall if the log is read-only. */
export function useAccessGate(): (action: () => void) => void {
  const isReadOnly = useIsReadOnly();
  return (action) => {
    if (isReadOnly) router.navigate('/paywall');
    else action();
  };
}
