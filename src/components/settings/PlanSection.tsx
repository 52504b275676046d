import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entitlement } from '../../domain/billing/access';
import { useSubscriptionManagement } from '../../hooks/billing/useBilling';
import { useEntitlement } from '../../hooks/billing/useEntitlement';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import type { Formatter } from '../../i18n/formatter';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { SectionHeader } from '../common/SectionHeader';

const PLACEHOLDER_HEIGHTS = [127];

export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const entitlementQuery = useEntitlement();
  const openManagement = useSubscriptionManagement();

  return (
    <>
      <SectionHeader label={t('billing.subscription')} />
      <QueryView query={entitlementQuery} placeholderHeights={PLACEHOLDER_HEIGHTS}>
        {(entitlement) => (
          <ListCard>
            <ListRow
              icon="ribbon-outline"
              title={t(`billing.status.${entitlement?.status ?? 'none'}`)}
              subtitle={describeEntitlement(entitlement, formatter)}
              hasChevron
              onPress={() => router.navigate('/paywall')}
            />
            {entitlement && (
              <ListRow
                icon="card-outline"
                title={t('billing.manage')}
                hasChevron
                onPress={openManagement}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}

function describeEntitlement(
  entitlement: Entitlement | null,
  { t, formatDate }: Formatter,
): string {
  if (entitlement === null) return t('billing.statusDetail.none');
  const { status, plan, expiresAt } = entitlement;
  return joinParts(
    plan && status !== 'expired' && t(`billing.plans.${plan}`),
    t(`billing.statusDetail.${status}`, { date: formatDate(expiresAt, 'dayWithYear') }),
  );
}
