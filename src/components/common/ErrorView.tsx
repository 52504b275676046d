import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorViewProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  icon?: IconName;
}

export function ErrorView({
  onRetry,
  title,
  message,
  icon = 'alert-circle-outline',
}: ErrorViewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={icon}
      title={title ?? t('common.loadFailedTitle')}
      message={message ?? t('common.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
