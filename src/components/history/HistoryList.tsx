import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { HistoryRow } from '../../domain/history/historyRows';
import type { SessionHistoryQuery } from '../../hooks/history/useSessionHistory';
import { useDeleteSession } from '../../hooks/session/useDeleteSession';
import { useCloneSession } from '../../hooks/setup/useCloneSession';
import { useSyncRefresh } from '../../hooks/sync/useSync';
import { AppRefreshControl } from '../common/AppRefreshControl';
import { Notice } from '../common/Notice';
import { MonthHeader } from './MonthHeader';
import { SwipeableSessionCard } from './SwipeableSessionCard';

interface HistoryListProps {
  query: SessionHistoryQuery;
  emptyState: ReactElement;
}

export function HistoryList({ query, emptyState }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const cloneSession = useCloneSession();
  const deleteSession = useDeleteSession();
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const [openSessionId, setOpenSessionId] = useState<string | null>(null);
  const refreshControl = <AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />;

  function loadNextPage(): void {
    // Cancelling a refetch that a write has started would leave stale rows on screen.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderRow({ item: row }: { item: HistoryRow }): ReactElement {
    if (row.type === 'month') return <MonthHeader totals={row.totals} />;

    const { id } = row.summary;
    return (
      <SwipeableSessionCard
        summary={row.summary}
        isOpen={id === openSessionId}
        onOpen={() => setOpenSessionId(id)}
        onClose={() => setOpenSessionId((openId) => (openId === id ? null : openId))}
        onClone={() => cloneSession(id)}
        onDelete={() => deleteSession(id)}
      />
    );
  }

  if (query.data?.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
        {emptyState}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={query.data}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      onScrollBeginDrag={() => setOpenSessionId(null)}
      refreshControl={refreshControl}
      // Otherwise a newly synced session is inserted above the visible rows, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <Notice
            tone="error"
            message={t('history.moreFailed')}
            action={{ label: t('common.retry'), onPress: loadNextPage }}
          />
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
      indicatorStyle="white"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // A swiped card slides through the screen's margin.
  list: { marginHorizontal: -spacing.lg },
  footer: { padding: spacing.lg },
  emptyContent: { flexGrow: 1 },
});
