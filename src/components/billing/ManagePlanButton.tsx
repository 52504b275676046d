import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubscriptionManagement } from '../../hooks/billing/useBilling';
import { Button } from '../common/Button';

export function ManagePlanButton(): ReactElement {
  const { t } = useTranslation();
  const openManagement = useSubscriptionManagement();
  return <Button label={t('billing.manage')} variant="raised" onPress={openManagement} />;
}
