import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessGate } from '../../hooks/useEntitlement';
import { useIsFirstSyncRunning } from '../../hooks/useSync';
import { EmptyState } from '../common/EmptyState';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';

export function EmptyAnalytics(): ReactElement {
  const { t } = useTranslation();
  const runWithAccess = useAccessGate();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  if (isFirstSyncRunning) return <LoadingPlaceholder />;

  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('analytics.emptyTitle')}
      message={t('analytics.emptyMessage')}
      action={{
        label: t('setup.actions.newSession'),
        onPress: () => runWithAccess(() => router.navigate('/session/new')),
      }}
    />
  );
}
