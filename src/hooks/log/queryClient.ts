import { QueryCache, QueryClient } from '@tanstack/react-query';

/** The first element of the key of every query that reads the device database. */
export const LOG_QUERY_KEY = 'log';

/** The first element of the key of every query that reads a permission or a system setting. */
export const SYSTEM_QUERY_KEY = 'system';

/** The part of a query result that selects between its loading, error and data states. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => {
        reportError(error);
      },
    }),
    // The default networkMode pauses reads and writes while the device is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

export function invalidateLogQueries(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [LOG_QUERY_KEY] };
  // Invalidation alone lets a first fetch finish with rows that it read before the write.
  void queryClient.cancelQueries(filters);
  return queryClient.invalidateQueries(filters);
}
