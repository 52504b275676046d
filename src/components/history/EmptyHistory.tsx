import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewSessionAction } from '../../hooks/setup/useNewSessionAction';
import { useIsFirstSyncRunning } from '../../hooks/sync/useSync';
import { EmptyState } from '../common/EmptyState';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';

interface EmptyHistoryProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function EmptyHistory({ isFiltered, onClearFilters }: EmptyHistoryProps): ReactElement {
  const { t } = useTranslation();
  const newSessionAction = useNewSessionAction();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  if (isFirstSyncRunning) return <LoadingPlaceholder />;

  const clearAction = { label: t('history.clearFilters'), onPress: onClearFilters };

  return (
    <EmptyState
      icon={isFiltered ? 'funnel-outline' : 'time-outline'}
      title={t('history.noMatchTitle')}
      message={t(isFiltered ? 'history.noMatchMessage' : 'history.emptyMessage')}
      action={isFiltered ? clearAction : newSessionAction}
    />
  );
}
