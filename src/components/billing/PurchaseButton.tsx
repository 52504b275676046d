import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRIAL_DAY_COUNT } from '../../domain/billing/subscription';
import { DAY_MS } from '../../domain/time';
import type { StoreRequests } from '../../hooks/billing/useBilling';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { Plan } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface PurchaseButtonProps {
  plan: Plan;
  isSubscribed: boolean;
  requests: StoreRequests;
}

/** The button that buys `plan`, with that plan's renewal terms below it. */
export function PurchaseButton({
  plan,
  isSubscribed,
  requests,
}: PurchaseButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getCurrentTime } = useServices();
  const price = plan.displayPrice;
  const trialEndDate = formatDate(getCurrentTime() + TRIAL_DAY_COUNT * DAY_MS, 'dayMonth');
  const paidLabel = t(isSubscribed ? 'billing.switchPlan' : 'billing.subscribe');

  return (
    <>
      <Button
        label={plan.isTrialEligible ? t('billing.startTrial') : paidLabel}
        isBusy={requests.runningRequestType === 'purchase'}
        isDisabled={requests.runningRequestType === 'restore'}
        onPress={() => requests.startPurchase(plan.id)}
      />
      <AppText variant="caption" align="center">
        {plan.isTrialEligible
          ? t(`billing.trialTerms.${plan.id}`, { price, date: trialEndDate })
          : t(`billing.renewalTerms.${plan.id}`, { price })}
      </AppText>
    </>
  );
}
