import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countRemainingDays, isTrialEnding } from '../../domain/billing/subscription';
import { useEntitlement } from '../../hooks/billing/useEntitlement';
import { useClockValue } from '../../hooks/common/useClockValue';
import { Notice } from '../common/Notice';

/** Shown during a trial's last week and while the log is read-only. */
export function SubscriptionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data: entitlement } = useEntitlement();
  const trialDayCount = useClockValue((now) =>
    entitlement && isTrialEnding(entitlement, now) ? countRemainingDays(entitlement, now) : null,
  );
  const action = { label: t('billing.seePlans'), onPress: () => router.navigate('/paywall') };

  if (entitlement === null || entitlement?.status === 'expired') {
    const message = t(entitlement ? 'billing.notice.expired' : 'billing.notice.none');
    return <Notice icon="lock-closed-outline" message={message} action={action} />;
  }
  if (trialDayCount !== null) {
    const message = t('billing.notice.trialEnding', { count: trialDayCount });
    return <Notice icon="hourglass-outline" message={message} action={action} />;
  }
  return null;
}
