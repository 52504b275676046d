import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewSessionAction } from '../../hooks/setup/useNewSessionAction';
import { useIsFirstSyncRunning } from '../../hooks/sync/useSync';
import { EmptyState } from '../common/EmptyState';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';

export function EmptyAnalytics(): ReactElement {
  const { t } = useTranslation();
  const newSessionAction = useNewSessionAction();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  if (isFirstSyncRunning) return <LoadingPlaceholder />;

  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('analytics.emptyTitle')}
      message={t('analytics.emptyMessage')}
      action={newSessionAction}
    />
  );
}
