import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessGate } from '../../hooks/useEntitlement';
import { useIsFirstSyncRunning } from '../../hooks/useSync';
import { EmptyState } from '../common/EmptyState';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';

interface EmptyHistoryProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function EmptyHistory({ isFiltered, onClearFilters }: EmptyHistoryProps): ReactElement {
  const { t } = useTranslation();
  const runWithAccess = useAccessGate();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  if (isFirstSyncRunning) return <LoadingPlaceholder />;

  const clearAction = { label: t('history.clearFilters'), onPress: onClearFilters };
  const startAction = {
    label: t('setup.actions.newSession'),
    onPress: () => runWithAccess(() => router.navigate('/session/new')),
  };

  return (
    <EmptyState
      icon={isFiltered ? 'funnel-outline' : 'time-outline'}
      title={t('history.noMatchTitle')}
      message={t(isFiltered ? 'history.noMatchMessage' : 'history.emptyMessage')}
      action={isFiltered ? clearAction : startAction}
    />
  );
}
