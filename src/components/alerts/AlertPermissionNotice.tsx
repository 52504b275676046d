import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAreNotificationsOff } from '../../hooks/alerts/useAreNotificationsOff';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import { enableAlerts } from '../../lib/alerts/alertPermission';
import { Notice } from '../common/Notice';

export function AlertPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const enableMutation = useLogMutation(enableAlerts);
  if (!useAreNotificationsOff()) return null;

  return (
    <Notice
      icon="notifications-off-outline"
      title={t('alerts.disabledTitle')}
      message={t('alerts.disabledMessage')}
      action={{ label: t('alerts.enable'), onPress: () => enableMutation.mutate() }}
    />
  );
}
