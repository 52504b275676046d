import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { PlanId } from '../../domain/billing/access';
import { getSavingFraction } from '../../domain/billing/subscription';
import { StoreUnavailableError, type Plan } from '../../services/billing';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { Notice } from '../common/Notice';
import { PlanOption } from './PlanOption';

interface PlanListProps {
  query: UseQueryResult<Plan[]>;
  selectedPlanId: PlanId;
  currentPlanId: PlanId | null;
  onSelect: (planId: PlanId) => void;
}

const PLACEHOLDER_HEIGHTS = [66, 66, 66];

export function PlanList({
  query,
  selectedPlanId,
  currentPlanId,
  onSelect,
}: PlanListProps): ReactElement {
  const { t } = useTranslation();

  if (query.isPending) return <LoadingPlaceholder heights={PLACEHOLDER_HEIGHTS} />;
  if (query.error instanceof StoreUnavailableError) {
    return (
      <Notice
        icon="storefront-outline"
        title={t('billing.unavailableTitle')}
        message={t('billing.unavailableMessage')}
      />
    );
  }
  if (query.isError) {
    return (
      <Notice
        tone="error"
        icon="cloud-offline-outline"
        title={t('billing.plansFailedTitle')}
        message={t('billing.plansFailedMessage')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('billing.plansLabel')} style={styles.list}>
      {query.data.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingFraction={getSavingFraction(plan, query.data)}
          isCurrent={plan.id === currentPlanId}
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
