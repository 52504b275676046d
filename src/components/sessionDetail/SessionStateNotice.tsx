import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../domain/records';
import { useIsSessionEditable } from '../../hooks/session/useSessionDetail';
import { SubscriptionNotice } from '../billing/SubscriptionNotice';
import { Notice } from '../common/Notice';

/** Explains why some actions are absent: the session is still running, or it is read-only. */
export function SessionStateNotice({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const isEditable = useIsSessionEditable(session);

  if (session.state === 'running') {
    return (
      <Notice
        tone="accent"
        message={t('sessionDetail.runningMessage')}
        action={{
          label: t('sessionDetail.openLive'),
          onPress: () =>
            router.dismissTo({ pathname: '/session/live', params: { sessionId: session.id } }),
        }}
      />
    );
  }
  return isEditable ? null : <SubscriptionNotice />;
}
