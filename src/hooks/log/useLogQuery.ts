import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { AccountContext } from '../../lib/account/accountContext';
import { useAccountContext } from '../account/useAccount';
import { LOG_QUERY_KEY } from './queryClient';

interface LogQueryOptions {
  /** Shows the previous key's data while a new key loads. */
  shouldKeepPreviousData?: boolean;
}

/**
 * Reads the device database. Every write makes every log query stale, but only the focused
 * screen reads again at once, so a rod command never waits behind a hidden report.
 */
export function useLogQuery<Data>(
  key: QueryKey,
  readData: (context: AccountContext) => Promise<Data>,
  { shouldKeepPreviousData = false }: LogQueryOptions = {},
): UseQueryResult<Data> {
  const context = useAccountContext();
  const isFocused = useIsFocused();
  return useQuery<Data>({
    queryKey: [LOG_QUERY_KEY, ...key],
    queryFn: () => readData(context),
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
    enabled: isFocused,
    // A form that opens again must not start from the rows of its previous visit.
    gcTime: 0,
  });
}
