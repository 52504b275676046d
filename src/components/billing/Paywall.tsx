import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { hasFullAccess, type Entitlement, type PlanId } from '../../domain/billing/access';
import { usePlans, useStoreRequests } from '../../hooks/billing/useBilling';
import { usePaywallExit } from '../../hooks/billing/usePaywallNavigation';
import { BrandMark } from '../common/BrandMark';
import { DepthContours } from '../common/DepthContours';
import { ScreenContainer } from '../common/ScreenContainer';
import { ScreenHeader } from '../common/ScreenHeader';
import { LegalLinks } from '../legal/LegalLinks';
import { BenefitList } from './BenefitList';
import { ManagePlanButton } from './ManagePlanButton';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallHeadline } from './PaywallHeadline';
import { PlanList } from './PlanList';
import { PurchaseButton } from './PurchaseButton';
import { RestoreButton } from './RestoreButton';

/** In a shorter window, the brand mark would push the plans out of view. */
const MIN_TALL_WINDOW_HEIGHT = 800;

export function Paywall({ entitlement }: { entitlement: Entitlement | null }): ReactElement {
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const plansQuery = usePlans();
  const requests = useStoreRequests();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>(entitlement?.plan ?? 'yearly');
  const { outcome } = requests;
  usePaywallExit(entitlement, outcome);

  const isSubscribed = hasFullAccess(entitlement);
  const currentPlanId = entitlement && isSubscribed ? entitlement.plan : null;
  const selectedPlan = plansQuery.data?.find((plan) => plan.id === selectedPlanId);

  return (
    <ScreenContainer
      background={<DepthContours centerX={0.95} centerY={0.13} ringCount={11} />}
      header={<ScreenHeader navigation="close" actions={<RestoreButton requests={requests} />} />}
      footer={
        <>
          {outcome && outcome !== 'subscribed' && <OutcomeNotice outcome={outcome} />}
          {selectedPlanId === currentPlanId && <ManagePlanButton />}
          {selectedPlan && selectedPlanId !== currentPlanId && (
            <PurchaseButton plan={selectedPlan} isSubscribed={isSubscribed} requests={requests} />
          )}
          <LegalLinks />
        </>
      }
    >
      <View style={isTallWindow ? styles.tallOffer : styles.offer}>
        {isTallWindow && <BrandMark size={sizes.thumbnail} />}
        <PaywallHeadline
          entitlement={entitlement}
          isTrialEligible={selectedPlan?.isTrialEligible ?? false}
        />
        <BenefitList />
      </View>
      <PlanList
        query={plansQuery}
        selectedPlanId={selectedPlanId}
        currentPlanId={currentPlanId}
        onSelect={setSelectedPlanId}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.lg },
  tallOffer: { gap: spacing.xl, paddingBottom: spacing.md },
});
