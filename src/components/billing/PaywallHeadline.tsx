import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { Entitlement } from '../../domain/billing/access';
import { countRemainingDays } from '../../domain/billing/subscription';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../common/AppText';

interface PaywallHeadlineProps {
  entitlement: Entitlement | null;
  isTrialEligible: boolean;
}

export function PaywallHeadline({
  entitlement,
  isTrialEligible,
}: PaywallHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getCurrentTime } = useServices();

  function getTitle(): string {
    if (entitlement === null) {
      return t(isTrialEligible ? 'billing.headlines.trialOffer' : 'billing.headlines.subscribe');
    }
    if (entitlement.status === 'trial') {
      return t('billing.headlines.trial', {
        count: countRemainingDays(entitlement, getCurrentTime()),
      });
    }
    return t(`billing.headlines.${entitlement.status}`);
  }

  return (
    <View style={styles.headline}>
      <AppText role="heading" variant="title" style={styles.title}>
        {getTitle()}
      </AppText>
      {entitlement && (
        <AppText color={colors.textSecondary}>
          {t(`billing.messages.${entitlement.status}`, {
            date: formatDate(entitlement.expiresAt, 'dayWithYear'),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  title: { maxWidth: '80%' },
});
