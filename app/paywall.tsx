import type { ReactElement } from 'react';
import { Paywall } from '../src/components/billing/Paywall';
import { QueryView } from '../src/components/common/QueryView';
import { ScreenContainer } from '../src/components/common/ScreenContainer';
import { ScreenHeader } from '../src/components/common/ScreenHeader';
import { useEntitlement } from '../src/hooks/billing/useEntitlement';

export default function PaywallScreen(): ReactElement {
  const entitlementQuery = useEntitlement();
  if (entitlementQuery.data !== undefined) return <Paywall entitlement={entitlementQuery.data} />;

  return (
    <ScreenContainer header={<ScreenHeader navigation="close" />}>
      <QueryView query={entitlementQuery}>{() => null}</QueryView>
    </ScreenContainer>
  );
}
