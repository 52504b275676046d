import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { getMonthlyPrice } from '../../domain/billing/subscription';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatPrice } from '../../i18n/formats/formatPrice';
import type { Plan } from '../../services/billing';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { RadioIndicator } from '../common/RadioIndicator';

interface PlanOptionProps {
  plan: Plan;
  savingFraction: number;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({
  plan,
  savingFraction,
  isCurrent,
  isSelected,
  onPress,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, locale } = useFormatter();
  const monthlyPrice = formatPrice(getMonthlyPrice(plan), plan.currencyCode, locale);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'accent' : 'neutral'}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <RadioIndicator isSelected={isSelected} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{t(`billing.plans.${plan.id}`)}</AppText>
          {isCurrent && (
            <Badge tone="accent" label={t('billing.currentPlan')} style={styles.badge} />
          )}
          {!isCurrent && savingFraction > 0 && (
            <Badge
              tone="good"
              label={t('billing.saving', { percent: formatPercent(savingFraction) })}
              style={styles.badge}
            />
          )}
        </View>
        <AppText variant="caption">
          {plan.id === 'monthly'
            ? t('billing.billedMonthly')
            : t('billing.monthlyPrice', { price: monthlyPrice })}
        </AppText>
      </View>
      <AppText variant="heading">{plan.displayPrice}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  selected: { borderColor: colors.accent },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
