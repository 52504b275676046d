import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExactAlarmPermission } from '../../hooks/alerts/useExactAlarmPermission';
import { Notice } from '../common/Notice';

/** Renders only while Android denies exact alarms. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isDenied, openSettings } = useExactAlarmPermission();
  if (!isDenied) return null;

  return (
    <Notice
      tone="accent"
      icon="alarm-outline"
      title={t('widgets.exactAlarms.title')}
      message={t('widgets.exactAlarms.message')}
      action={{ label: t('widgets.exactAlarms.allow'), onPress: openSettings }}
    />
  );
}
