import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  getNextCursor,
  listSessionPage,
  type HistoryCursor,
} from '../../db/session/sessionHistory';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import { useAccountContext } from '../account/useAccount';
import { LOG_QUERY_KEY } from '../log/queryClient';

export function useSpotSessions(spotId: string): UseInfiniteQueryResult<SessionSummary[]> {
  const { database, services } = useAccountContext();
  return useInfiniteQuery({
    queryKey: [LOG_QUERY_KEY, 'spotSessions', spotId],
    queryFn: ({ pageParam }: { pageParam: HistoryCursor | null }) =>
      listSessionPage(database, { spotId, range: null }, pageParam, services.getCurrentTime()),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: ({ pages }) => pages.flat(),
    enabled: useIsFocused(),
    // A cached query would read all of its pages again at the next visit.
    gcTime: 0,
  });
}
