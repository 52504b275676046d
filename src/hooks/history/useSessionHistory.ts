import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getHistoryPage, getNextCursor, type HistoryCursor } from '../../db/session/sessionHistory';
import { getHistoryRange, type HistoryPeriod } from '../../domain/history/historyFilter';
import {
  createHistoryRows,
  type HistoryPage,
  type HistoryRow,
} from '../../domain/history/historyRows';
import { useAccountContext } from '../account/useAccount';
import { LOG_QUERY_KEY } from '../log/queryClient';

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
