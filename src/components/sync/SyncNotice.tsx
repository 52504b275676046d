import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionCount, useSyncNoticeStatus } from '../../hooks/sync/useSync';
import { Notice } from '../common/Notice';
import { SYNC_STATUS_ICONS } from './statusIcons';

/** Renders nothing while sync works, or fails in a way that a retry can fix. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useSyncNoticeStatus();
  if (status === null) return null;
  if (status === 'firstSync') return <FirstSyncNotice />;

  const signInAction = {
    label: t('sync.signIn'),
    onPress: () => router.navigate('/settings/sign-in'),
  };
  return (
    <Notice
      tone={status === 'signInRequired' || status === 'updateRequired' ? 'accent' : 'info'}
      icon={SYNC_STATUS_ICONS[status]}
      title={t(`sync.status.${status}.title`)}
      message={t(`sync.status.${status}.message`)}
      action={status === 'signInRequired' ? signInAction : undefined}
    />
  );
}

function FirstSyncNotice(): ReactElement {
  const { t } = useTranslation();
  const { data: sessionCount = 0 } = useSessionCount();
  return (
    <Notice
      icon={SYNC_STATUS_ICONS.firstSync}
      title={t('sync.status.firstSync.title')}
      message={
        sessionCount === 0
          ? t('sync.status.firstSync.message')
          : t('sync.downloadedSessions', { count: sessionCount })
      }
    />
  );
}
