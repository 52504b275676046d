import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks/log/queryClient';
import { ErrorView } from './ErrorView';
import { LoadingPlaceholder } from './LoadingPlaceholder';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  placeholderHeights?: readonly number[];
}

/** Renders a query's loading, error or data state. Data stays on screen when a refetch fails. */
export function QueryView<Data>({
  query,
  children,
  placeholderHeights,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorView onRetry={() => query.refetch()} />;
  return <LoadingPlaceholder heights={placeholderHeights} />;
}
