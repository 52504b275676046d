import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToEvents } from '../../lib/account/accountEvents';
import { useAccountContext } from '../account/useAccount';
import { invalidateLogQueries, SYSTEM_QUERY_KEY } from './queryClient';

/** Makes queries follow the account's events. */
export function useQueryInvalidation(): void {
  const { events } = useAccountContext();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToEvents(
        events,
        ['recordsWritten', 'recordsPulled', 'deviceStateChanged', 'entitlementChanged'],
        () => void invalidateLogQueries(queryClient),
      ),
    [events, queryClient],
  );

  useEffect(
    () =>
      subscribeToEvents(
        events,
        ['foregrounded', 'permissionChanged'],
        () => void queryClient.invalidateQueries({ queryKey: [SYSTEM_QUERY_KEY] }),
      ),
    [events, queryClient],
  );
}
