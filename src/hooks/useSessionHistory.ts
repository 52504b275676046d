import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getHistoryPage, getNextCursor, type HistoryCursor } from '../db/sessionHistory';
import { getHistoryRange, type HistoryPeriod } from '../domain/historyFilter';
import { createHistoryRows, type HistoryPage, type HistoryRow } from '../domain/historyRows';
import { LOG_QUERY_KEY } from './queryClient';
import { useAccountContext } from './useAccount';

export type SessionHistoryQuery = UseInfiniteQueryResult<HistoryRow[]>;

export function useSessionHistory(
  spotId: string | null,
  period: HistoryPeriod,
): SessionHistoryQuery {
  const { database, services } = useAccountContext();
  const filter = { spotId, range: getHistoryRange(period, services.getCurrentTime()) };

  return useInfiniteQuery({
    queryKey: [LOG_QUERY_KEY, 'sessionHistory', filter],
    queryFn: ({ pageParam }: { pageParam: HistoryCursor | null }) =>
      getHistoryPage(database, filter, pageParam, services.getCurrentTime()),
    initialPageParam: null,
    getNextPageParam: ({ sessions }) => getNextCursor(sessions),
    select: selectRows,
    enabled: useIsFocused(),
    gcTime: 0,
  });
}

function selectRows({ pages }: InfiniteData<HistoryPage>): HistoryRow[] {
  return createHistoryRows(pages);
}
