import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { listSpotSessionPage, SPOT_SESSION_PAGE_SIZE } from '../db/spotSessions';
import type { SessionSummary } from '../domain/sessionSummary';
import { LOG_QUERY_KEY } from './queryClient';
import { useAccountContext } from './useAccount';

export function useSpotSessions(spotId: string): UseInfiniteQueryResult<SessionSummary[]> {
  const { database } = useAccountContext();
  return useInfiniteQuery({
    queryKey: [LOG_QUERY_KEY, 'spotSessions', spotId],
    queryFn: ({ pageParam }) => listSpotSessionPage(database, spotId, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === SPOT_SESSION_PAGE_SIZE ? pages.length : null,
    select: ({ pages }) => pages.flat(),
    enabled: useIsFocused(),
    // A cached query would read all of its pages again at the next visit.
    gcTime: 0,
  });
}
